import type { Clock } from '@/device/deviceAdapters';
import type { NotificationPermission, ReminderScheduler } from '@/device/reminderScheduler';
import { getNotificationId, type Reminder, type ReminderTarget } from '@/domain/reminder/reminder';
import type { Unsubscribe } from '@/utils/subscriptions';

const IOS_MAX_PENDING_COUNT = 64;

export type FakeNotification = Reminder & { notificationId: string };

export class FakeReminderScheduler implements ReminderScheduler {
  hibernatesUnusedApps = false;
  permission: NotificationPermission = 'granted';
  rejectsRequests = false;
  pending: FakeNotification[] = [];
  fired: FakeNotification[] = [];
  /** The number of `schedule`, `cancel` and `cancelAllForTask` calls. */
  mutationCount = 0;
  openSettingsCount = 0;
  private tapListener: ((target: ReminderTarget) => void) | null = null;
  private launchTarget: ReminderTarget | null = null;

  constructor(private readonly clock: Clock) {}

  async schedule(reminder: Reminder): Promise<string | null> {
    this.mutationCount += 1;
    const notificationId = getNotificationId(reminder);
    const otherPending = this.pending.filter((item) => item.notificationId !== notificationId);
    const isFull = otherPending.length >= IOS_MAX_PENDING_COUNT;
    if (this.permission !== 'granted' || this.rejectsRequests || isFull) return null;
    this.pending = [...otherPending, { ...reminder, notificationId }];
    this.fireDueNotifications();
    return notificationId;
  }

  async cancel(notificationId: string): Promise<void> {
    this.mutationCount += 1;
    this.setPending(this.pending.filter((item) => item.notificationId !== notificationId));
  }

  async cancelAllForTask(taskId: string): Promise<void> {
    this.mutationCount += 1;
    this.setPending(this.pending.filter((item) => item.kind !== 'task' || item.taskId !== taskId));
  }

  async listPendingIds(): Promise<string[]> {
    return this.pending.map((item) => item.notificationId);
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }

  addTapListener(listener: (target: ReminderTarget) => void): Unsubscribe {
    this.tapListener = listener;
    if (this.launchTarget) listener(this.launchTarget);
    this.launchTarget = null;
    return () => {
      this.tapListener = null;
    };
  }

  /** Simulates a tap. Before the app is rendered, this is the tap that launches it. */
  tapNotification(target: ReminderTarget): void {
    if (this.tapListener) this.tapListener(target);
    else this.launchTarget = target;
  }

  /** Moves each pending notification whose `fireAt` the clock has reached to `fired`. */
  fireDueNotifications(): void {
    const now = this.clock.getNow();
    this.fired = [...this.fired, ...this.pending.filter((item) => item.fireAt <= now)];
    this.setPending(this.pending.filter((item) => item.fireAt > now));
  }

  protected setPending(pending: FakeNotification[]): void {
    this.pending = pending;
  }
}
