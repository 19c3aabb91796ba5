import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { PressureReadingSheet } from '@/components/tire/PressureReadingSheet';
import { useRecord } from '@/hooks/useRecord';

export default function PressureReadingRoute(): ReactNode {
  const { readingId } = useLocalSearchParams<{ readingId: string }>();
  const reading = useRecord('pressureReadings', readingId);
  return reading ? <PressureReadingSheet key={reading.id} reading={reading} /> : <NotFoundScreen />;
}
