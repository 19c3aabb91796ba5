import type { Reminder, ReminderTarget } from '@/domain/reminder/reminder';
import type { Unsubscribe } from '@/utils/subscriptions';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderScheduler {
  /** Whether the system cancels the alarms of an app that is unused for months. */
  hibernatesUnusedApps: boolean;
  /**
   * Schedules `reminder`, replacing any pending one for the same target; a `fireAt` that is not in
   * the future fires immediately. Resolves to the notification ID, or to `null` on failure.
   */
  schedule(reminder: Reminder): Promise<string | null>;
  cancel(notificationId: string): Promise<void>;
  /** Cancels the task's pending notifications and dismisses its delivered ones. */
  cancelAllForTask(taskId: string): Promise<void>;
  listPendingIds(): Promise<string[]>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Calls `listener` for each tapped notification, including one that launched the app. */
  addTapListener(listener: (target: ReminderTarget) => void): Unsubscribe;
}
