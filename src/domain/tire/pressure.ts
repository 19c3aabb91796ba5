import type { PressureUnit } from '@/domain/units';

export type MeasuredPressureLevel = 'normal' | 'warning' | 'critical';

/** A pressure has the level if it is more than this percentage below the target. */
export const DEFICIT_THRESHOLDS = { warning: 5, critical: 10 };

const UNITS_PER_PSI: Record<PressureUnit, number> = { psi: 1, kpa: 6.894757293168 };

export function convertFromPsi(psi: number, unit: PressureUnit): number {
  return psi * UNITS_PER_PSI[unit];
}

export function convertToPsi(pressure: number, unit: PressureUnit): number {
  return pressure / UNITS_PER_PSI[unit];
}

/** Returns how far `psi` is below `targetPsi`, in percent; negative if it is above. */
export function getDeficitPercent(psi: number, targetPsi: number): number {
  // Rounding removes the floating-point error that would put 475 of 500 kPa past 5%.
  return Math.round((1 - psi / targetPsi) * 1e8) / 1e6;
}

export function getPressureLevel(psi: number, targetPsi: number): MeasuredPressureLevel {
  const deficitPercent = getDeficitPercent(psi, targetPsi);
  if (deficitPercent > DEFICIT_THRESHOLDS.critical) return 'critical';
  return deficitPercent > DEFICIT_THRESHOLDS.warning ? 'warning' : 'normal';
}
