import type { ReactNode } from 'react';

import { RequiredRig } from '@/components/common/RequiredRecord';
import { RigDetailScreen } from '@/components/rigDetail/RigDetailScreen';

export default function RigDetailRoute(): ReactNode {
  return <RequiredRig>{(rig) => <RigDetailScreen rig={rig} />}</RequiredRig>;
}
