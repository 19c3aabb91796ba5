import type { Garage } from '@/domain/garage';
import type { SeasonStartMonths, SeasonYear } from '@/domain/season/season';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import { listLinkedTasks } from '@/domain/service/serviceRecords';
import { joinTaskTitles } from '@/domain/service/serviceText';
import type { CalendarDate } from '@/utils/calendarDate';
import {
  findById,
  getById,
  mapRecords,
  removeRecords,
  updateRecord,
  upsertRecord,
} from '@/utils/records';
import { getSeasonDone, getSkippedSeason } from './seasonCadence';
import { hasSeasonCadence, type Task, taskSchema } from './task';

/** The fields that the Task editor sets. */
export type TaskInput = Omit<
  Task,
  'id' | 'rigId' | 'createdAt' | 'archived' | 'lastSeasonDone' | 'meterOffset' | 'baselineServiceId'
>;

/** Returns an unsaved task with no title, cadence or baseline. */
export function createBlankTask(id: string, rigId: string, createdAt: CalendarDate): Task {
  const blankFields = { title: '', system: 'other', notes: '', seasons: [], archived: false };
  return taskSchema.parse({ id, rigId, createdAt, ...blankFields });
}

function getEditedSeasonDone(
  original: Task,
  edited: Task,
  startMonths: SeasonStartMonths,
): SeasonYear | null {
  // A stored value can record a skip, which lastDoneDate cannot reproduce.
  const hasStoredSeason = hasSeasonCadence(original) && original.lastSeasonDone !== null;
  if (hasStoredSeason && edited.lastDoneDate === original.lastDoneDate) {
    return original.lastSeasonDone;
  }
  if (edited.lastDoneDate === null) return null;
  return getSeasonDone(edited, edited.lastDoneDate, startMonths);
}

/** Returns `task` with `input` applied. A changed baseline discards what derived from the old one. */
export function applyTaskInput(task: Task, input: TaskInput, startMonths: SeasonStartMonths): Task {
  const edited = { ...task, ...input };
  const isReadingChanged =
    input.lastDoneMeter !== task.lastDoneMeter || input.meterKind !== task.meterKind;
  const isManualBaseline =
    input.lastDoneDate !== task.lastDoneDate || (isReadingChanged && input.lastDoneMeter !== null);
  return {
    ...edited,
    lastSeasonDone: getEditedSeasonDone(task, edited, startMonths),
    meterOffset: isReadingChanged ? 0 : task.meterOffset,
    baselineServiceId: isManualBaseline ? null : task.baselineServiceId,
  };
}

/** Applies `input` to the stored version of `task`, or adds `task` if it is new. */
export function saveTask(garage: Garage, task: Task, input: TaskInput): Garage {
  const original = findById(garage.tasks, task.id) ?? task;
  const savedTask = applyTaskInput(original, input, garage.settings.seasonStartMonths);
  return { ...garage, tasks: upsertRecord(garage.tasks, savedTask) };
}

export function skipSeason(garage: Garage, taskId: string, today: CalendarDate): Garage {
  const task = getById(garage.tasks, taskId);
  const rig = getById(garage.rigs, task.rigId);
  const { seasonYear } = getSkippedSeason(task, rig, garage.settings.seasonStartMonths, today);
  return { ...garage, tasks: updateRecord(garage.tasks, taskId, { lastSeasonDone: seasonYear }) };
}

export function setTaskArchived(garage: Garage, taskId: string, archived: boolean): Garage {
  return { ...garage, tasks: updateRecord(garage.tasks, taskId, { archived }) };
}

function unlinkTask(entry: ServiceEntry, taskId: string, tasks: readonly Task[]): ServiceEntry {
  if (!entry.taskIds.includes(taskId)) return entry;
  const description = entry.description.trim() || joinTaskTitles(listLinkedTasks(tasks, entry));
  return { ...entry, description, taskIds: entry.taskIds.filter((id) => id !== taskId) };
}

/** Keeps the task's services. One with no description takes the titles of its linked tasks. */
export function deleteTask(garage: Garage, taskId: string): Garage {
  return {
    ...garage,
    tasks: removeRecords(garage.tasks, (task) => task.id === taskId),
    serviceEntries: mapRecords(garage.serviceEntries, (entry) =>
      unlinkTask(entry, taskId, garage.tasks),
    ),
  };
}
