import {
  addCalendarDays,
  addCalendarMonths,
  clampDate,
  countDaysBetween,
  toCalendarDate,
  toLocalDate,
} from './calendarDate';

it('takes the local date of an instant that is already the next day in UTC', () => {
  expect(toCalendarDate('2026-06-16T03:00:00.000Z')).toBe('2026-06-15');
});

it('builds a local instant at the given hour', () => {
  expect(toLocalDate('2026-07-18', 9).toISOString()).toBe('2026-07-18T15:00:00.000Z');
});

it.each([
  ['2026-08-31', 6, '2027-02-28'],
  ['2028-02-29', 12, '2029-02-28'],
])('clamps %s plus %i months to %s', (date, monthCount, expected) => {
  expect(addCalendarMonths(date, monthCount)).toBe(expected);
});

it('adds whole days across a daylight saving transition', () => {
  expect(addCalendarDays('2026-10-31', 2)).toBe('2026-11-02');
});

it('counts whole days across a daylight saving transition', () => {
  expect(countDaysBetween('2026-03-07', '2026-03-09')).toBe(2);
});

it.each([
  ['2026-07-01', undefined, '2026-07-01'],
  [undefined, '2026-01-01', '2026-01-01'],
  ['2026-01-01', '2026-07-01', '2026-06-15'],
])('clamps 2026-06-15 between %s and %s to %s', (minimumDate, maximumDate, expected) => {
  expect(clampDate('2026-06-15', minimumDate, maximumDate)).toBe(expected);
});
