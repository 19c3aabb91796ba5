import { DEFAULT_START_MONTHS } from '@/domain/settings/settings';
import {
  areStartMonthsInOrder,
  getNextSeason,
  getSeasonOn,
  getSeasonStartDate,
  getShortestGapDays,
} from './season';

const { north, south } = DEFAULT_START_MONTHS;

it.each([
  ['2027-01-10', 'north', '2026-winter'],
  ['2027-01-10', 'south', '2026-summer'],
  ['2026-08-31', 'north', '2026-summer'],
  ['2026-09-01', 'north', '2026-fall'],
] as const)('maps %s in the %s to %s', (date, hemisphere, expected) => {
  expect(getSeasonOn(date, DEFAULT_START_MONTHS[hemisphere]).seasonYear).toBe(expected);
});

it('orders season-years by start date, so a southern fall precedes the spring of its year', () => {
  expect(getSeasonStartDate('2026-fall', south)).toBe('2026-03-01');
  expect(getNextSeason('2026-03-01', ['spring'], south).seasonYear).toBe('2026-spring');
});

it('excludes a season that starts on the given date from the next seasons', () => {
  expect(getNextSeason('2026-09-01', ['fall'], north).startDate).toBe('2027-09-01');
});

it.each([
  [['fall'], 365],
  [['spring', 'fall'], 181],
  [['winter', 'spring'], 90],
] as const)('finds the shortest gap between %j to be %i days', (seasons, expected) => {
  expect(getShortestGapDays(seasons, north)).toBe(expected);
});

it.each([
  [north, true],
  [south, true],
  [{ spring: 4, summer: 6, fall: 10, winter: 1 }, true],
  [{ spring: 3, summer: 3, fall: 9, winter: 12 }, false],
  [{ spring: 3, summer: 6, fall: 9, winter: 3 }, false],
  [{ spring: 3, summer: 9, fall: 6, winter: 12 }, false],
])('reports the cyclic order of %j as %s', (startMonths, expected) => {
  expect(areStartMonthsInOrder(startMonths)).toBe(expected);
});
