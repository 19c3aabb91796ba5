import type { ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { Rig } from '@/domain/rig/rig';
import { listLinkedTasks } from '@/domain/service/serviceRecords';
import { closeScreen } from '@/hooks/navigation';
import { useGarage } from '@/hooks/useGarage';
import { LinkedTaskCard } from './LinkedTaskCard';

interface TaskReviewScreenProps {
  rig: Rig;
  taskIds: string[];
}

/** Lists the tasks whose baseline came from a service that was deleted or unlinked. */
export function TaskReviewScreen({ rig, taskIds }: TaskReviewScreenProps): ReactNode {
  const tasks = listLinkedTasks(useGarage('tasks').tasks, { rigId: rig.id, taskIds });
  return (
    <Screen>
      <ScreenHeader title={tasks.length === 1 ? 'Check this task' : 'Check these tasks'} />
      <ScreenScrollView>
        <Banner
          icon="information-outline"
          message="A task keeps its last-done date and reading when its service is removed. If the work wasn’t done, open the task and correct them."
        />
        {tasks.length > 0 && <LinkedTaskCard tasks={tasks} />}
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Done" onPress={closeScreen} />
      </ScreenFooter>
    </Screen>
  );
}
