import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { DeleteButton } from '@/components/common/DeleteButton';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import type { Rig } from '@/domain/rig/rig';
import { deleteRig } from '@/domain/rig/rigChanges';
import { describeRigDeletion } from '@/domain/rig/rigDeletionText';
import { useFormatter } from '@/hooks/useServices';

interface RigActionsProps {
  rig: Rig;
}

export function RigActions({ rig }: RigActionsProps): ReactNode {
  const formatter = useFormatter();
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
      <DeleteButton
        label="Delete rig"
        dialogTitle={`Delete ${rig.name}?`}
        getDialogMessage={(garage) => describeRigDeletion(garage, rig.id, formatter)}
        change={(garage) => deleteRig(garage, rig.id)}
        successMessage="Rig deleted"
        onDeleted={() => router.dismissTo('/')}
      />
    </>
  );
}
