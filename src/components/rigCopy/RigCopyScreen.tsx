import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen, ScreenScrollView } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { Rig } from '@/domain/rig/rig';
import { useGarage } from '@/hooks/useGarage';
import { RigCopyForm } from './RigCopyForm';

interface RigCopyScreenProps {
  targetRig: Rig;
}

export function RigCopyScreen({ targetRig }: RigCopyScreenProps): ReactNode {
  const sourceRigs = useGarage('rigs').rigs.filter((rig) => rig.id !== targetRig.id);
  const [firstSourceRig] = sourceRigs;

  return (
    <Screen>
      <ScreenHeader title={`Copy to ${targetRig.name}`} exitButton="close" />
      {firstSourceRig ? (
        <RigCopyForm
          sourceRigs={sourceRigs}
          initialSourceRig={firstSourceRig}
          targetRig={targetRig}
        />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon="content-copy"
            title="No other rig"
            message="Add a second rig in the Garage to copy tasks and checklists between them."
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
