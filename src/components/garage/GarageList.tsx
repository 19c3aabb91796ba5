import { type ReactNode, useMemo } from 'react';

import { BackupBanner } from '@/components/backup/BackupBanner';
import { GroupedList } from '@/components/common/GroupedList';
import { getTaskKey } from '@/components/common/listSections';
import { ReminderBanner } from '@/components/reminder/ReminderBanner';
import { TaskRow } from '@/components/task/TaskRow';
import type { Rig } from '@/domain/rig/rig';
import { selectDueNext } from '@/domain/task/statusSummary';
import type { TaskStatus } from '@/domain/task/taskStatus';
import { listTireStatuses } from '@/domain/tire/tireStatus';
import { useGarage } from '@/hooks/useGarage';
import { useTaskStatuses } from '@/hooks/useTaskStatuses';
import { useToday } from '@/hooks/useToday';
import { RigCard } from './RigCard';
import { listRigPills } from './rigPills';

interface GarageListProps {
  rigs: Rig[];
}

function renderTaskRow(taskStatus: TaskStatus): ReactNode {
  return <TaskRow taskStatus={taskStatus} subtitle={taskStatus.rig.name} />;
}

export function GarageList({ rigs }: GarageListProps): ReactNode {
  const taskStatuses = useTaskStatuses();
  const tireRecords = useGarage('tires', 'pressureReadings');
  const today = useToday();
  const tireStatuses = useMemo(() => listTireStatuses(tireRecords, today), [tireRecords, today]);
  const sections = useMemo(
    () => [{ title: 'Due next', items: selectDueNext(taskStatuses) }],
    [taskStatuses],
  );

  return (
    <GroupedList
      sections={sections}
      getKey={getTaskKey}
      renderRow={renderTaskRow}
      header={
        <>
          {taskStatuses.length > 0 && <ReminderBanner />}
          {rigs.map((rig) => (
            <RigCard
              key={rig.id}
              rig={rig}
              pills={listRigPills(rig.id, taskStatuses, tireStatuses)}
            />
          ))}
        </>
      }
      footer={<BackupBanner />}
    />
  );
}
