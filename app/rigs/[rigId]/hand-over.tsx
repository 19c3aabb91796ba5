import type { ReactNode } from 'react';

import { HandOverScreen } from '@/components/backup/HandOverScreen';
import { RequiredRig } from '@/components/common/RequiredRecord';

export default function HandOverRoute(): ReactNode {
  return <RequiredRig>{(rig) => <HandOverScreen rig={rig} />}</RequiredRig>;
}
