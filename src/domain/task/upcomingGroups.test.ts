import { buildGarage, buildRig, buildTask, buildTextContext, TODAY } from '@test/builders';
import type { Task } from './task';
import { listTaskStatuses } from './taskStatus';
import { describeUpcomingTask, groupUpcomingTasks } from './upcomingGroups';

const textContext = buildTextContext();
const rigs = [
  buildRig({ hasGenerator: true, genHours: 312 }),
  buildRig({ id: 'rig-2', odoUnit: 'km', odometer: 0 }),
];

function describeGroups(taskFields: Partial<Task>[]) {
  const taskStatuses = listTaskStatuses(
    buildGarage({ rigs, tasks: taskFields.map(buildTask) }),
    TODAY,
  );
  return groupUpcomingTasks(taskStatuses, textContext.formatter).flatMap(({ title, items }) =>
    items.map((item) => `${title}: ${describeUpcomingTask(item, textContext)}`),
  );
}

it('lists overdue, due soon, later months, meters, then tasks with no due value', () => {
  expect(
    describeGroups([
      { dateInterval: 6 },
      { meterKind: 'genHours', meterInterval: 150, lastDoneMeter: 250 },
      { fixedDueDate: '2027-01-05' },
      { fixedDueDate: '2026-09-20' },
      { seasons: ['fall'] },
      { fixedDueDate: TODAY },
      { fixedDueDate: '2026-06-14' },
    ]),
  ).toEqual([
    'Overdue: 1 day overdue · Jun 14, 2026',
    'Due soon: Due today · Jun 15, 2026',
    'September 2026: Not logged yet · due Sep 1, 2026',
    'September 2026: Due Sep 20, 2026',
    'January 2027: Due Jan 5, 2027',
    'By generator hours: Due in 88 h · at 400 h',
    'Not started: Add when it was last done',
  ]);
});

it('orders remaining distances across units', () => {
  expect(
    describeGroups([
      { meterInterval: 5000, lastDoneMeter: 37_800 },
      { rigId: 'rig-2', meterInterval: 1000, lastDoneMeter: 0 },
    ]),
  ).toEqual([
    'By distance: Due in 1,000 km · at 1,000 km (621 mi)',
    'By distance: Due in 800 mi · at 42,800 mi',
  ]);
});

it('lists a task with a date and a meter once, under its month', () => {
  const fields = { meterInterval: 5000, lastDoneMeter: 38_000, fixedDueDate: '2027-05-09' };

  expect(describeGroups([fields])).toEqual(['May 2027: Due May 9, 2027 or in 1,000 mi']);
});

it('orders months by date, even if a later task has the worse status', () => {
  expect(describeGroups([{ seasons: ['winter'] }, { fixedDueDate: '2026-08-01' }])).toEqual([
    'August 2026: Due Aug 1, 2026',
    'December 2026: Not logged yet · due Dec 1, 2026',
  ]);
});
