import { toCalendarDate, toLocalDate } from '@/utils/calendarDate';
import {
  buildGarage,
  buildMeterReading,
  buildRig,
  buildSettings,
  buildTask,
  buildTextContext,
  TODAY,
} from '@test/builders';
import { planReminders } from './reminderPlan';

const { formatter } = buildTextContext();
const dateTask = buildTask({ dateInterval: 12, dateLeadDays: 14, lastDoneDate: '2025-08-01' });
const meterTask = buildTask({ meterInterval: 5000, lastDoneMeter: 40_000 });

const getPlan = (fields, date = TODAY, hour = 12) =>
  planReminders(buildGarage(fields), toLocalDate(date, hour), formatter);
const getFireDates = (plan) => plan.map((reminder) => toCalendarDate(reminder.fireAt));

describe('task reminders', () => {
  it.each([
    ['2026-06-15', 12, '2026-07-18', 'Due in 14 days · Aug 1, 2026'],
    ['2026-07-18', 8, '2026-07-18', 'Due in 14 days · Aug 1, 2026'],
    ['2026-07-18', 9, '2026-08-01', 'Due today · Aug 1, 2026'],
    ['2026-08-01', 12, '2026-08-08', '7 days overdue · Aug 1, 2026'],
    ['2026-08-20', 12, '2026-08-22', '21 days overdue · Aug 1, 2026'],
  ])('on %s at hour %i plans one reminder for %s', (date, hour, expectedDate, expectedBody) => {
    expect(getPlan({ tasks: [dateTask] }, date, hour)).toMatchObject([
      {
        fireAt: toLocalDate(expectedDate, 9),
        title: 'Oil and filter · Big Blue',
        body: expectedBody,
      },
    ]);
  });

  it('fires at the local reminder hour after a daylight saving transition', () => {
    const tasks = [buildTask({ fixedDueDate: '2026-12-01' })];

    const [reminder] = getPlan({ tasks, settings: buildSettings({ reminderHour: 18 }) });

    expect(reminder.fireAt.toISOString()).toBe('2026-12-02T01:00:00.000Z');
  });

  it('plans one reminder per cadence, including a season that is not started', () => {
    const tasks = [{ ...dateTask, seasons: ['fall'], seasonLeadDays: 7 }];

    expect(getFireDates(getPlan({ tasks }))).toEqual(['2026-07-18', '2026-08-25']);
  });

  it.each([
    ['has no baseline', { lastDoneDate: null }],
    ['is archived', { archived: true }],
  ])('plans nothing for a task that %s', (_, fields) => {
    expect(getPlan({ tasks: [{ ...dateTask, ...fields }] })).toEqual([]);
  });

  it('keeps the soonest reminder ahead of 60 for more urgent tasks', () => {
    const overdueTasks = Array(60).fill(buildTask({ fixedDueDate: '2026-06-14' }));
    const tasks = [...overdueTasks, buildTask({ id: 'soonest', fixedDueDate: '2026-06-16' })];

    expect(getPlan({ tasks })[0]).toMatchObject({ taskId: 'soonest' });
  });

  it('keeps the soonest 60 across both kinds of reminder', () => {
    const dateTasks = Array.from({ length: 80 }, (_, index) =>
      buildTask({
        id: `date-${index}`,
        dateInterval: 80 - index,
        dateUnit: 'day',
        lastDoneDate: TODAY,
      }),
    );

    const plan = getPlan({
      tasks: [...dateTasks, meterTask],
      meterReadings: [buildMeterReading({ odometer: 42_000 })],
    });

    expect(plan).toHaveLength(60);
    expect(plan.at(-1)).toMatchObject({ taskId: 'date-24' });
  });
});

describe('meter reading reminders', () => {
  const meterReadings = [buildMeterReading({ date: '2026-10-01', odometer: 42_000 })];

  it.each([
    ['2026-10-01', ['2026-10-31', '2026-11-07', '2026-11-14', '2026-11-21']],
    ['2026-11-10', ['2026-11-14', '2026-11-21', '2026-11-28', '2026-12-05']],
  ])('on %s plans the next four weekly reminders', (date, expectedDates) => {
    expect(getFireDates(getPlan({ tasks: [meterTask], meterReadings }, date))).toEqual(
      expectedDates,
    );
  });

  it('ignores readings of a meter that no task uses', () => {
    const fields = {
      rigs: [buildRig({ hasGenerator: true })],
      tasks: [meterTask],
      meterReadings: [...meterReadings, buildMeterReading({ date: '2026-10-20', genHours: 9 })],
    };

    expect(getFireDates(getPlan(fields, '2026-10-20'))[0]).toBe('2026-10-31');
  });

  it('counts from the later reading if tasks use both meters', () => {
    const fields = {
      rigs: [buildRig({ hasGenerator: true })],
      tasks: [meterTask, { ...meterTask, meterKind: 'genHours' }],
      meterReadings,
    };

    expect(getFireDates(getPlan(fields, '2026-10-01'))[0]).toBe('2026-10-31');
  });

  it('plans none for a rig when the only meter task belongs to another', () => {
    const rigs = [buildRig(), buildRig({ id: 'rig-2' })];

    expect(getPlan({ rigs, tasks: [meterTask] })).toMatchObject(Array(4).fill({ rigId: 'rig-1' }));
  });

  it.each([
    ['archived', { archived: true }],
    ['suspended with the generator', { meterKind: 'genHours' }],
  ])('plans none when the only meter task is %s', (_, fields) => {
    expect(getPlan({ tasks: [{ ...meterTask, ...fields }], meterReadings })).toEqual([]);
  });
});
