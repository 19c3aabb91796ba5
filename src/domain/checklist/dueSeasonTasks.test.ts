import type { Task } from '@/domain/task/task';
import { listTaskStatuses } from '@/domain/task/taskStatus';
import { buildGarage, buildTask } from '@test/builders';
import { selectDueSeasonTasks } from './dueSeasonTasks';

const OVERDUE_DATE_CADENCE = { dateInterval: 1, lastDoneDate: '2026-01-01' };

it.each<[string, Partial<Task>, number]>([
  ['selects an overdue season', { seasons: ['spring'], lastSeasonDone: '2025-spring' }, 1],
  ['selects a season in its lead window', { seasons: ['fall'], seasonLeadDays: 7 }, 1],
  ['omits a later season', { seasons: ['winter'] }, 0],
  ['omits a task that is due only by date', { seasons: ['winter'], ...OVERDUE_DATE_CADENCE }, 0],
  ['omits an archived task', { seasons: ['summer'], archived: true }, 0],
])('%s', (_title, fields, expectedCount) => {
  const statuses = listTaskStatuses(buildGarage({ tasks: [buildTask(fields)] }), '2026-08-27');

  expect(selectDueSeasonTasks(statuses)).toHaveLength(expectedCount);
});
