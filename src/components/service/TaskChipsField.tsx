import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { ModalSheet } from '@/components/common/ModalSheet';
import { Chip } from '@/components/input/Chip';
import { CheckboxChips } from '@/components/input/ChipGroup';
import type { Option } from '@/components/input/options';
import type { Rig } from '@/domain/rig/rig';
import { RIG_SYSTEM_LABELS } from '@/domain/rig/rigSystem';
import { listLinkedTasks } from '@/domain/service/serviceRecords';
import { suggestSystem, suggestTasks } from '@/domain/service/serviceSuggestions';
import type { Task } from '@/domain/task/task';
import { useGarage } from '@/hooks/useGarage';
import { useSheetState } from '@/hooks/useSheetState';
import { useTaskStatuses } from '@/hooks/useTaskStatuses';
import { findById, groupRecords } from '@/utils/records';
import type { ServiceForm } from './useServiceForm';

interface TaskChipsFieldProps {
  form: ServiceForm;
  rig: Rig;
  suggestedTaskIds?: readonly string[];
}

function toTaskOption(task: Task): Option<string> {
  return { value: task.id, label: task.title };
}

export function TaskChipsField({
  form,
  rig,
  suggestedTaskIds = [],
}: TaskChipsFieldProps): ReactNode {
  const { tasks } = useGarage('tasks');
  const taskStatuses = useTaskStatuses(rig);
  const { field } = useController({
    control: form.control,
    name: 'taskIds',
    rules: { deps: ['odometer', 'genHours', 'description', 'nextDueDates'] },
  });
  const { isSheetOpen, openSheet, closeSheet } = useSheetState();
  // State, so that a chip keeps its position when it is toggled.
  const [initialTaskIds] = useState(() => [
    ...field.value,
    ...suggestedTaskIds,
    ...suggestTasks(taskStatuses).map((task) => task.id),
  ]);

  const activeTasks = taskStatuses.map(({ task }) => task);
  const visibleTasks = listLinkedTasks(tasks, {
    rigId: rig.id,
    taskIds: [...initialTaskIds, ...field.value],
  });
  const hasHiddenTasks = activeTasks.some((task) => !visibleTasks.includes(task));
  if (visibleTasks.length === 0 && !hasHiddenTasks) return null;

  function setTaskIds(taskIds: string[]): void {
    const previousSystem = suggestSystem(findById(tasks, field.value[0]));
    const system = suggestSystem(findById(tasks, taskIds[0]));
    // The system follows the first task until the owner selects a different one.
    if (form.getValues('system') === previousSystem) form.setValue('system', system);
    field.onChange(taskIds);
  }

  const selectionProps = { value: field.value, onChange: setTaskIds };
  return (
    <>
      <CheckboxChips
        label="Tasks done"
        options={visibleTasks.map(toTaskOption)}
        {...selectionProps}
      >
        {hasHiddenTasks && (
          <Chip label={visibleTasks.length > 0 ? 'More…' : 'Choose tasks…'} onPress={openSheet} />
        )}
      </CheckboxChips>
      {isSheetOpen && (
        <ModalSheet title="Tasks done" onClose={closeSheet}>
          {[...groupRecords(activeTasks, (task) => task.system)].map(([system, systemTasks]) => (
            <CheckboxChips
              key={system}
              label={RIG_SYSTEM_LABELS[system]}
              options={systemTasks.map(toTaskOption)}
              {...selectionProps}
            />
          ))}
          <Button label="Done" onPress={closeSheet} />
        </ModalSheet>
      )}
    </>
  );
}
