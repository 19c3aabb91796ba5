import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Hint } from '@/components/common/Hint';
import type { StatusContext } from '@/domain/task/cadenceStatus';
import type { Task } from '@/domain/task/task';
import { applyTaskInput } from '@/domain/task/taskChanges';
import type { TaskFormSchema } from '@/domain/task/taskForm';
import { getTaskStatus } from '@/domain/task/taskStatus';
import { describeSchedule } from '@/domain/task/taskText';
import { useTextContext } from '@/hooks/useGarage';
import type { TaskForm } from './useTaskForm';

interface SchedulePreviewProps {
  control: TaskForm['control'];
  schema: TaskFormSchema;
  task: Task;
  statusContext: StatusContext;
}

/** Shows when `task` will be due if the form is saved. Renders nothing while a cadence is invalid. */
export function SchedulePreview({
  control,
  schema,
  task,
  statusContext,
}: SchedulePreviewProps): ReactNode {
  const textContext = useTextContext();
  const values = useWatch({ control });
  // The schedule does not depend on the title, so a blank one must not hide it.
  const { data: input } = schema.safeParse({ ...values, title: 'Untitled' });
  if (!input) return null;

  const editedTask = applyTaskInput(task, input, statusContext.seasonStartMonths);
  const taskStatus = getTaskStatus(editedTask, statusContext);
  return <Hint align="center">{describeSchedule(taskStatus, textContext)}</Hint>;
}
