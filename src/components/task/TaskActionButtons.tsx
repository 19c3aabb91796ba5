import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { DeleteButton } from '@/components/common/DeleteButton';
import type { Rig } from '@/domain/rig/rig';
import { hasSeasonCadence, type Task } from '@/domain/task/task';
import { deleteTask } from '@/domain/task/taskChanges';
import { describeTaskDeletion } from '@/domain/task/taskDetailText';
import { useTaskActions } from './useTaskActions';

interface TaskActionButtonsProps {
  task: Task;
  rig: Rig;
  serviceCount: number;
}

export function TaskActionButtons({ task, rig, serviceCount }: TaskActionButtonsProps): ReactNode {
  const { setArchived, confirmSkip } = useTaskActions(task, rig);

  return (
    <>
      {hasSeasonCadence(task) && !task.archived && (
        <Button
          label="Skip this season"
          icon="debug-step-over"
          variant="outline"
          onPress={() => void confirmSkip()}
        />
      )}
      <Columns>
        <Button
          label={task.archived ? 'Restore' : 'Archive'}
          icon={task.archived ? 'archive-arrow-up-outline' : 'archive-outline'}
          variant="outline"
          onPress={() => setArchived(!task.archived)}
        />
        <DeleteButton
          label="Delete"
          dialogTitle={`Delete “${task.title}”?`}
          getDialogMessage={() => describeTaskDeletion(serviceCount)}
          change={(garage) => deleteTask(garage, task.id)}
          successMessage="Task deleted"
        />
      </Columns>
    </>
  );
}
