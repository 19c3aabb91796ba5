import type { ReactNode } from 'react';

import { RequiredRig } from '@/components/common/RequiredRecord';
import { ServiceBookScreen } from '@/components/serviceBook/ServiceBookScreen';

export default function ServiceBookRoute(): ReactNode {
  return <RequiredRig>{(rig) => <ServiceBookScreen rig={rig} />}</RequiredRig>;
}
