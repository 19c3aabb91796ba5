import type { Garage } from '@/domain/garage';
import { getSeasonDone } from '@/domain/task/seasonCadence';
import { hasDateInterval, hasMeterCadence, hasSeasonCadence, type Task } from '@/domain/task/task';
import type { CalendarDate } from '@/utils/calendarDate';
import { type BaselineSource, setBaseline } from './serviceBaseline';
import { listTaskEntries } from './serviceLog';

/** By task ID. `null` means that the task does not repeat. */
export type NextDueDates = Record<string, CalendarDate | null>;

export interface ServiceChange {
  service: BaselineSource;
  /** The stored version of `service`, if it is being edited. */
  original: BaselineSource | undefined;
  nextDueDates: NextDueDates;
}

/** `complete` marks a task as done. `revise` corrects the baseline that the service set earlier. */
type TaskEffect = 'complete' | 'revise' | 'none';

type BaselineRecords = Pick<Garage, 'serviceEntries' | 'meterReadings' | 'settings'>;

function getMeterValue(task: Task, service: BaselineSource): number | null {
  return hasMeterCadence(task) ? service[task.meterKind] : null;
}

export function precedesBaseline(task: Task, service: BaselineSource): boolean {
  if (task.lastDoneDate !== null) return service.date < task.lastDoneDate;
  const value = getMeterValue(task, service);
  return value !== null && task.lastDoneMeter !== null && value < task.lastDoneMeter;
}

/** Returns what saving the change does to `task`, which must be linked to the service. */
export function getTaskEffect(task: Task, { service, original }: ServiceChange): TaskEffect {
  if (original?.taskIds.includes(task.id)) {
    const isUnchanged =
      original.date === service.date &&
      getMeterValue(task, original) === getMeterValue(task, service);
    if (isUnchanged) return 'none';
    if (task.baselineServiceId === service.id) return 'revise';
    if (task.lastDoneDate === service.date) return 'none';
  }
  return precedesBaseline(task, service) ? 'none' : 'complete';
}

/** Returns whether the change clears a set due date that no interval replaces. */
export function needsNextDueDate(task: Task, change: ServiceChange): boolean {
  return (
    task.fixedDueDate !== null &&
    !hasDateInterval(task) &&
    getTaskEffect(task, change) === 'complete'
  );
}

function completeTask(task: Task, change: ServiceChange, garage: BaselineRecords): Task {
  const completedTask = { ...setBaseline(task, change.service, garage), fixedDueDate: null };
  const nextDueDate = change.nextDueDates[task.id];
  if (nextDueDate === undefined || !needsNextDueDate(task, change)) return completedTask;
  const isRepeating = nextDueDate !== null || hasMeterCadence(task) || hasSeasonCadence(task);
  return { ...completedTask, fixedDueDate: nextDueDate, archived: task.archived || !isRepeating };
}

function reviseBaseline(task: Task, service: BaselineSource, garage: BaselineRecords): Task {
  const isSeasonSkipped =
    task.lastDoneDate !== null &&
    task.lastSeasonDone !==
      getSeasonDone(task, task.lastDoneDate, garage.settings.seasonStartMonths);
  const lastSeasonDone = isSeasonSkipped ? task.lastSeasonDone : null;
  const revisedTask = setBaseline({ ...task, lastSeasonDone }, service, garage);

  // An earlier date can make another service the task's most recent one.
  const laterEntry = listTaskEntries(garage.serviceEntries, task.id).find(
    ({ id, date }) => date > service.date && id !== service.id,
  );
  return laterEntry ? setBaseline(revisedTask, laterEntry, garage) : revisedTask;
}

/** Returns `task`, which must be linked to the service, as it is after saving the change. */
export function applyServiceToTask(
  task: Task,
  change: ServiceChange,
  garage: BaselineRecords,
): Task {
  switch (getTaskEffect(task, change)) {
    case 'complete':
      return completeTask(task, change, garage);
    case 'revise':
      return reviseBaseline(task, change.service, garage);
    case 'none':
      return task;
  }
}
