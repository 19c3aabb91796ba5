import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ScreenFooter } from '@/components/common/Screen';
import { KeyboardLayout } from '@/components/form/KeyboardLayout';
import type { ChecklistRun } from '@/domain/checklist/checklist';
import type { Rig } from '@/domain/rig/rig';
import { RunItemRow } from './RunItemRow';
import { RunProgressCard } from './RunProgressCard';
import { useRunActions } from './useRunActions';

interface UnfinishedRunContentProps {
  run: ChecklistRun;
  rig: Rig;
}

export function UnfinishedRunContent({ run, rig }: UnfinishedRunContentProps): ReactNode {
  const { requestFinish, requestDiscard } = useRunActions(run, rig);

  return (
    <KeyboardLayout
      footer={
        <ScreenFooter>
          <Button label="Finish" onPress={requestFinish} />
        </ScreenFooter>
      }
    >
      <RunProgressCard run={run} />
      <Card>
        {run.items.map((item, index) => (
          <RunItemRow key={index} runId={run.id} itemIndex={index} item={item} />
        ))}
      </Card>
      <Button label="Discard run" variant="danger" isSmall onPress={requestDiscard} />
    </KeyboardLayout>
  );
}
