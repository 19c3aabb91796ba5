import type { CalendarDate } from '@/utils/calendarDate';
import type { Formatter } from '@/utils/formatter';

/** Both bounds are inclusive. A `null` bound is open. */
export interface DateRange {
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
}

export function isInRange(date: CalendarDate, { startDate, endDate }: DateRange): boolean {
  return (startDate === null || date >= startDate) && (endDate === null || date <= endDate);
}

export function getRangeError({ startDate, endDate }: DateRange): string | undefined {
  const isReversed = startDate !== null && endDate !== null && endDate < startDate;
  return isReversed ? 'This can’t be before the From date' : undefined;
}

/** Returns "All time", "Since Jan 1, 2026", "Through Jun 30, 2026" or both dates. */
export function describeRange({ startDate, endDate }: DateRange, formatter: Formatter): string {
  const startText = startDate && formatter.formatDate(startDate);
  const endText = endDate && formatter.formatDate(endDate);
  if (startText) return endText ? `${startText} to ${endText}` : `Since ${startText}`;
  return endText ? `Through ${endText}` : 'All time';
}
