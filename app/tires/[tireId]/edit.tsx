import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RequiredRecord } from '@/components/common/RequiredRecord';
import { EditTireScreen } from '@/components/tire/EditTireScreen';

export default function EditTireRoute(): ReactNode {
  const { tireId } = useLocalSearchParams<{ tireId: string }>();
  return (
    <RequiredRecord collection="tires" id={tireId}>
      {(tire, rig) => <EditTireScreen tire={tire} rig={rig} />}
    </RequiredRecord>
  );
}
