import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { RIG_SYSTEM_ICONS } from '@/constants/icons';
import type { Rig } from '@/domain/rig/rig';
import type { Task } from '@/domain/task/task';
import { openTaskDetail } from './taskNavigation';
import { useTaskActions } from './useTaskActions';

interface ArchivedTaskRowProps {
  task: Task;
  rig: Rig;
  subtitle: string;
}

export function ArchivedTaskRow({ task, rig, subtitle }: ArchivedTaskRowProps): ReactNode {
  const { setArchived } = useTaskActions(task, rig);

  return (
    <ListRow
      icon={RIG_SYSTEM_ICONS[task.system]}
      title={task.title}
      subtitle={subtitle}
      onPress={() => openTaskDetail(task.id)}
      action={
        <Button
          label="Restore"
          accessibilityLabel={`Restore ${task.title}`}
          variant="outline"
          isSmall
          onPress={() => setArchived(false)}
        />
      }
    />
  );
}
