import type { Rig } from '@/domain/rig/rig';
import {
  getNextSeason,
  getSeasonOn,
  getSeasonStartDate,
  type SeasonOccurrence,
  type SeasonStartMonths,
  type SeasonYear,
} from '@/domain/season/season';
import { type CalendarDate, countDaysBetween } from '@/utils/calendarDate';
import { hasSeasonCadence, type Task } from './task';

/** Returns the season in which `task`, which must have a season cadence, is next due. */
export function getDueSeason(
  task: Task,
  rig: Rig,
  startMonths: SeasonStartMonths,
): SeasonOccurrence {
  if (task.lastSeasonDone !== null) {
    const lastStartDate = getSeasonStartDate(task.lastSeasonDone, startMonths);
    return getNextSeason(lastStartDate, task.seasons, startMonths);
  }
  const createdAt = task.createdAt ?? rig.createdAt;
  const creationSeason = getSeasonOn(createdAt, startMonths);
  return task.seasons.includes(creationSeason.season)
    ? creationSeason
    : getNextSeason(createdAt, task.seasons, startMonths);
}

/**
 * Returns the `lastSeasonDone` for work on `doneDate`. Work inside a season's lead window counts
 * for that season; otherwise work prompted by the reminder would leave the task due.
 */
export function getSeasonDone(
  task: Task,
  doneDate: CalendarDate,
  startMonths: SeasonStartMonths,
): SeasonYear {
  if (hasSeasonCadence(task)) {
    const nextSeason = getNextSeason(doneDate, task.seasons, startMonths);
    const remainingDays = countDaysBetween(doneDate, nextSeason.startDate);
    if (remainingDays <= (task.seasonLeadDays ?? 0)) return nextSeason.seasonYear;
  }
  return getSeasonOn(doneDate, startMonths).seasonYear;
}

/** Returns the season that a skip marks as done: the due one, or the current one if it is later. */
export function getSkippedSeason(
  task: Task,
  rig: Rig,
  startMonths: SeasonStartMonths,
  today: CalendarDate,
): SeasonOccurrence {
  const dueSeason = getDueSeason(task, rig, startMonths);
  const currentSeason = getSeasonOn(today, startMonths);
  return currentSeason.startDate > dueSeason.startDate ? currentSeason : dueSeason;
}
