import { createGarageStore } from '@/lib/garageStore';
import { toLocalDate } from '@/utils/calendarDate';
import {
  buildGarage,
  buildMeterReading,
  buildRig,
  buildTask,
  buildTextContext,
  buildTire,
} from '@test/builders';
import { createFakeDevice } from '@test/fakes/fakeDevice';
import { storeGarage } from '@test/storeGarage';
import { createReminderService } from './reminderService';

const dateTask = buildTask({
  id: 'date-task',
  dateInterval: 12,
  dateLeadDays: 14,
  lastDoneDate: '2025-08-01',
});
const meterTask = buildTask({ meterInterval: 5000, meterLead: 500, lastDoneMeter: 40_000 });

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

async function startService(device) {
  const store = createGarageStore(device);
  const service = createReminderService(device, store, buildTextContext().formatter);
  const stopSync = service.startSync();
  await store.loadGarage();
  await flushPromises();

  async function commitFields(fields, origin?) {
    await store.commitChange((garage) => ({ ...garage, ...fields }), origin);
    await flushPromises();
  }

  return {
    device,
    scheduler: device.reminderScheduler,
    commitFields,
    setOdometer: (odometer, origin?) =>
      commitFields({ meterReadings: [buildMeterReading({ odometer })] }, origin),
    getFiredBodies: () => device.reminderScheduler.fired.map((notification) => notification.body),
    restartService() {
      stopSync();
      return startService(device);
    },
  };
}

async function startWithTasks(...tasks) {
  const device = createFakeDevice();
  await storeGarage(device, buildGarage({ tasks }));
  return startService(device);
}

describe('planned reminders', () => {
  it('makes no scheduler call for an edit that changes no reminder', async () => {
    const { scheduler, commitFields } = await startWithTasks(dateTask, meterTask);
    scheduler.mutationCount = 0;

    await commitFields({ tires: [buildTire()] });

    expect(scheduler.mutationCount).toBe(0);
  });

  it('updates the text when the rig is renamed', async () => {
    const { scheduler, commitFields } = await startWithTasks(dateTask);

    await commitFields({ rigs: [buildRig({ name: 'Bessie' })] });

    expect(scheduler.pending).toMatchObject([{ title: 'Oil and filter · Bessie' }]);
  });

  it('schedules again at start what the system dropped', async () => {
    const { scheduler, restartService } = await startWithTasks(dateTask);
    scheduler.pending = [];

    await restartService();

    expect(scheduler.pending).toMatchObject([{ taskId: 'date-task' }]);
  });

  it('cancels at start a pending notification that has no record', async () => {
    const { scheduler, restartService } = await startWithTasks(dateTask);
    await scheduler.schedule({ ...scheduler.pending[0], taskId: 'unknown-task' });

    await restartService();

    expect(scheduler.pending).toMatchObject([{ taskId: 'date-task' }]);
  });

  it.each([
    ['deleted', []],
    ['archived', [{ ...dateTask, archived: true }]],
  ])('cancels the reminder of a task that is %s', async (_, tasks) => {
    const { scheduler, commitFields } = await startWithTasks(dateTask);

    await commitFields({ tasks });

    expect(scheduler.pending).toEqual([]);
  });

  it('retries a refused call after the next edit', async () => {
    const { scheduler, commitFields } = await startWithTasks();
    scheduler.isRefusing = true;
    await commitFields({ tasks: [dateTask] });
    scheduler.isRefusing = false;

    await commitFields({ tires: [buildTire()] });

    expect(scheduler.pending).toHaveLength(1);
  });

  it.each(['foreground', 'background'])(
    'schedules the successor of a fired reminder on %s',
    async (event) => {
      const { device, scheduler } = await startWithTasks(dateTask);
      device.clock.now = toLocalDate('2026-07-18');
      scheduler.fireDueNotifications();

      device.lifecycle.emitEvent(event);
      await flushPromises();

      expect(scheduler.pending).toMatchObject([{ fireAt: toLocalDate('2026-08-01', 9) }]);
    },
  );
});

describe('meter reminders', () => {
  const DUE_SOON_BODY = 'Due in 400 mi · at 45,000 mi';

  it('notifies once per status, across a restart', async () => {
    const app = await startWithTasks(meterTask);
    await app.setOdometer(44_600);
    await app.setOdometer(44_700);

    await (await app.restartService()).setOdometer(45_000);

    expect(app.getFiredBodies()).toEqual([DUE_SOON_BODY, 'Due now · at 45,000 mi']);
  });

  it('notifies again in the next interval', async () => {
    const app = await startWithTasks(meterTask);
    await app.setOdometer(44_600);
    await app.commitFields({ tasks: [{ ...meterTask, lastDoneMeter: 44_600 }] });

    await app.setOdometer(49_200);

    expect(app.getFiredBodies()).toEqual([DUE_SOON_BODY, 'Due in 400 mi · at 49,600 mi']);
  });

  it('sends nothing when a correction returns a task from overdue to due soon', async () => {
    const app = await startWithTasks(meterTask);
    await app.setOdometer(46_600);

    await app.setOdometer(44_600);

    expect(app.getFiredBodies()).toEqual(['1,600 mi overdue · at 45,000 mi']);
  });

  it('retries a refused notification at the next start', async () => {
    const app = await startWithTasks(meterTask);
    app.scheduler.isRefusing = true;
    await app.setOdometer(44_600);
    app.scheduler.isRefusing = false;

    await app.restartService();

    expect(app.getFiredBodies()).toEqual([DUE_SOON_BODY]);
  });

  it('sends nothing for imported records, even after a restart', async () => {
    const app = await startWithTasks(meterTask);

    await app.setOdometer(44_600, 'import');
    await app.restartService();

    expect(app.getFiredBodies()).toEqual([]);
  });
});
