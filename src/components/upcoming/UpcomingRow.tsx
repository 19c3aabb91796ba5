import type { ReactNode } from 'react';

import { TaskRow } from '@/components/task/TaskRow';
import type { Status } from '@/domain/task/cadenceStatus';
import { describeUpcomingTask } from '@/domain/task/upcomingGroups';
import type { TripTaskItem } from '@/domain/trip/tripTasks';
import { describeTripTask } from '@/domain/trip/tripText';
import { useTextContext } from '@/hooks/useGarage';
import { useToday } from '@/hooks/useToday';
import { TripRigRow } from './TripRigRow';
import { TripTireRow } from './TripTireRow';
import type { UpcomingItem } from './useUpcomingSections';

const OUTCOME_STATUSES: Record<TripTaskItem['outcome'], Status> = {
  overdue: 'overdue',
  due: 'due_soon',
  undetermined: 'not_started',
};

interface UpcomingRowProps {
  item: UpcomingItem;
}

export function UpcomingRow({ item }: UpcomingRowProps): ReactNode {
  const textContext = useTextContext();
  const today = useToday();

  if (!('kind' in item)) {
    const statusText = describeUpcomingTask(item, textContext);
    return <TaskRow taskStatus={item} subtitle={item.rig.name} statusText={statusText} />;
  }
  if (item.kind === 'tire') return <TripTireRow item={item} />;
  if (item.kind === 'rig') return <TripRigRow rig={item.rig} collection={item.collection} />;
  return (
    <TaskRow
      taskStatus={item.taskStatus}
      subtitle={item.taskStatus.rig.name}
      statusText={describeTripTask(item, today, textContext)}
      status={OUTCOME_STATUSES[item.outcome]}
    />
  );
}
