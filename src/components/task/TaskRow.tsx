import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { RIG_SYSTEM_ICONS, STATUS_APPEARANCES } from '@/constants/icons';
import type { Status } from '@/domain/task/cadenceStatus';
import type { TaskStatus } from '@/domain/task/taskStatus';
import { describeTaskStatus } from '@/domain/task/taskText';
import { openServiceForm } from '@/hooks/navigation';
import { useTextContext } from '@/hooks/useGarage';
import { openTaskDetail } from './taskNavigation';

interface TaskRowProps {
  taskStatus: TaskStatus;
  subtitle: string;
  /** Defaults to the description of the cadence that decides the task's status. */
  statusText?: string;
  /** Selects the color of `statusText`. Defaults to the task's status. */
  status?: Status;
}

export function TaskRow({
  taskStatus,
  subtitle,
  statusText,
  status = taskStatus.status,
}: TaskRowProps): ReactNode {
  const { task } = taskStatus;
  const textContext = useTextContext();

  return (
    <ListRow
      icon={RIG_SYSTEM_ICONS[task.system]}
      title={task.title}
      status={{
        text: statusText ?? describeTaskStatus(taskStatus, textContext),
        color: STATUS_APPEARANCES[status].color,
      }}
      subtitle={subtitle}
      onPress={() => openTaskDetail(task.id)}
      action={
        <Button
          label="Log"
          accessibilityLabel={`Log ${task.title}`}
          variant="outline"
          isSmall
          onPress={() => openServiceForm(task.rigId, [task.id])}
        />
      }
    />
  );
}
