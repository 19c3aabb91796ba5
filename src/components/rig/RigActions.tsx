import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import type { Rig } from '@/domain/rig/rig';
import { deleteRig } from '@/domain/rig/rigChanges';
import { describeRigDeletion } from '@/domain/rig/rigDeletionText';
import { useCommitWithToast } from '@/hooks/useCommitWithToast';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useServices } from '@/hooks/useServices';

interface RigActionsProps {
  rig: Rig;
}

export function RigActions({ rig }: RigActionsProps): ReactNode {
  const { garageStore } = useServices();
  const requestConfirmation = useConfirmation();
  const commitWithToast = useCommitWithToast();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${rig.name}?`,
      message: describeRigDeletion(garageStore.getGarage(), rig.id),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isDeleted = await commitWithToast((garage) => deleteRig(garage, rig.id), 'Rig deleted');
    if (isDeleted) router.dismissTo('/');
  }

  return (
    <>
      <Section title="Records">
        <Card>
          <ListRow
            icon="history"
            title="Past readings"
            subtitle="Correct or delete a meter reading"
            hasChevron
            onPress={() => router.navigate(`/rigs/${rig.id}/readings`)}
          />
          <ListRow
            icon="key-chain-variant"
            title="Hand over to a buyer"
            subtitle="Share this rig’s records as a file"
            hasChevron
            onPress={() => router.navigate(`/rigs/${rig.id}/hand-over`)}
          />
        </Card>
      </Section>
      <Button
        label="Delete rig"
        icon="trash-can-outline"
        variant="danger"
        onPress={() => void confirmDeletion()}
      />
    </>
  );
}
