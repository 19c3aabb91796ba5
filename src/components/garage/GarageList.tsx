import { type ReactNode, useMemo } from 'react';

import { GroupedList } from '@/components/common/GroupedList';
import { TaskRow } from '@/components/task/TaskRow';
import type { Rig } from '@/domain/rig/rig';
import { selectDueNext } from '@/domain/task/statusSummary';
import type { TaskStatus } from '@/domain/task/taskStatus';
import { useTaskStatuses } from '@/hooks/useTaskStatuses';
import { RigCard } from './RigCard';

interface GarageListProps {
  rigs: Rig[];
}

function getTaskId({ task }: TaskStatus): string {
  return task.id;
}

function renderTaskRow(taskStatus: TaskStatus): ReactNode {
  return <TaskRow taskStatus={taskStatus} subtitle={taskStatus.rig.name} />;
}

export function GarageList({ rigs }: GarageListProps): ReactNode {
  const taskStatuses = useTaskStatuses();
  const sections = useMemo(
    () => [{ title: 'Due next', items: selectDueNext(taskStatuses) }],
    [taskStatuses],
  );

  return (
    <GroupedList
      sections={sections}
      getKey={getTaskId}
      renderRow={renderTaskRow}
      header={
        <>
          {rigs.map((rig) => (
            <RigCard
              key={rig.id}
              rig={rig}
              taskStatuses={taskStatuses.filter(({ task }) => task.rigId === rig.id)}
            />
          ))}
        </>
      }
    />
  );
}
