import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';

/** A `YYYY-MM-DD` date with no time zone. String order is chronological order. */
export type CalendarDate = string;

/** An ISO 8601 instant in UTC, as from `Date.toISOString`. String order is chronological order. */
export type Timestamp = string;

/** Returns the calendar date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date | Timestamp): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the instant at which `hour` starts on `date` in the device's time zone. */
export function toLocalDate(date: CalendarDate, hour = 12): Date {
  return new Date(getYear(date), getMonth(date) - 1, getDay(date), hour);
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Returns the month of `date`, from 1 to 12. */
export function getMonth(date: CalendarDate): number {
  return Number(date.slice(5, 7));
}

function getDay(date: CalendarDate): number {
  return Number(date.slice(8, 10));
}

export function getFirstDayOfMonth(year: number, month: number): CalendarDate {
  return `${year}-${String(month).padStart(2, '0')}-01`;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

/** Adds `monthCount` months, clamping to the last day of a shorter month. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalDate(date), monthCount));
}

/** Every UTC day has the same length, so two such times differ by whole days. */
function toUtcTime(date: CalendarDate): number {
  return Date.UTC(getYear(date), getMonth(date) - 1, getDay(date));
}

/** Returns the number of days from `startDate` to `endDate`; negative if `endDate` is earlier. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (toUtcTime(endDate) - toUtcTime(startDate)) / millisecondsInDay;
}

export function clampDate(
  date: CalendarDate,
  minimumDate = date,
  maximumDate = date,
): CalendarDate {
  if (date < minimumDate) return minimumDate;
  return date > maximumDate ? maximumDate : date;
}

/** Sort comparator, earliest first, for two calendar dates or two timestamps. */
export function compareDates(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
