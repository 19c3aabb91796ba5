import type { NumberRules } from '@/domain/inputSchemas';
import type { PressureUnit } from '@/domain/units';
import { roundToTenths } from '@/utils/numbers';

export type MeasuredPressureLevel = 'normal' | 'warning' | 'critical';

/** A pressure has the level if it is more than this percentage below the target. */
export const DEFICIT_THRESHOLDS = { warning: 5, critical: 10 };

/** Above the rating of any RV tire, and low enough to reject an extra digit, such as 800 for 80. */
const MAX_PSI = 250;
const UNITS_PER_PSI: Record<PressureUnit, number> = { psi: 1, kpa: 6.894757293168 };

/** Rounds to the one decimal place that is displayed. */
export function convertFromPsi(psi: number, unit: PressureUnit): number {
  return roundToTenths(psi * UNITS_PER_PSI[unit]);
}

export function convertToPsi(pressure: number, unit: PressureUnit): number {
  return pressure / UNITS_PER_PSI[unit];
}

/** Returns `storedPsi` if `pressure` is its rounded display value, otherwise converts `pressure`. */
export function resolveEditedPsi(pressure: number, unit: PressureUnit, storedPsi?: number): number {
  const isUnchanged = storedPsi !== undefined && convertFromPsi(storedPsi, unit) === pressure;
  return isUnchanged ? storedPsi : convertToPsi(pressure, unit);
}

export function getPressureRules(unit: PressureUnit): NumberRules {
  return { maxFractionDigits: 1, maxValue: convertFromPsi(MAX_PSI, unit) };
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
