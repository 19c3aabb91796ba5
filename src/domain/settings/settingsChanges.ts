import type { Garage } from '@/domain/garage';
import { SEASONS, type SeasonStartMonths } from '@/domain/season/season';
import { getSeasonDone } from '@/domain/task/seasonCadence';
import type { Task } from '@/domain/task/task';
import type { Settings } from './settings';

/** Returns `tasks` with each `lastSeasonDone` derived again, if the start months differ. */
export function convertTaskSeasons(
  tasks: Task[],
  sourceMonths: SeasonStartMonths,
  targetMonths: SeasonStartMonths,
): Task[] {
  if (SEASONS.every((season) => sourceMonths[season] === targetMonths[season])) return tasks;
  return tasks.map((task) => ({
    ...task,
    lastSeasonDone:
      task.lastDoneDate === null ? null : getSeasonDone(task, task.lastDoneDate, targetMonths),
  }));
}

export function updateSettings(garage: Garage, fields: Partial<Settings>): Garage {
  const settings = { ...garage.settings, ...fields };
  const tasks = convertTaskSeasons(
    garage.tasks,
    garage.settings.seasonStartMonths,
    settings.seasonStartMonths,
  );
  return { ...garage, settings, tasks };
}
