import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LogTab } from '@/components/service/LogTab';
import { logParamsSchema } from '@/components/service/routeParams';

export default function LogRoute(): ReactNode {
  const { linkId, ...filter } = logParamsSchema.parse(useLocalSearchParams());
  return <LogTab key={linkId} initialFilter={filter} />;
}
