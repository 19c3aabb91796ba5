import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { RIG_SYSTEM_ICONS, STATUS_APPEARANCES } from '@/constants/icons';
import type { TaskStatus } from '@/domain/task/taskStatus';
import { describeTaskStatus } from '@/domain/task/taskText';
import { openServiceForm } from '@/hooks/navigation';
import { useTextContext } from '@/hooks/useGarage';

interface TaskRowProps {
  taskStatus: TaskStatus;
  subtitle: string;
}

export function TaskRow({ taskStatus, subtitle }: TaskRowProps): ReactNode {
  const { task, status } = taskStatus;
  const textContext = useTextContext();

  return (
    <ListRow
      icon={RIG_SYSTEM_ICONS[task.system]}
      title={task.title}
      status={{
        text: describeTaskStatus(taskStatus, textContext),
        color: STATUS_APPEARANCES[status].color,
      }}
      subtitle={subtitle}
      onPress={() => router.navigate(`/tasks/${task.id}`)}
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
