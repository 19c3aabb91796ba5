import type { Task } from '@/domain/task/task';
import { isDue, type TaskStatus } from '@/domain/task/taskStatus';

/** Returns the tasks whose season cadence is due, which a seasonal checklist may have completed. */
export function selectDueSeasonTasks(taskStatuses: readonly TaskStatus[]): Task[] {
  return taskStatuses
    .filter(({ cadences }) =>
      cadences.some(({ cadence, status }) => cadence === 'season' && isDue(status)),
    )
    .map(({ task }) => task);
}
