import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { CADENCE_ICONS, STATUS_APPEARANCES } from '@/constants/icons';
import type { CadenceStatus } from '@/domain/task/cadenceStatus';
import { describeIntervals } from '@/domain/task/intervalText';
import { describeNextReminder } from '@/domain/task/nextReminderText';
import type { TaskStatus } from '@/domain/task/taskStatus';
import { describeCadenceStatus } from '@/domain/task/taskText';
import { useTextContext } from '@/hooks/useGarage';
import { useAdapters } from '@/hooks/useServices';

interface CadenceStatusRowProps {
  cadence: CadenceStatus;
  taskStatus: TaskStatus;
}

export function CadenceStatusRow({ cadence, taskStatus }: CadenceStatusRowProps): ReactNode {
  const { task, rig } = taskStatus;
  const { clock } = useAdapters();
  const textContext = useTextContext();
  const reminderText = describeNextReminder(cadence, taskStatus, clock.getNow(), textContext);

  return (
    <ListRow
      icon={CADENCE_ICONS[cadence.cadence]}
      title={describeIntervals(task, rig, textContext.formatter, [cadence.cadence])}
      status={{
        text: describeCadenceStatus(cadence, rig, textContext),
        color: STATUS_APPEARANCES[cadence.status].color,
      }}
      subtitle={reminderText ?? undefined}
    />
  );
}
