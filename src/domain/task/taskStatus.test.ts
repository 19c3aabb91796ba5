import type { Rig } from '@/domain/rig/rig';
import { buildGarage, buildRig, buildTask, buildTextContext, TODAY } from '@test/builders';
import { describeIntervals } from './intervalText';
import { MAX_DATE_UNIT_COUNT, type Task } from './task';
import { createStatusContext, getTaskStatus, listTaskStatuses } from './taskStatus';
import { describeSchedule, describeTaskStatus } from './taskText';

const textContext = buildTextContext();

function evaluateTask(fields: Partial<Task>, today = TODAY, rigFields: Partial<Rig> = {}) {
  const context = createStatusContext(buildGarage(), buildRig(rigFields), today);
  return getTaskStatus(buildTask(fields), context);
}

describe('a meter cadence', () => {
  const generatorTask = { meterKind: 'genHours', meterInterval: 100, lastDoneMeter: 10.4 } as const;

  it.each([
    [44_499.9, 'ok'],
    [44_500, 'due_soon'],
    [44_999.9, 'due_soon'],
    [45_000, 'overdue'],
  ])('due at 45,000 with a lead of 500 is, at %d, %s', (odometer, expected) => {
    const fields = { meterInterval: 5000, meterLead: 500, lastDoneMeter: 40_000 };

    expect(evaluateTask(fields, TODAY, { odometer }).status).toBe(expected);
  });

  it.each([
    [110.3, 'ok'],
    [110.4, 'overdue'],
  ])('compares tenths exactly: %d h is %s', (genHours, expected) => {
    expect(evaluateTask(generatorTask, TODAY, { hasGenerator: true, genHours }).status).toBe(
      expected,
    );
  });

  it('has no floating-point error at 0.1 + 0.2', () => {
    const fields = { lastDoneMeter: 0.1, meterInterval: 0.2 };

    expect(evaluateTask(fields, TODAY, { odometer: 0.3 }).status).toBe('overdue');
  });

  it('has no floating-point error at the start of the lead window', () => {
    const fields = { lastDoneMeter: 0, meterInterval: 1.1, meterLead: 0.3 };

    expect(evaluateTask(fields, TODAY, { odometer: 0.8 }).status).toBe('due_soon');
  });

  it('omits a due reading that a meter replacement made negative', () => {
    const fields = { meterInterval: 5000, lastDoneMeter: 0, meterOffset: 6000 };

    const taskStatus = evaluateTask(fields, TODAY, { odometer: 0 });

    expect(describeTaskStatus(taskStatus, textContext)).toBe('1,000 mi overdue');
    expect(describeSchedule(taskStatus, textContext)).toBe('Due now · Already overdue');
  });

  it('treats a baseline and a reading of 0 as values', () => {
    const taskStatus = evaluateTask({ meterInterval: 2000, lastDoneMeter: 0 }, TODAY, {
      odometer: 0,
    });

    expect(describeTaskStatus(taskStatus, textContext)).toBe('Due in 2,000 mi · at 2,000 mi');
  });

  it('is suspended while the rig has no generator', () => {
    const { cadences } = evaluateTask(generatorTask, TODAY, { hasGenerator: false, genHours: 500 });

    expect(cadences).toMatchObject([{ status: 'not_started', missingInput: 'generator' }]);
  });
});

describe('a date cadence', () => {
  it.each([
    ['2026-08-31', 6, 'month', '2027-02-28'],
    ['2028-02-29', 1, 'year', '2029-02-28'],
    ['2026-10-31', 2, 'day', '2026-11-02'],
    ['2026-01-01', MAX_DATE_UNIT_COUNT, 'year', '9526-01-01'],
  ] as const)(
    'done %s, every %i %s, is due %s',
    (lastDoneDate, dateInterval, dateUnit, dueDate) => {
      expect(evaluateTask({ lastDoneDate, dateInterval, dateUnit }).cadences).toMatchObject([
        { dueDate },
      ]);
    },
  );

  it.each([
    ['2026-07-31', 'ok'],
    ['2026-08-01', 'due_soon'],
    ['2026-08-02', 'overdue'],
  ])('treats a blank lead as 0: %s is %s', (today, expected) => {
    expect(evaluateTask({ dateInterval: 12, lastDoneDate: '2025-08-01' }, today).status).toBe(
      expected,
    );
  });

  it.each([
    ['2027-05-30', 'ok'],
    ['2027-05-31', 'due_soon'],
    ['2027-06-30', 'due_soon'],
    ['2027-07-01', 'overdue'],
  ])('with a fixed due date needs no baseline: %s is %s', (today, expected) => {
    expect(evaluateTask({ fixedDueDate: '2027-06-30', dateLeadDays: 30 }, today).status).toBe(
      expected,
    );
  });

  it('prefers the fixed due date to the interval', () => {
    const fields = { fixedDueDate: '2027-06-30', dateInterval: 1, lastDoneDate: '2020-01-01' };

    expect(evaluateTask(fields).cadences).toMatchObject([{ dueDate: '2027-06-30' }]);
  });
});

describe('combined cadences', () => {
  const intervals = { meterInterval: 5000, meterLead: 500, dateInterval: 12, dateLeadDays: 14 };

  it.each([
    [37_400, '2025-06-03', 'overdue', '12 days overdue · Jun 3, 2026'],
    [37_400, null, 'due_soon', 'Due in 400 mi · at 42,400 mi'],
    [41_000, null, 'not_started', 'Add when it was last done'],
    [null, '2026-06-01', 'not_started', 'Add the reading when it was last done'],
    [41_000, '2025-08-01', 'ok', 'Due Aug 1, 2026'],
  ])(
    'last done at %s on %s are %s',
    (lastDoneMeter, lastDoneDate, expectedStatus, expectedText) => {
      const taskStatus = evaluateTask({ ...intervals, lastDoneMeter, lastDoneDate });

      expect(taskStatus.status).toBe(expectedStatus);
      expect(describeTaskStatus(taskStatus, textContext)).toBe(expectedText);
    },
  );

  it('name the earliest due date, even if its cadence is the less urgent', () => {
    const taskStatus = evaluateTask({ seasons: ['winter'], fixedDueDate: '2026-08-01' });

    expect(describeSchedule(taskStatus, textContext)).toBe('Due Aug 1, 2026');
  });

  it('summarize the known due value and the missing input', () => {
    const taskStatus = evaluateTask({ ...intervals, lastDoneMeter: 30_000 });

    expect(describeSchedule(taskStatus, textContext)).toBe(
      'Due at 35,000 mi · Already overdue · Add when it was last done',
    );
  });
});

it('lists statuses worst first, without archived tasks', () => {
  const tasks = [
    buildTask({ id: 'ok', fixedDueDate: '2027-01-01' }),
    buildTask({ id: 'not-started', dateInterval: 1 }),
    buildTask({ id: 'archived', fixedDueDate: '2020-01-01', archived: true }),
    buildTask({ id: 'due-soon', fixedDueDate: TODAY }),
    buildTask({ id: 'overdue', fixedDueDate: '2026-01-01' }),
  ];

  const taskIds = listTaskStatuses(buildGarage({ tasks }), TODAY).map(({ task }) => task.id);

  expect(taskIds).toEqual(['overdue', 'due-soon', 'not-started', 'ok']);
});

it.each<[Partial<Task>, string]>([
  [{ meterInterval: 5000, dateInterval: 12 }, 'Every 5,000 mi or 12 months'],
  [{ dateInterval: 1, dateUnit: 'year' }, 'Every year'],
  [{ seasons: ['fall', 'spring'] }, 'Every spring and fall'],
  [{ fixedDueDate: TODAY, dateInterval: 6 }, 'On a set date, then every 6 months'],
])('describes the intervals %j as "%s"', (fields, expected) => {
  expect(describeIntervals(buildTask(fields), buildRig(), textContext.formatter)).toBe(expected);
});

it.each<Partial<Task>>([
  { dateInterval: 1e9 },
  { dateLeadDays: 1e9 },
  { seasonLeadDays: 1e9 },
  { lastSeasonDone: '26-fall' },
  { lastSeasonDone: '-2026-fall' },
])('rejects a stored task with %j, whose due date cannot be computed', (fields) => {
  expect(() => buildTask(fields)).toThrow(Object.keys(fields)[0]);
});
