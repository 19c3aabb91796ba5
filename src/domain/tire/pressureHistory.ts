import {
  addCalendarMonths,
  type CalendarDate,
  compareDates,
  toLocalDate,
} from '@/utils/calendarDate';
import type { PressureReading } from './tire';

/** Returns the readings of the tire with `tireId`, oldest first. */
export function listTireReadings(
  readings: readonly PressureReading[],
  tireId: string,
): PressureReading[] {
  return readings
    .filter((reading) => reading.tireId === tireId)
    .sort((left, right) => compareDates(left.date, right.date));
}

/** Returns the readings from the last `monthCount` months, or all of them if it is `null`. */
export function filterRecentReadings(
  readings: readonly PressureReading[],
  monthCount: number | null,
  today: CalendarDate,
): readonly PressureReading[] {
  if (monthCount === null) return readings;
  const startTimestamp = toLocalDate(addCalendarMonths(today, -monthCount), 0).toISOString();
  return readings.filter((reading) => reading.date >= startTimestamp);
}

/**
 * Splits `readings` into at most `bucketCount` consecutive buckets and keeps the minimum and the
 * maximum of each, plus the first and the last reading, so that a chart hides no pressure drop.
 */
export function downsampleReadings(
  readings: readonly PressureReading[],
  bucketCount: number,
): PressureReading[] {
  const bucketSize = Math.ceil(readings.length / bucketCount);
  const keptIndexes = new Set([0, readings.length - 1]);
  for (let startIndex = 0; startIndex < readings.length; startIndex += bucketSize) {
    const psiValues = readings.slice(startIndex, startIndex + bucketSize).map(({ psi }) => psi);
    keptIndexes.add(startIndex + psiValues.indexOf(Math.min(...psiValues)));
    keptIndexes.add(startIndex + psiValues.lastIndexOf(Math.max(...psiValues)));
  }
  return readings.filter((_, index) => keptIndexes.has(index));
}
