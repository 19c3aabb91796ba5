import type { ReactNode } from 'react';

import { RequiredRig } from '@/components/common/RequiredRecord';
import { RigCopyScreen } from '@/components/rigCopy/RigCopyScreen';

export default function RigCopyRoute(): ReactNode {
  return <RequiredRig>{(rig) => <RigCopyScreen targetRig={rig} />}</RequiredRig>;
}
