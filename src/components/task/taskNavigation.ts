import { router } from 'expo-router';

export function openTaskDetail(taskId: string): void {
  router.navigate(`/tasks/${taskId}`);
}

export function openNewTaskForm(rigId: string, presetId?: string): void {
  router.navigate({ pathname: '/tasks/new', params: { rigId, presetId } });
}
