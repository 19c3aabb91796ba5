import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ImportScreen } from '@/components/csv/ImportScreen';

export default function ImportRoute(): ReactNode {
  const { rigId } = useLocalSearchParams<{ rigId?: string }>();
  return <ImportScreen rigId={rigId} />;
}
