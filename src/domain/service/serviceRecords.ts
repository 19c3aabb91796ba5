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
