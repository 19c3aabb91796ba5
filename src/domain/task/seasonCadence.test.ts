import { getDecidingCadence } from '@test/getDecidingCadence';
import { DEFAULT_START_MONTHS } from '@/domain/settings/settings';
import { updateSettings } from '@/domain/settings/settingsChanges';
import { buildGarage, buildTask, TODAY } from '@test/builders';
import { getSeasonDone } from './seasonCadence';
import type { Task } from './task';
import { skipSeason } from './taskChanges';

const fallTask = buildTask({ seasons: ['fall'], seasonLeadDays: 7, lastSeasonDone: '2025-fall' });

function buildFallGarage(fields: Partial<Task> = {}) {
  return buildGarage({ tasks: [{ ...fallTask, ...fields }] });
}

it.each([
  ['2026-08-24', 'ok'],
  ['2026-08-25', 'due_soon'],
  ['2026-09-01', 'due_soon'],
  ['2026-09-02', 'overdue'],
  ['2027-01-10', 'overdue'],
])('evaluates a fall task last done in 2025 on %s as %s', (today, status) => {
  expect(getDecidingCadence(buildFallGarage(), today)).toMatchObject({
    status,
    dueDate: '2026-09-01',
  });
});

it.each([
  ['2026-08-10', '2026-summer', '2026-09-01'],
  ['2026-08-24', '2026-summer', '2026-09-01'],
  ['2026-08-25', '2026-fall', '2027-09-01'],
  ['2026-08-27', '2026-fall', '2027-09-01'],
  ['2026-09-03', '2026-fall', '2027-09-01'],
  ['2026-12-05', '2026-winter', '2027-09-01'],
])('counts work on %s as %s, next due %s', (doneDate, expectedSeason, dueDate) => {
  const lastSeasonDone = getSeasonDone(fallTask, doneDate, DEFAULT_START_MONTHS.north);

  expect(lastSeasonDone).toBe(expectedSeason);
  expect(getDecidingCadence(buildFallGarage({ lastSeasonDone }), doneDate)).toMatchObject({
    dueDate,
  });
});

it('treats a blank lead as 0', () => {
  expect(getDecidingCadence(buildFallGarage({ seasonLeadDays: null }), '2026-08-31')?.status).toBe(
    'ok',
  );
});

it('is due in the first selected season after the last one done', () => {
  const garage = buildFallGarage({ seasons: ['fall', 'spring'] });

  expect(getDecidingCadence(garage, TODAY)).toMatchObject({ dueDate: '2026-03-01' });
});

it.each([
  ['2026-06-15', '2026-08-24', 'not_started', '2026-09-01'],
  ['2026-06-15', '2026-08-25', 'due_soon', '2026-09-01'],
  ['2026-10-10', '2026-10-10', 'overdue', '2026-09-01'],
  ['2026-12-01', '2026-12-01', 'not_started', '2027-09-01'],
])(
  'evaluates a task never done, created %s, on %s as %s, due %s',
  (createdAt, today, status, dueDate) => {
    const garage = buildFallGarage({ lastSeasonDone: null, createdAt });

    expect(getDecidingCadence(garage, today)).toMatchObject({ status, dueDate });
  },
);

it.each([
  ['2026-08-26', '2026-fall', '2027-09-01'],
  ['2027-01-10', '2026-winter', '2027-09-01'],
  ['2028-10-01', '2028-fall', '2029-09-01'],
] as const)(
  'records a skip on %s as %s, next due %s, with no service',
  (today, lastSeasonDone, dueDate) => {
    const garage = skipSeason(buildFallGarage(), fallTask.id, today);

    expect(garage).toEqual(buildFallGarage({ lastSeasonDone }));
    expect(getDecidingCadence(garage, today)).toMatchObject({ status: 'ok', dueDate });
  },
);

it('derives lastSeasonDone from lastDoneDate when the start months change', () => {
  const garage = buildFallGarage({ lastDoneDate: '2025-10-10' });

  const { tasks } = updateSettings(garage, { seasonStartMonths: DEFAULT_START_MONTHS.south });

  expect(tasks).toMatchObject([{ lastSeasonDone: '2025-spring' }]);
});
