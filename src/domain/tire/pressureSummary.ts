import type { TextContext } from '@/domain/textContext';
import { type CalendarDate, compareDates, toCalendarDate } from '@/utils/calendarDate';
import { joinParts } from '@/utils/text';
import type { TireStatus } from './tireStatus';
import {
  describeDeficit,
  formatPressure,
  formatPressureValue,
  getTemperatureLabel,
} from './tireText';

interface PressureSummary {
  /** "75" or "88 hot": the reading that determines the color, or else the latest one. */
  value: string | null;
  /** "of 80 psi", "6% below 80 psi" or, without a reading, "Target 80 psi". */
  comparison: string;
  /** "Later 88 psi hot" or "Earlier 80 psi cold", if a hot reading follows the latest cold one. */
  otherReading: string | null;
}

export function summarizePressure(status: TireStatus, context: TextContext): PressureSummary {
  const reading = status.decidingReading ?? status.latestReading;
  const { targetPsi } = status.tire;
  const target = formatPressure(targetPsi, context);
  if (!reading) return { value: null, comparison: `Target ${target}`, otherReading: null };
  const comparison = describeDeficit(reading.psi, targetPsi, context) ?? `of ${target}`;
  return {
    value: joinParts([formatPressureValue(reading.psi, context), !reading.cold && 'hot'], ' '),
    comparison,
    otherReading: describeOtherReading(status, context),
  };
}

function describeOtherReading(
  { latestReading, latestColdReading, decidingReading }: TireStatus,
  context: TextContext,
): string | null {
  if (!latestReading || !latestColdReading || latestReading.cold) return null;
  return decidingReading === latestReading
    ? `Earlier ${formatPressure(latestColdReading.psi, context)} cold`
    : `Later ${formatPressure(latestReading.psi, context)} hot`;
}

/** "Last checked Jan 5, cold" */
export function describeLastCheck(
  { latestReading }: TireStatus,
  today: CalendarDate,
  { formatter }: TextContext,
): string {
  if (!latestReading) return 'No pressure logged yet';
  const date = formatter.formatShortDate(toCalendarDate(latestReading.date), today);
  return `Last checked ${date}, ${getTemperatureLabel(latestReading)}`;
}

/** Returns the status with the most recent reading, or any status if none has a reading. */
export function findLastCheckedStatus(statuses: readonly TireStatus[]): TireStatus | undefined {
  return [...statuses]
    .sort((left, right) =>
      compareDates(left.latestReading?.date ?? '', right.latestReading?.date ?? ''),
    )
    .at(-1);
}
