import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RequiredRecord } from '@/components/common/RequiredRecord';
import { ReplaceTireScreen } from '@/components/tire/ReplaceTireScreen';

export default function ReplaceTireRoute(): ReactNode {
  const { tireId } = useLocalSearchParams<{ tireId: string }>();
  return (
    <RequiredRecord collection="tires" id={tireId}>
      {(tire, rig) => <ReplaceTireScreen oldTire={tire} rig={rig} />}
    </RequiredRecord>
  );
}
