import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RequiredRig } from '@/components/common/RequiredRecord';
import { newServiceParamsSchema } from '@/components/service/routeParams';
import { ServiceFormScreen } from '@/components/service/ServiceFormScreen';

export default function NewServiceRoute(): ReactNode {
  const params = newServiceParamsSchema.parse(useLocalSearchParams());
  return <RequiredRig>{(rig) => <ServiceFormScreen rig={rig} params={params} />}</RequiredRig>;
}
