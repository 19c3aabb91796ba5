import type { ReactNode } from 'react';

import { RequiredRig } from '@/components/common/RequiredRecord';
import { RigFormScreen } from '@/components/rig/RigFormScreen';

export default function EditRigRoute(): ReactNode {
  return <RequiredRig>{(rig) => <RigFormScreen rig={rig} />}</RequiredRig>;
}
