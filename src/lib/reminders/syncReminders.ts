import type { ReminderScheduler } from '@/device/reminderScheduler';
import type { MeterReminder } from '@/domain/reminder/meterReminders';
import { getNotificationId, type Reminder } from '@/domain/reminder/reminder';
import type { Task } from '@/domain/task/task';
import { collectIds } from '@/utils/records';
import { type ScheduledReminder, toScheduledReminder } from './scheduledReminder';

interface SyncContext {
  scheduler: ReminderScheduler;
  isPermitted: boolean;
  /** By notification ID. Updated after each successful call, so a failed call is retried later. */
  records: Map<string, ScheduledReminder>;
}

function isSameReminder(left: ScheduledReminder, right: ScheduledReminder | undefined): boolean {
  return left.fireAt === right?.fireAt && left.title === right.title && left.body === right.body;
}

async function scheduleReminder(
  { scheduler, isPermitted }: SyncContext,
  reminder: Reminder,
): Promise<boolean> {
  return isPermitted && (await scheduler.schedule(reminder)) !== null;
}

/** Removes the notifications, pending or delivered, of each task that is no longer in `tasks`. */
export async function cancelDeletedTaskReminders(
  { scheduler, records }: SyncContext,
  tasks: readonly Task[],
): Promise<void> {
  const taskIds = collectIds(tasks);
  for (const { notificationId, taskId } of records.values()) {
    if (taskId === null || taskIds.has(taskId)) continue;
    await scheduler.cancelAllForTask(taskId);
    records.delete(notificationId);
  }
}

/**
 * Makes the pending notifications match `plan`, and resolves to whether all were accepted. A full
 * sync schedules every reminder again, because the system may have dropped alarms that it lists.
 */
export async function syncPlannedReminders(
  context: SyncContext,
  plan: readonly Reminder[],
  isFullSync: boolean,
): Promise<boolean> {
  const { scheduler, records } = context;
  const plannedIds = new Set(plan.map(getNotificationId));
  const recordedIds = [...records.values()]
    .filter((record) => record.cadence !== 'meter')
    .map((record) => record.notificationId);
  const knownIds = new Set([
    ...recordedIds,
    ...(isFullSync ? await scheduler.listPendingIds() : []),
  ]);

  async function cancelReminder(notificationId: string): Promise<void> {
    await scheduler.cancel(notificationId);
    records.delete(notificationId);
  }

  // Cancellation comes first, to stay under the system's cap on pending notifications.
  for (const notificationId of knownIds) {
    if (!plannedIds.has(notificationId)) await cancelReminder(notificationId);
  }

  for (const reminder of plan) {
    const record = toScheduledReminder(reminder);
    const previousRecord = records.get(record.notificationId);
    const isUnchanged = isSameReminder(record, previousRecord);
    if (isUnchanged && !isFullSync) continue;
    if (previousRecord && !isUnchanged) await cancelReminder(record.notificationId);
    if (await scheduleReminder(context, reminder)) records.set(record.notificationId, record);
    else records.delete(record.notificationId);
  }
  return [...plannedIds].every((notificationId) => records.has(notificationId));
}

/** Notifies each meter cadence that has become due soon or overdue. `isSilent` only records it. */
export async function syncMeterReminders(
  context: SyncContext,
  reminders: readonly MeterReminder[],
  isSilent: boolean,
): Promise<void> {
  const { records } = context;
  const dueIds = new Set(reminders.map(getNotificationId));
  for (const { notificationId, cadence } of records.values()) {
    if (cadence === 'meter' && !dueIds.has(notificationId)) records.delete(notificationId);
  }

  for (const reminder of reminders) {
    const notificationId = getNotificationId(reminder);
    const previousStatus = records.get(notificationId)?.notifiedStatus;
    if (previousStatus === reminder.notifiedStatus) continue;
    // A corrected reading can return a task from overdue to due soon, which needs no notification.
    if (isSilent || previousStatus === 'overdue' || (await scheduleReminder(context, reminder))) {
      records.set(notificationId, toScheduledReminder(reminder));
    }
  }
}
