import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { InjectedError } from '@test/fakes/faultInjector';
import { createExpoReminderScheduler } from './expoReminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const NEVER_ASKED_ON_ANDROID = { status: 'denied', granted: false, canAskAgain: true };
const TARGET = { kind: 'task', taskId: 'task-1', cadence: 'date' } as const;
const REMINDER = { ...TARGET, fireAt: new Date(2999, 0, 1), title: 'Anode', body: 'Due today' };

beforeEach(() => {
  jest.clearAllMocks();
  library.getPermissionsAsync.mockResolvedValue(GRANTED);
});

it.each([
  ['granted', GRANTED],
  ['undetermined', NEVER_ASKED_ON_ANDROID],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['denied', { status: 'denied', granted: true, canAskAgain: true }],
])('reports "%s" for %j', async (expected, response) => {
  library.getPermissionsAsync.mockResolvedValue(response);

  expect(await createExpoReminderScheduler().getPermission()).toBe(expected);
});

it('creates the Android channel before it prompts', async () => {
  library.getPermissionsAsync.mockResolvedValue(NEVER_ASKED_ON_ANDROID);
  library.requestPermissionsAsync.mockImplementation(async () => {
    const canPrompt =
      Platform.OS === 'ios' || library.setNotificationChannelAsync.mock.calls.length > 0;
    return canPrompt ? GRANTED : NEVER_ASKED_ON_ANDROID;
  });

  expect(await createExpoReminderScheduler().requestPermission()).toBe('granted');
});

it('schedules a future reminder with a date trigger and a stable identifier', async () => {
  await createExpoReminderScheduler().schedule(REMINDER);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'task/task-1/date',
    content: { title: 'Anode', body: 'Due today', data: TARGET, sound: true },
    trigger: { type: 'date', date: REMINDER.fireAt, channelId: 'reminders' },
  });
});

it('uses a channel trigger for a fireAt that is not in the future', async () => {
  await createExpoReminderScheduler().schedule({ ...REMINDER, fireAt: new Date() });

  expect(library.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual({
    channelId: 'reminders',
  });
});

it('resolves to null when the system rejects the request', async () => {
  library.scheduleNotificationAsync.mockRejectedValueOnce(new InjectedError('Too many alarms.'));

  expect(await createExpoReminderScheduler().schedule(REMINDER)).toBeNull();
});

it('resolves to null without the permission', async () => {
  library.getPermissionsAsync.mockResolvedValue(NEVER_ASKED_ON_ANDROID);

  expect(await createExpoReminderScheduler().schedule(REMINDER)).toBeNull();
});

it('cancels and dismisses every cadence of a task', async () => {
  await createExpoReminderScheduler().cancelAllForTask('a');

  const expectedCalls = [['task/a/meter'], ['task/a/date'], ['task/a/season']];
  expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual(expectedCalls);
  expect(library.dismissNotificationAsync.mock.calls).toEqual(expectedCalls);
});

it('shows a banner while the app is in the foreground', async () => {
  createExpoReminderScheduler();
  const [{ handleNotification }] = library.setNotificationHandler.mock.calls[0];

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

it('reports the tap that launched the app, then clears it', () => {
  library.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: TARGET } } },
  });
  const listener = jest.fn();

  createExpoReminderScheduler().addTapListener(listener);

  expect(listener.mock.calls).toEqual([[TARGET]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
