import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { getNotificationId, type Reminder, reminderTargetSchema } from '@/domain/reminder/reminder';
import { CADENCES } from '@/domain/task/task';
import { logError } from '@/utils/errors';
import type { NotificationPermission, ReminderScheduler } from '../reminderScheduler';

const CHANNEL_ID = 'reminders';
const ANDROID_12_API_LEVEL = 31;

/** Android 13 shows no permission prompt until a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Maintenance reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/**
 * Android reports status "denied" before the first prompt, and `granted` while notifications are
 * switched off, so neither field is enough alone.
 */
function toPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  return !granted && canAskAgain ? 'undetermined' : 'denied';
}

async function getPermission(): Promise<NotificationPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

/** Android drops a date trigger in the past and iOS rejects it. A channel trigger fires immediately. */
function createTrigger(fireAt: Date): Notifications.NotificationTriggerInput {
  if (fireAt.getTime() <= Date.now()) return { channelId: CHANNEL_ID };
  return {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: fireAt,
    channelId: CHANNEL_ID,
  };
}

async function scheduleReminder(reminder: Reminder): Promise<string | null> {
  const { fireAt, title, body, ...target } = reminder;
  try {
    if ((await getPermission()) !== 'granted') return null;
    await createChannel();
    return await Notifications.scheduleNotificationAsync({
      identifier: getNotificationId(target),
      content: { title, body, data: target, sound: true },
      trigger: createTrigger(fireAt),
    });
  } catch (error) {
    logError(error);
    return null;
  }
}

export function createExpoReminderScheduler(): ReminderScheduler {
  Notifications.setNotificationHandler({
    // Without shouldPlaySound, Android hides the banner of a foreground notification.
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hibernatesUnusedApps: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
    schedule: scheduleReminder,
    cancel: Notifications.cancelScheduledNotificationAsync,
    getPermission,
    openSettings,

    async cancelAllForTask(taskId) {
      for (const cadence of CADENCES) {
        const notificationId = getNotificationId({ kind: 'task', taskId, cadence });
        await Notifications.cancelScheduledNotificationAsync(notificationId);
        await Notifications.dismissNotificationAsync(notificationId);
      }
    },

    async listPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    async requestPermission() {
      const permission = await getPermission();
      if (permission !== 'undetermined') return permission;
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    addTapListener(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        const target = reminderTargetSchema.safeParse(response.notification.request.content.data);
        if (target.success) listener(target.data);
        Notifications.clearLastNotificationResponse();
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
