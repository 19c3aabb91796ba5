import { useServices } from './useServices';

/** Returns a function to call after a task is saved. It asks for notification permission. */
export function useReminderSetup(): () => void {
  return useServices().reminders.requestPermission;
}
