import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import type { Rig } from '@/domain/rig/rig';
import { hasSeasonCadence, type Task } from '@/domain/task/task';
import { useTaskActions } from './useTaskActions';

interface TaskActionButtonsProps {
  task: Task;
  rig: Rig;
  serviceCount: number;
}

export function TaskActionButtons({ task, rig, serviceCount }: TaskActionButtonsProps): ReactNode {
  const { setArchived, confirmSkip, confirmDeletion } = useTaskActions(task, rig);

  return (
    <>
      {hasSeasonCadence(task) && !task.archived && (
        <Button
          label="Skip this season"
          icon="debug-step-over"
          variant="outline"
          isSmall
          onPress={() => void confirmSkip()}
        />
      )}
      <Columns>
        <Button
          label={task.archived ? 'Restore' : 'Archive'}
          icon={task.archived ? 'archive-arrow-up-outline' : 'archive-outline'}
          variant="outline"
          isSmall
          onPress={() => setArchived(!task.archived)}
        />
        <Button
          label="Delete"
          icon="trash-can-outline"
          variant="danger"
          isSmall
          onPress={() => void confirmDeletion(serviceCount)}
        />
      </Columns>
    </>
  );
}
