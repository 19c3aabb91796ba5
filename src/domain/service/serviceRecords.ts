import type { ReceiptPhoto } from '@/domain/photo/photo';
import type { Task } from '@/domain/task/task';
import { findById } from '@/utils/records';
import type { ServiceEntry } from './serviceEntry';

export function listReceipts(photos: readonly ReceiptPhoto[], serviceId: string): ReceiptPhoto[] {
  return photos.filter((photo) => photo.serviceId === serviceId);
}

/** Returns the tasks in `taskIds` order, without the IDs of deleted tasks or of another rig's. */
export function listLinkedTasks(
  tasks: readonly Task[],
  { rigId, taskIds }: Pick<ServiceEntry, 'rigId' | 'taskIds'>,
): Task[] {
  return [...new Set(taskIds)]
    .flatMap((taskId) => findById(tasks, taskId) ?? [])
    .filter((task) => task.rigId === rigId);
}

/** Returns the linked tasks that still count `entry` as their last service once it is deleted. */
export function listDependentTasks(tasks: readonly Task[], entry: ServiceEntry): Task[] {
  return listLinkedTasks(tasks, entry).filter(
    ({ lastDoneDate }) => lastDoneDate === null || lastDoneDate <= entry.date,
  );
}

/** Returns the dependent tasks of `original` that `edited` no longer links. */
export function listUnlinkedTasks(
  tasks: readonly Task[],
  original: ServiceEntry,
  edited: ServiceEntry,
): Task[] {
  return listDependentTasks(tasks, original).filter((task) => !edited.taskIds.includes(task.id));
}
