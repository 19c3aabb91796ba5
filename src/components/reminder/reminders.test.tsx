import { screen } from '@testing-library/react-native';

import { buildGarage, buildTask, TODAY } from '@test/builders';
import { createFakeDevice } from '@test/fakes/fakeDevice';
import { renderApp, restartApp } from '@test/renderApp';
import { flushUpdates, pressButton } from '@test/userActions';

const garage = buildGarage({ tasks: [buildTask({ fixedDueDate: '2026-06-01' })] });
const TASK_TARGET = { kind: 'task', taskId: 'task-1', cadence: 'date' } as const;
const METER_TARGET = { kind: 'meterReading', rigId: 'rig-1', weekIndex: 0 } as const;

async function renderWithScheduler(fields = {}) {
  const device = createFakeDevice();
  const scheduler = Object.assign(device.reminderScheduler, fields);
  return { ...(await renderApp({ garage, device })), scheduler };
}

describe('permission', () => {
  it('shows statuses and a link to the system settings while denied', async () => {
    const { scheduler } = await renderWithScheduler({ permission: 'denied' });

    await pressButton('Open settings');

    expect(screen.getByText('1 overdue')).toBeOnTheScreen();
    expect(scheduler.openSettingsCount).toBe(1);
  });

  it('schedules reminders and hides the banner after a grant in the system settings', async () => {
    const app = await renderWithScheduler({ permission: 'denied' });

    app.scheduler.permission = 'granted';
    await app.advanceClockTo(TODAY);

    expect(app.scheduler.pending).toHaveLength(1);
    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });

  it('prompts from the banner while undetermined', async () => {
    const { scheduler } = await renderWithScheduler({ permission: 'undetermined' });

    await pressButton('Turn on');

    expect(scheduler.pending).toHaveLength(1);
  });

  it('shows a banner when the system refuses a reminder', async () => {
    await renderWithScheduler({ rejectsRequests: true });

    expect(screen.getByText(/didn’t accept some reminders/)).toBeOnTheScreen();
  });
});

describe.each([
  [TASK_TARGET, '/tasks/task-1'],
  [METER_TARGET, '/meters/rig-1'],
])('a tap on reminder %j', (target, expectedPathname) => {
  it(`opens ${expectedPathname} in the running app`, async () => {
    const app = await renderWithScheduler();

    await flushUpdates(() => app.scheduler.tapNotification(target));

    expect(app.getPathname()).toBe(expectedPathname);
  });

  it(`opens ${expectedPathname} from a cold start`, async () => {
    const device = createFakeDevice();
    device.reminderScheduler.tapNotification(target);

    const app = await renderApp({ garage, device });

    expect(app.getPathname()).toBe(expectedPathname);
  });
});

describe('hibernation', () => {
  it('opens the system settings after the first grant', async () => {
    const app = await renderWithScheduler({
      hibernatesUnusedApps: true,
      permission: 'undetermined',
    });
    expect(app.device.dialogs.openDialog).toBeNull();

    await pressButton('Turn on');
    await app.answerDialog('Open settings');

    expect(app.scheduler.openSettingsCount).toBe(1);
  });

  it('asks once, and afterwards only from its row in Settings', async () => {
    const { device, answerDialog } = await renderWithScheduler({ hibernatesUnusedApps: true });
    await answerDialog('Not now');
    await restartApp(device, '/settings');
    expect(device.dialogs.openDialog).toBeNull();

    await pressButton(/^Keep reminders/);

    expect(device.dialogs.openDialog?.message).toMatch('Pause app activity if unused');
  });
});
