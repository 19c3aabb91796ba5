import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ExportScreen } from '@/components/csv/ExportScreen';

export default function ExportRoute(): ReactNode {
  const { rigId } = useLocalSearchParams<{ rigId?: string }>();
  return <ExportScreen rigId={rigId} />;
}
