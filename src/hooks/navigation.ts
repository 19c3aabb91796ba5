import { router } from 'expo-router';

/** Closes the current screen. A screen with no history, such as a deep link, returns to the Garage. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens Log service for the rig with `rigId`, with the tasks in `taskIds` linked. */
export function openServiceForm(rigId: string, taskIds: readonly string[] = []): void {
  router.navigate({ pathname: '/services/new', params: { rigId, taskIds: taskIds.join(',') } });
}
