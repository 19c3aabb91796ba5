import { setImmediate as flushPromises } from 'node:timers/promises';

import { writeSnapshot } from '@/lib/recovery/snapshotFile';
import { toLocalDate } from '@/utils/calendarDate';
import { buildRig, buildSettings, buildTask, buildTire } from '@test/builders';
import { startWithTasks } from '@test/reminderHarness';

const dateTask = buildTask({
  id: 'date-task',
  dateInterval: 12,
  dateLeadDays: 14,
  lastDoneDate: '2025-08-01',
});
const meterTask = buildTask({ meterInterval: 5000, meterLead: 500, lastDoneMeter: 40_000 });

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

  it('moves the reminder when the reminder hour changes', async () => {
    const { scheduler, commitFields } = await startWithTasks(dateTask);

    await commitFields({ settings: buildSettings({ reminderHour: 18 }) });

    expect(scheduler.pending).toMatchObject([{ fireAt: toLocalDate('2026-07-18', 18) }]);
  });

  it('updates the text when the due date changes but the lead day does not', async () => {
    const { scheduler, commitFields } = await startWithTasks(dateTask);

    await commitFields({ tasks: [{ ...dateTask, lastDoneDate: '2025-08-02', dateLeadDays: 15 }] });

    expect(scheduler.pending).toMatchObject([{ body: 'Due in 15 days · Aug 2, 2026' }]);
  });

  it('cancels an outdated reminder even if its replacement is rejected', async () => {
    const { scheduler, commitFields } = await startWithTasks(dateTask);
    scheduler.rejectsRequests = true;

    await commitFields({ tasks: [{ ...dateTask, dateInterval: 24 }] });

    expect(scheduler.pending).toEqual([]);
  });

  it('reports a failure to reschedule an accepted reminder at start', async () => {
    const { scheduler, restartService } = await startWithTasks(dateTask);
    scheduler.rejectsRequests = true;

    const { state } = await restartService();

    expect(state.getState().hasSchedulingFailure).toBe(true);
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

  it('retries a rejected call after the next edit', async () => {
    const { scheduler, commitFields } = await startWithTasks();
    scheduler.rejectsRequests = true;
    await commitFields({ tasks: [dateTask] });
    scheduler.rejectsRequests = false;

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

describe('after the permission is revoked', () => {
  async function restartWithoutPermission() {
    const { scheduler, restartService } = await startWithTasks(dateTask);
    scheduler.permission = 'denied';
    scheduler.mutationCount = 0;
    return restartService();
  }

  it('makes no scheduler call', async () => {
    const { scheduler } = await restartWithoutPermission();

    expect(scheduler.mutationCount).toBe(0);
  });

  it('reports the permission and no scheduling failure', async () => {
    const { state } = await restartWithoutPermission();

    expect(state.getState()).toEqual({ permission: 'denied', hasSchedulingFailure: false });
  });

  it('still cancels the pending reminder of a deleted task', async () => {
    const { scheduler, commitFields } = await restartWithoutPermission();

    await commitFields({ tasks: [] });

    expect(scheduler.pending).toEqual([]);
  });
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

  it('notifies once if two syncs overlap', async () => {
    const app = await startWithTasks(meterTask);
    app.scheduler.permission = 'denied';
    await app.setOdometer(44_600);
    app.scheduler.permission = 'granted';

    app.device.lifecycle.emitEvent('foreground');
    app.device.lifecycle.emitEvent('background');
    await flushPromises();

    expect(app.getFiredBodies()).toEqual([DUE_SOON_BODY]);
  });

  it('removes the delivered notification of a deleted task', async () => {
    const app = await startWithTasks(meterTask);
    await app.setOdometer(44_600);
    const cancelAllForTask = jest.spyOn(app.scheduler, 'cancelAllForTask');

    await app.commitFields({ tasks: [] });

    expect(cancelAllForTask).toHaveBeenCalledWith(meterTask.id);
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

  it('retries a rejected notification at the next start', async () => {
    const app = await startWithTasks(meterTask);
    app.scheduler.rejectsRequests = true;
    await app.setOdometer(44_600);
    app.scheduler.rejectsRequests = false;

    await app.restartService();

    expect(app.getFiredBodies()).toEqual([DUE_SOON_BODY]);
  });

  it('sends nothing for records recovered from the snapshot', async () => {
    const app = await startWithTasks({ ...meterTask, lastDoneMeter: 30_000 });
    const { files, clock, storage } = app.device;
    await writeSnapshot(files, app.store.getGarage(), clock.getNow());
    storage.values.clear();
    app.scheduler.fired = [];

    const { store } = await app.restartService();
    await store.recoverGarage();
    await flushPromises();

    expect(store.getGarage().tasks).toHaveLength(1);
    expect(app.getFiredBodies()).toEqual([]);
  });

  it('sends nothing for imported records, even after a restart', async () => {
    const app = await startWithTasks(meterTask);

    await app.setOdometer(44_600, 'import');
    await app.restartService();

    expect(app.getFiredBodies()).toEqual([]);
  });
});
