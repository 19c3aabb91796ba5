import { roundToTenths } from '@/utils/numbers';

export const DISTANCE_UNITS = ['mi', 'km'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export const DISTANCE_UNIT_LABELS: Record<DistanceUnit, string> = { mi: 'Miles', km: 'Kilometers' };

export const PRESSURE_UNITS = ['psi', 'kpa'] as const;
export type PressureUnit = (typeof PRESSURE_UNITS)[number];
export const PRESSURE_UNIT_LABELS: Record<PressureUnit, string> = { psi: 'psi', kpa: 'kPa' };

const KILOMETERS_PER_MILE = 1.609344;

/** Converts `distance`, rounding to the one decimal place that a meter has. */
export function convertDistance(
  distance: number,
  sourceUnit: DistanceUnit,
  targetUnit: DistanceUnit,
): number {
  if (sourceUnit === targetUnit) return distance;
  return roundToTenths(
    targetUnit === 'km' ? distance * KILOMETERS_PER_MILE : distance / KILOMETERS_PER_MILE,
  );
}
