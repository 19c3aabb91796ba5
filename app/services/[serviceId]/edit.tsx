import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RequiredRecord } from '@/components/common/RequiredRecord';
import { ServiceFormScreen } from '@/components/service/ServiceFormScreen';

export default function EditServiceRoute(): ReactNode {
  const { serviceId } = useLocalSearchParams<{ serviceId: string }>();
  return (
    <RequiredRecord collection="serviceEntries" id={serviceId}>
      {(entry, rig) => <ServiceFormScreen entry={entry} rig={rig} />}
    </RequiredRecord>
  );
}
