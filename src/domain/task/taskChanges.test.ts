import { buildGarage, buildServiceEntry, buildTask } from '@test/builders';
import type { Task } from './task';
import { deleteTask, saveTask, type TaskInput } from './taskChanges';

const skippedTask = buildTask({
  meterInterval: 5000,
  seasons: ['fall'],
  seasonLeadDays: 7,
  lastDoneDate: '2024-09-03',
  lastDoneMeter: 0,
  lastSeasonDone: '2026-fall',
  meterOffset: 3000,
  baselineServiceId: 'service-1',
});

function editTask(task: Task, fields: Partial<TaskInput>) {
  return saveTask(buildGarage({ tasks: [task] }), task, { ...task, ...fields }).tasks[0];
}

describe('saveTask', () => {
  it('keeps the baseline service, the meter offset and a skip if the baseline is unchanged', () => {
    const fields = { title: 'Oil', meterInterval: 6000, seasonLeadDays: 14 };

    expect(editTask(skippedTask, fields)).toEqual({ ...skippedTask, ...fields });
  });

  it('clears the baseline service and the meter offset for a manual reading', () => {
    expect(editTask(skippedTask, { lastDoneMeter: 100 })).toMatchObject({
      baselineServiceId: null,
      meterOffset: 0,
      lastSeasonDone: '2026-fall',
    });
  });

  it('derives lastSeasonDone from a manual date, without moving the due reading', () => {
    expect(editTask(skippedTask, { lastDoneDate: '2025-08-27' })).toMatchObject({
      baselineServiceId: null,
      meterOffset: 3000,
      lastSeasonDone: '2025-fall',
    });
  });

  it('clears the meter offset when the meter kind changes', () => {
    expect(editTask(skippedTask, { meterKind: 'genHours' })?.meterOffset).toBe(0);
  });

  it('keeps the baseline service when the meter cadence is removed', () => {
    const fields = { meterKind: null, meterInterval: null, lastDoneMeter: null };

    expect(editTask(skippedTask, fields)?.baselineServiceId).toBe('service-1');
  });

  it('keeps a skip that was stored after the editor opened', () => {
    const staleTask: Task = { ...skippedTask, lastSeasonDone: '2024-fall' };

    const { tasks } = saveTask(buildGarage({ tasks: [skippedTask] }), staleTask, staleTask);

    expect(tasks).toEqual([skippedTask]);
  });

  it('clears lastSeasonDone with the date', () => {
    expect(editTask(skippedTask, { lastDoneDate: null })?.lastSeasonDone).toBeNull();
  });

  it('keeps the skip of a task that was never done', () => {
    const task = { ...skippedTask, lastDoneDate: null };

    expect(editTask(task, { title: 'Oil' })?.lastSeasonDone).toBe('2026-fall');
  });

  it('derives lastSeasonDone from the existing date when a season cadence is added', () => {
    const task = buildTask({ lastDoneDate: '2025-08-27', lastSeasonDone: '2025-summer' });

    expect(editTask(task, { seasons: ['fall'], seasonLeadDays: 7 })?.lastSeasonDone).toBe(
      '2025-fall',
    );
  });
});

describe('deleteTask', () => {
  const tasks = [buildTask(), buildTask({ id: 'task-2', title: 'Air filter' })];

  it.each([
    ['', 'Oil and filter, Air filter'],
    ['Spring service', 'Spring service'],
  ])('unlinks a service described as "%s" and leaves "%s"', (description, expectedDescription) => {
    const serviceEntries = [buildServiceEntry({ description, taskIds: ['task-1', 'task-2'] })];

    const garage = deleteTask(buildGarage({ tasks, serviceEntries }), 'task-1');

    expect(garage.tasks).toEqual([tasks[1]]);
    expect(garage.serviceEntries).toMatchObject([
      { description: expectedDescription, taskIds: ['task-2'] },
    ]);
  });

  it('keeps the identity of the service collection if no service links the task', () => {
    const garage = buildGarage({ tasks, serviceEntries: [buildServiceEntry()] });

    expect(deleteTask(garage, 'task-1').serviceEntries).toBe(garage.serviceEntries);
  });
});
