import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RequiredRecord } from '@/components/common/RequiredRecord';
import { ServiceDetailScreen } from '@/components/service/ServiceDetailScreen';

export default function ServiceDetailRoute(): ReactNode {
  const { serviceId } = useLocalSearchParams<{ serviceId: string }>();
  return (
    <RequiredRecord collection="serviceEntries" id={serviceId}>
      {(entry, rig) => <ServiceDetailScreen entry={entry} rig={rig} />}
    </RequiredRecord>
  );
}
