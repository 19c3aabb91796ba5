import type { DateDueStatus } from '@/domain/task/cadenceStatus';
import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  toCalendarDate,
  toLocalDate,
} from '@/utils/calendarDate';

export const DAYS_PER_WEEK = 7;

/** Returns the first date on which `reminderHour` is still after `now`. */
export function getEarliestFireDate(reminderHour: number, now: Date): CalendarDate {
  const today = toCalendarDate(now);
  return toLocalDate(today, reminderHour) > now ? today : addCalendarDays(today, 1);
}

/** Returns the fewest whole weeks after `startDate` that reach `earliestDate`. */
export function countWeeksUntil(startDate: CalendarDate, earliestDate: CalendarDate): number {
  return Math.max(0, Math.ceil(countDaysBetween(startDate, earliestDate) / DAYS_PER_WEEK));
}

/** Returns the first of these from `earliestDate` on: the lead day, the due day, every 7th day after. */
export function getNextFireDate(
  { dueDate, leadDays }: DateDueStatus,
  earliestDate: CalendarDate,
): CalendarDate {
  const leadDate = addCalendarDays(dueDate, -leadDays);
  if (leadDate >= earliestDate) return leadDate;
  return addCalendarDays(dueDate, countWeeksUntil(dueDate, earliestDate) * DAYS_PER_WEEK);
}

export function getNextFireAt(cadence: DateDueStatus, reminderHour: number, now: Date): Date {
  return toLocalDate(
    getNextFireDate(cadence, getEarliestFireDate(reminderHour, now)),
    reminderHour,
  );
}
