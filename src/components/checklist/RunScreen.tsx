import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ChecklistRun } from '@/domain/checklist/checklist';
import { isFinished } from '@/domain/checklist/checklistRuns';
import type { Rig } from '@/domain/rig/rig';
import { FinishedRunContent } from './FinishedRunContent';
import { UnfinishedRunContent } from './UnfinishedRunContent';

interface RunScreenProps {
  run: ChecklistRun;
  rig: Rig;
}

export function RunScreen({ run, rig }: RunScreenProps): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={run.name} />
      {isFinished(run) ? (
        <FinishedRunContent run={run} />
      ) : (
        <UnfinishedRunContent run={run} rig={rig} />
      )}
    </Screen>
  );
}
