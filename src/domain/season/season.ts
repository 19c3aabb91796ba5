import {
  type CalendarDate,
  countDaysBetween,
  getFirstDayOfMonth,
  getYear,
} from '@/utils/calendarDate';

export const SEASONS = ['spring', 'summer', 'fall', 'winter'] as const;
export type Season = (typeof SEASONS)[number];

export const SEASON_LABELS: Record<Season, string> = {
  spring: 'Spring',
  summer: 'Summer',
  fall: 'Fall',
  winter: 'Winter',
};

/** The month, from 1 to 12, in which each season starts. */
export type SeasonStartMonths = Record<Season, number>;

/** A season and the year in which it started, such as "2026-fall". */
export type SeasonYear = `${number}-${Season}`;

export interface SeasonOccurrence {
  season: Season;
  seasonYear: SeasonYear;
  startDate: CalendarDate;
}

/** The following year is not a leap year either, so no gap that starts in it has a leap day. */
const NON_LEAP_YEAR = 2001;

function createOccurrence(
  year: number,
  season: Season,
  startMonths: SeasonStartMonths,
): SeasonOccurrence {
  return {
    season,
    seasonYear: `${year}-${season}`,
    startDate: getFirstDayOfMonth(year, startMonths[season]),
  };
}

/** Returns the year of the latest start of `season` on or before `date`. */
function getLatestStartYear(
  date: CalendarDate,
  season: Season,
  startMonths: SeasonStartMonths,
): number {
  const year = getYear(date);
  return getFirstDayOfMonth(year, startMonths[season]) <= date ? year : year - 1;
}

export function getSeasonStartDate(
  seasonYear: SeasonYear,
  startMonths: SeasonStartMonths,
): CalendarDate {
  const [year, season] = seasonYear.split('-') as [string, Season];
  return getFirstDayOfMonth(Number(year), startMonths[season]);
}

/** Returns the season that contains `date`. */
export function getSeasonOn(date: CalendarDate, startMonths: SeasonStartMonths): SeasonOccurrence {
  return SEASONS.map((season) =>
    createOccurrence(getLatestStartYear(date, season, startMonths), season, startMonths),
  ).reduce((latest, occurrence) => (occurrence.startDate > latest.startDate ? occurrence : latest));
}

/** Returns the first of `seasons`, which must not be empty, to start after `date`. */
export function getNextSeason(
  date: CalendarDate,
  seasons: readonly Season[],
  startMonths: SeasonStartMonths,
): SeasonOccurrence {
  return seasons
    .map((season) =>
      createOccurrence(getLatestStartYear(date, season, startMonths) + 1, season, startMonths),
    )
    .reduce((first, occurrence) => (occurrence.startDate < first.startDate ? occurrence : first));
}

/** Returns whether the start months are distinct and follow the seasons' order around the year. */
export function areStartMonthsInOrder({
  spring,
  summer,
  fall,
  winter,
}: SeasonStartMonths): boolean {
  const ascendingSteps = [spring < summer, summer < fall, fall < winter, winter < spring];
  // Exactly one of the four steps crosses the end of the year.
  return ascendingSteps.filter(Boolean).length === 3;
}

/** Returns the fewest days from the start of one of `seasons` to the start of the next. */
export function getShortestGapDays(
  seasons: readonly Season[],
  startMonths: SeasonStartMonths,
): number {
  const gaps = seasons.map((season) => {
    const startDate = getFirstDayOfMonth(NON_LEAP_YEAR, startMonths[season]);
    return countDaysBetween(startDate, getNextSeason(startDate, seasons, startMonths).startDate);
  });
  return Math.min(...gaps);
}
