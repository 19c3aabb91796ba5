import { buildGarage, buildMeterReading, buildTask, TODAY } from '@test/builders';
import { getDecidingCadence } from '@test/getDecidingCadence';
import { editService, logService } from '@test/serviceChanges';
import { saveReading } from '@/domain/meter/readingChanges';
import type { Task } from '@/domain/task/task';

const METER_TASK = { meterInterval: 5000, lastDoneMeter: 40_000, lastDoneDate: '2025-08-01' };
const FALL_TASK: Partial<Task> = {
  seasons: ['fall'],
  seasonLeadDays: 7,
  lastDoneDate: '2025-09-03',
  lastSeasonDone: '2025-fall',
};

const buildTaskGarage = (fields: Partial<Task>) => buildGarage({ tasks: [buildTask(fields)] });

describe('a new service', () => {
  it('resets every cadence and the meter offset', () => {
    const garage = buildTaskGarage({ ...METER_TASK, ...FALL_TASK, meterOffset: 3000 });

    expect(logService(garage, { odometer: 45_100 }).tasks[0]).toMatchObject({
      lastDoneDate: TODAY,
      lastDoneMeter: 45_100,
      lastSeasonDone: '2026-summer',
      meterOffset: 0,
      baselineServiceId: 'service-1',
    });
  });

  it('uses the meter of the task, where 0 is a real value', () => {
    const garage = buildTaskGarage({ meterInterval: 100, meterKind: 'genHours' });

    expect(logService(garage, { odometer: 45_100, genHours: 0 }).tasks[0].lastDoneMeter).toBe(0);
  });

  it.each([
    ['dated before lastDoneDate', METER_TASK, { date: '2019-03-01', odometer: 45_000 }],
    ['read below lastDoneMeter', { ...METER_TASK, lastDoneDate: null }, { odometer: 39_999.9 }],
    ['not linked', METER_TASK, { taskIds: [], odometer: 45_000 }],
  ])('leaves the task unchanged if it is %s', (_, taskFields, entryFields) => {
    const garage = buildTaskGarage(taskFields);

    expect(logService(garage, entryFields).tasks).toBe(garage.tasks);
  });

  it.each([
    ['dated on lastDoneDate', { ...METER_TASK, lastDoneDate: TODAY }],
    ['read at lastDoneMeter', { ...METER_TASK, lastDoneDate: null }],
  ])('sets the baseline if it is %s', (_, taskFields) => {
    const { tasks } = logService(buildTaskGarage(taskFields), { odometer: 40_000 });

    expect(tasks[0].baselineServiceId).toBe('service-1');
  });

  it.each([
    ['2026-08-27', '2026-fall', '2027-09-01'],
    ['2026-09-03', '2026-fall', '2027-09-01'],
    ['2026-12-05', '2026-winter', '2027-09-01'],
    ['2026-08-10', '2026-summer', '2026-09-01'],
  ])('on %s stores %s for a fall task, next due %s', (date, expectedSeason, expectedDueDate) => {
    const garage = logService(buildTaskGarage(FALL_TASK), { date });

    expect(garage.tasks[0].lastSeasonDone).toBe(expectedSeason);
    expect(getDecidingCadence(garage)).toMatchObject({ dueDate: expectedDueDate });
  });

  it('does not undo a skip, nor does an edit of it', () => {
    const skipped = buildTaskGarage({ ...FALL_TASK, lastSeasonDone: '2026-fall' });
    const logged = logService(skipped, { date: '2026-05-01' });

    expect(logged.tasks[0].lastSeasonDone).toBe('2026-fall');
    expect(editService(logged, { date: '2026-04-01' }).tasks[0].lastSeasonDone).toBe('2026-fall');
  });

  it('converts a reading from a meter that was replaced since', () => {
    const garage = buildGarage({
      tasks: [buildTask({ ...METER_TASK, lastDoneMeter: 85_000 })],
      meterReadings: [buildMeterReading({ date: '2026-05-01', odometer: 88_000 })],
    });
    const newMeter = buildMeterReading({ id: 'reading-2', date: '2026-06-01', odometer: 0 });
    const replaced = saveReading(garage, newMeter, { odometer: 'replacement' });

    const logged = logService(replaced, { date: '2026-04-01', odometer: 87_000 });

    expect(getDecidingCadence(logged)).toMatchObject({ dueReading: 4000 });
  });
});

describe('an edit', () => {
  const logged = logService(buildTaskGarage(METER_TASK), { odometer: 45_100 });

  it('corrects the baseline that the service set, backward too', () => {
    expect(editService(logged, { date: '2026-05-20', odometer: 44_100 }).tasks[0]).toMatchObject({
      lastDoneDate: '2026-05-20',
      lastDoneMeter: 44_100,
      lastSeasonDone: '2026-spring',
    });
  });

  it('leaves a manual baseline unchanged', () => {
    const tasks = [{ ...logged.tasks[0], lastDoneMeter: 45_000, baselineServiceId: null }];

    expect(editService({ ...logged, tasks }, { odometer: 45_200 }).tasks).toBe(tasks);
  });

  it('moves the baseline to another service that becomes the most recent', () => {
    const garage = logService(logged, { id: 'service-2', date: '2026-01-10', odometer: 42_500 });

    expect(editService(garage, { date: '2019-03-01', odometer: 9000 }).tasks[0]).toMatchObject({
      lastDoneDate: '2026-01-10',
      lastDoneMeter: 42_500,
      baselineServiceId: 'service-2',
    });
  });

  it('does not move the baseline to a later service that is not linked', () => {
    const garage = logService(logged, { id: 'service-2', taskIds: [] });

    expect(editService(garage, { date: '2026-05-20' }).tasks[0].lastDoneDate).toBe('2026-05-20');
  });

  it('completes a newly linked task', () => {
    const garage = logService(buildTaskGarage(METER_TASK), { taskIds: [], odometer: 45_100 });

    expect(editService(garage, { taskIds: ['task-1'] }).tasks).toEqual(logged.tasks);
  });

  it('keeps the baseline values of an unlinked task', () => {
    expect(editService(logged, { taskIds: [], odometer: 45_900 }).tasks).toEqual([
      { ...logged.tasks[0], baselineServiceId: null },
    ]);
  });
});

describe('a set due date', () => {
  const completeTask = (fields: Partial<Task>, nextDueDate: string | null) =>
    logService(
      buildTaskGarage({ fixedDueDate: '2026-06-30', ...fields }),
      {},
      { nextDueDates: { 'task-1': nextDueDate } },
    );

  it('is replaced by the interval, counted from the service date', () => {
    expect(getDecidingCadence(completeTask({ dateInterval: 12 }, null))).toMatchObject({
      dueDate: '2027-06-15',
    });
  });

  it('is replaced by the next due date, which an edit of the service keeps', () => {
    const garage = editService(completeTask({}, '2031-06-30'), { date: '2026-06-14' });

    expect(garage.tasks[0]).toMatchObject({ fixedDueDate: '2031-06-30', archived: false });
  });

  it.each([
    ['archives a task with no other cadence', {}, true],
    ['keeps a task with a season cadence', FALL_TASK, false],
    ['keeps a task with a meter cadence', METER_TASK, false],
  ])('that does not repeat %s', (_, fields, archived) => {
    expect(completeTask(fields, null).tasks[0]).toMatchObject({ fixedDueDate: null, archived });
  });
});
