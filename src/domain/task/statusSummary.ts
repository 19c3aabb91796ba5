import type { Status } from './cadenceStatus';
import { isDue, type TaskStatus } from './taskStatus';
import { STATUS_LABELS } from './taskText';

const COUNTED_STATUSES: Status[] = ['overdue', 'due_soon', 'not_started'];
const MIN_DUE_NEXT_COUNT = 3;

interface StatusSummary {
  status: Status;
  label: string;
}

/** Returns counts such as "1 overdue". "Nothing due" requires tasks that are all ok. */
export function summarizeStatuses(taskStatuses: readonly TaskStatus[]): StatusSummary[] {
  if (taskStatuses.length === 0) return [{ status: 'not_started', label: 'No tasks yet' }];
  const summaries = COUNTED_STATUSES.flatMap((status) => {
    const taskCount = taskStatuses.filter((taskStatus) => taskStatus.status === status).length;
    return taskCount > 0
      ? { status, label: `${taskCount} ${STATUS_LABELS[status].toLowerCase()}` }
      : [];
  });
  return summaries.length > 0 ? summaries : [{ status: 'ok', label: 'Nothing due' }];
}

/** Returns every due task of the sorted `taskStatuses`, padded with the next most urgent ones. */
export function selectDueNext(taskStatuses: readonly TaskStatus[]): TaskStatus[] {
  const dueCount = taskStatuses.filter(({ status }) => isDue(status)).length;
  return taskStatuses.slice(0, Math.max(dueCount, MIN_DUE_NEXT_COUNT));
}
