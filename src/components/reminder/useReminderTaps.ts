import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAdapters } from '@/hooks/useServices';

/** Opens the task, or Update meters, when the user taps a reminder. */
export function useReminderTaps(): void {
  const { reminderScheduler } = useAdapters();
  useEffect(
    () =>
      reminderScheduler.addTapListener((target) =>
        router.navigate(
          target.kind === 'task' ? `/tasks/${target.taskId}` : `/meters/${target.rigId}`,
        ),
      ),
    [reminderScheduler],
  );
}
