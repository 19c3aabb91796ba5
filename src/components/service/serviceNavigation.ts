import { router } from 'expo-router';

import type { Task } from '@/domain/task/task';
import { closeScreen } from '@/hooks/navigation';

/** Opens Log service for the rig with `rigId`, with the tasks in `taskIds` linked. */
export function openServiceForm(rigId: string, taskIds: readonly string[] = []): void {
  router.navigate({ pathname: '/services/new', params: { rigId, taskIds: taskIds.join(',') } });
}

/** Replaces the current screen with the review of `tasks`, or closes it if `tasks` is empty. */
export function closeOrReviewTasks(rigId: string, tasks: readonly Task[]): void {
  if (tasks.length === 0) return closeScreen();
  const taskIds = tasks.map((task) => task.id).join(',');
  router.replace({ pathname: '/services/review-tasks', params: { rigId, taskIds } });
}

export function openCsvScreen(operation: 'import' | 'export', rigId: string): void {
  router.navigate({ pathname: `/csv/${operation}`, params: { rigId } });
}
