import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RequiredRecord } from '@/components/common/RequiredRecord';
import { EditReadingScreen } from '@/components/meter/EditReadingScreen';

export default function EditReadingRoute(): ReactNode {
  const { readingId } = useLocalSearchParams<{ readingId: string }>();
  return (
    <RequiredRecord collection="meterReadings" id={readingId}>
      {(reading, rig) => <EditReadingScreen reading={reading} rig={rig} />}
    </RequiredRecord>
  );
}
