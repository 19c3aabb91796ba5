import { type Href, router } from 'expo-router';

import type { IdGenerator } from '@/domain/garage';
import type { LogFilter } from '@/domain/service/serviceLog';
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

/**
 * Returns a link to the Log tab. A new `linkId` remounts the tab, whose earlier search, filter or
 * scroll offset would hide the entries that the link refers to.
 */
export function createLogHref(rigId: string, createId: IdGenerator, filter?: LogFilter): Href {
  return {
    pathname: '/rigs/[rigId]/log',
    params: { rigId, linkId: createId(), system: filter?.system ?? '', year: filter?.year ?? '' },
  };
}

export function openCsvScreen(operation: 'import' | 'export', rigId: string): void {
  router.navigate({ pathname: `/csv/${operation}`, params: { rigId } });
}
