import type { MeterValues } from '@/domain/meter/meterReading';
import { compareSystems } from '@/domain/rig/rigSystem';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import type { Task } from '@/domain/task/task';

export interface LastDone {
  task: Task;
  /** The readings on `task.lastDoneDate`, where they are known. */
  meters: MeterValues;
}

function getBaselineMeters(task: Task, entry: ServiceEntry | undefined): MeterValues {
  const meters = { odometer: entry?.odometer ?? null, genHours: entry?.genHours ?? null };
  // With a `meterOffset`, `lastDoneMeter` is the first reading of a replacement meter.
  if (task.meterKind && task.meterOffset === 0) meters[task.meterKind] ??= task.lastDoneMeter;
  return meters;
}

/** Returns the unarchived `tasks` in system order, each with the readings at which it was done. */
export function listLastDone(tasks: readonly Task[], entries: readonly ServiceEntry[]): LastDone[] {
  const lastDoneDates = new Map(tasks.map((task) => [task.id, task.lastDoneDate]));
  const baselineEntries = new Map<string, ServiceEntry>();
  for (const entry of entries) {
    for (const taskId of entry.taskIds) {
      if (lastDoneDates.get(taskId) === entry.date) baselineEntries.set(taskId, entry);
    }
  }

  return tasks
    .filter((task) => !task.archived)
    .sort((left, right) => compareSystems(left.system, right.system))
    .map((task) => ({ task, meters: getBaselineMeters(task, baselineEntries.get(task.id)) }));
}
