import { buildGarage, buildTask, TODAY } from '@test/builders';
import { selectDueNext, summarizeStatuses } from './statusSummary';
import type { Task } from './task';
import { listTaskStatuses } from './taskStatus';

const okTask = buildTask({ fixedDueDate: '2027-01-01' });
const listStatuses = (tasks: Task[]) => listTaskStatuses(buildGarage({ tasks }), TODAY);

it.each([
  ['No tasks yet', []],
  ['1 not started', [okTask, buildTask({ dateInterval: 6 })]],
])('reports "%s" instead of "Nothing due"', (label, tasks) => {
  expect(summarizeStatuses(listStatuses(tasks))).toMatchObject([{ label }]);
});

it('selects every due task, even if there are more than three', () => {
  const overdueTasks = Array(4).fill(buildTask({ fixedDueDate: '2026-01-01' }));

  expect(selectDueNext(listStatuses([...overdueTasks, okTask]))).toHaveLength(4);
});
