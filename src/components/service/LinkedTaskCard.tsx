import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { RIG_SYSTEM_ICONS } from '@/constants/icons';
import type { Task } from '@/domain/task/task';
import { useFormatter } from '@/hooks/useServices';
import { joinParts } from '@/utils/text';

interface LinkedTaskCardProps {
  tasks: readonly Task[];
}

export function LinkedTaskCard({ tasks }: LinkedTaskCardProps): ReactNode {
  const formatter = useFormatter();
  return (
    <Card>
      {tasks.map((task) => (
        <ListRow
          key={task.id}
          icon={RIG_SYSTEM_ICONS[task.system]}
          title={task.title}
          subtitle={joinParts([
            task.lastDoneDate && `Last done ${formatter.formatDate(task.lastDoneDate)}`,
            task.archived && 'Archived',
          ])}
          hasChevron
          onPress={() => router.navigate(`/tasks/${task.id}`)}
        />
      ))}
    </Card>
  );
}
