import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { ScreenFooter } from '@/components/common/Screen';
import { LogServiceButton } from '@/components/service/LogServiceButton';
import { useTabRig } from '@/hooks/useTabRig';
import { TaskList } from './TaskList';
import { openNewTaskForm } from './taskNavigation';

export function TasksTab(): ReactNode {
  const rig = useTabRig();

  return (
    <>
      <TaskList rig={rig} />
      <ScreenFooter>
        <Columns>
          <Button
            label="Add task"
            icon="plus"
            variant="secondary"
            onPress={() => openNewTaskForm(rig.id)}
          />
          <LogServiceButton rigId={rig.id} />
        </Columns>
      </ScreenFooter>
    </>
  );
}
