import type { TextContext } from '@/domain/textContext';
import { PRESSURE_UNIT_LABELS } from '@/domain/units';
import { formatCount, joinParts } from '@/utils/text';
import type { ManufactureWeek } from './dotCode';
import { convertFromPsi, getDeficitPercent, getPressureLevel } from './pressure';
import type { PressureReading, Tire } from './tire';
import type { TireStatus } from './tireStatus';

/** "80": `psi` in the owner's unit, without the unit's label. */
export function formatPressureValue(psi: number, { formatter, settings }: TextContext): string {
  return formatter.formatNumber(convertFromPsi(psi, settings.pressureUnit));
}

/** "80 psi" or "350 kPa" */
export function formatPressure(psi: number, context: TextContext): string {
  return `${formatPressureValue(psi, context)} ${PRESSURE_UNIT_LABELS[context.settings.pressureUnit]}`;
}

export function getAgeUnit(ageYears: number): string {
  return ageYears === 1 ? 'year' : 'years';
}

/** "4.4 years" */
export function formatTireAge(ageYears: number, { formatter }: TextContext): string {
  return `${formatter.formatNumber(ageYears)} ${getAgeUnit(ageYears)}`;
}

/** "DOT 0824": the date digits of the sidewall code. */
export function formatDotDate({ mfgWeek, mfgYear }: ManufactureWeek): string {
  return `DOT ${String(mfgWeek).padStart(2, '0')}${String(mfgYear).slice(2)}`;
}

/** "6% below 80 psi", or `null` if `psi` is not low enough for a warning. */
export function describeDeficit(
  psi: number,
  targetPsi: number,
  context: TextContext,
): string | null {
  if (getPressureLevel(psi, targetPsi) === 'normal') return null;
  return `${Math.round(getDeficitPercent(psi, targetPsi))}% below ${formatPressure(targetPsi, context)}`;
}

/** "6% below 80 psi", "15% below 80 psi, hot", or `null` if the tire has no pressure warning. */
export function describePressureWarning(
  { tire, decidingReading }: TireStatus,
  context: TextContext,
): string | null {
  if (!decidingReading) return null;
  const deficit = describeDeficit(decidingReading.psi, tire.targetPsi, context);
  return deficit && joinParts([deficit, !decidingReading.cold && 'hot'], ', ');
}

/** "Past your 5-year limit", or `null` if the tire has no age warning. */
export function describeAgeWarning(
  { tire, ageYears, isPastAgeLimit }: TireStatus,
  { formatter }: TextContext,
): string | null {
  if (!isPastAgeLimit || tire.maxAgeYears === null) return null;
  const preposition = ageYears === tire.maxAgeYears ? 'At' : 'Past';
  return `${preposition} your ${formatter.formatNumber(tire.maxAgeYears)}-year limit`;
}

/** "Made in week 12 of 2021" */
export function describeManufactureWeek({ mfgWeek, mfgYear }: ManufactureWeek): string {
  return `Made in week ${mfgWeek} of ${mfgYear}`;
}

export function getTemperatureLabel({ cold }: PressureReading): string {
  return cold ? 'cold' : 'hot';
}

/** "Removed Jan 5, 2027" */
export function describeRemoval({ removedDate }: Tire, { formatter }: TextContext): string {
  return joinParts(['Removed', removedDate && formatter.formatDate(removedDate)], ' ');
}

export function describeTireDeletion(readingCount: number): string {
  const readingsText =
    readingCount > 0 ? ` and its ${formatCount(readingCount, 'pressure reading')}` : '';
  return `This deletes the tire${readingsText}. It can’t be undone.`;
}
