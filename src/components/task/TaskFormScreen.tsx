import type { ReactNode } from 'react';

import { SelectField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { RIG_SYSTEM_OPTIONS } from '@/components/input/options';
import type { Rig } from '@/domain/rig/rig';
import type { Task } from '@/domain/task/task';
import { BaselineSection } from './BaselineSection';
import { CadenceSection } from './CadenceSection';
import { SchedulePreview } from './SchedulePreview';
import { useStatusContext } from './useStatusContext';
import { useTaskForm } from './useTaskForm';

interface TaskFormScreenProps {
  title: string;
  task: Task;
  rig: Rig;
}

export function TaskFormScreen({ title, task, rig }: TaskFormScreenProps): ReactNode {
  const statusContext = useStatusContext(rig);
  const { form, schema, saveInput } = useTaskForm(task, statusContext);
  const { control } = form;
  const summary = (
    <SchedulePreview control={control} schema={schema} task={task} statusContext={statusContext} />
  );

  return (
    <FormScreen title={title} form={form} onSave={saveInput} summary={summary}>
      <TextField control={control} name="title" label="Title" returnKeyType="done" />
      <SelectField control={control} name="system" label="System" options={RIG_SYSTEM_OPTIONS} />
      <CadenceSection form={form} rig={rig} />
      <BaselineSection control={control} statusContext={statusContext} />
      <TextField control={control} name="notes" label="Notes" multiline />
    </FormScreen>
  );
}
