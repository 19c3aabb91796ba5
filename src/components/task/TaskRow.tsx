import { memo, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { openServiceForm } from '@/components/service/serviceNavigation';
import { RIG_SYSTEM_ICONS, STATUS_APPEARANCES } from '@/constants/icons';
import type { Status } from '@/domain/task/cadenceStatus';
import type { Task } from '@/domain/task/task';
import type { TaskStatus } from '@/domain/task/taskStatus';
import { describeTaskStatus } from '@/domain/task/taskText';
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

interface TaskRowContentProps extends Required<Omit<TaskRowProps, 'taskStatus'>> {
  task: Task;
}

/** Memoized by value, because each derivation of a list creates new `TaskStatus` objects. */
const TaskRowContent = memo(function TaskRowContent({
  task,
  subtitle,
  statusText,
  status,
}: TaskRowContentProps): ReactNode {
  return (
    <ListRow
      icon={RIG_SYSTEM_ICONS[task.system]}
      title={task.title}
      status={{ text: statusText, color: STATUS_APPEARANCES[status].color }}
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
});

export function TaskRow({ taskStatus, subtitle, statusText, status }: TaskRowProps): ReactNode {
  const textContext = useTextContext();
  return (
    <TaskRowContent
      task={taskStatus.task}
      subtitle={subtitle}
      statusText={statusText ?? describeTaskStatus(taskStatus, textContext)}
      status={status ?? taskStatus.status}
    />
  );
}
