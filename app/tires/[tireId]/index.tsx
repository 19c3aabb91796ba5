import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RequiredRecord } from '@/components/common/RequiredRecord';
import { TireDetailScreen } from '@/components/tire/TireDetailScreen';

export default function TireDetailRoute(): ReactNode {
  const { tireId } = useLocalSearchParams<{ tireId: string }>();
  return (
    <RequiredRecord collection="tires" id={tireId}>
      {(tire) => <TireDetailScreen tire={tire} />}
    </RequiredRecord>
  );
}
