import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { getBaselineWarning } from '@/domain/task/baselineWarning';
import type { StatusContext } from '@/domain/task/cadenceStatus';
import type { Task } from '@/domain/task/task';
import { saveTask, type TaskInput } from '@/domain/task/taskChanges';
import {
  createTaskFormSchema,
  createTaskFormValues,
  type TaskFormSchema,
  type TaskFormValues,
} from '@/domain/task/taskForm';
import { useConfirmation } from '@/hooks/useConfirmation';
import type { SaveHandler, SaveResult } from '@/hooks/useFormSubmission';
import { useCommitChange } from '@/hooks/useGarage';
import { useAdapters, useServices } from '@/hooks/useServices';

export type TaskForm = UseFormReturn<TaskFormValues, unknown, TaskInput>;

interface TaskFormState {
  form: TaskForm;
  schema: TaskFormSchema;
  saveInput: SaveHandler<TaskInput>;
}

export function useTaskForm(task: Task, statusContext: StatusContext): TaskFormState {
  const { seasonStartMonths, today } = statusContext;
  const { locale } = useAdapters();
  const { formatter, reminders } = useServices();
  const requestConfirmation = useConfirmation();
  const commitChange = useCommitChange();

  const schema = useMemo(
    () => createTaskFormSchema(locale, seasonStartMonths, today),
    [locale, seasonStartMonths, today],
  );
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: createTaskFormValues(task, formatter),
  });

  async function confirmBaseline(input: TaskInput): Promise<boolean> {
    const message = getBaselineWarning(task, input, statusContext, formatter);
    if (message === null) return true;
    return requestConfirmation({
      title: 'Check the reading',
      message,
      confirmLabel: 'Save anyway',
    });
  }

  async function saveInput(input: TaskInput): Promise<SaveResult | null> {
    if (!(await confirmBaseline(input))) return null;
    await commitChange((garage) => saveTask(garage, task, input));
    reminders.requestPermission();
    return { message: 'Task saved' };
  }

  return { form, schema, saveInput };
}
