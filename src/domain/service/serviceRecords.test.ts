import { buildServiceEntry, buildTask } from '@test/builders';
import { listDependentTasks } from './serviceRecords';

it('omits a task that was done again from the tasks that depend on a service', () => {
  const dependentTask = buildTask({ lastDoneDate: '2026-01-10' });
  const repeatedTask = buildTask({ id: 'task-2', lastDoneDate: '2026-01-11' });
  const entry = buildServiceEntry({ date: '2026-01-10', taskIds: ['task-1', 'task-2'] });

  expect(listDependentTasks([dependentTask, repeatedTask], entry)).toEqual([dependentTask]);
});
