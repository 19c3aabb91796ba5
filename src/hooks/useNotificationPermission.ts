import { useStore } from 'zustand';

import type { ReminderState } from '@/lib/reminders/reminderService';
import { logError } from '@/utils/errors';
import { useServices } from './useServices';

interface NotificationPermissionState extends ReminderState {
  /** Props for the button that prompts for the permission, or else opens the system settings. */
  action: { label: string; onPress: () => void };
}

export function useNotificationPermission(): NotificationPermissionState {
  const { adapters, reminders } = useServices();
  const permission = useStore(reminders.state, (state) => state.permission);
  const hasSchedulingFailure = useStore(reminders.state, (state) => state.hasSchedulingFailure);
  const openSettings = (): void => void adapters.reminderScheduler.openSettings().catch(logError);

  return {
    permission,
    hasSchedulingFailure,
    action:
      permission === 'undetermined'
        ? { label: 'Turn on', onPress: reminders.requestPermission }
        : { label: 'Open settings', onPress: openSettings },
  };
}
