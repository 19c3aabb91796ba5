import type { ReactNode } from 'react';

import { RequiredRig } from '@/components/common/RequiredRecord';
import { UpdateMetersSheet } from '@/components/meter/UpdateMetersSheet';

export default function UpdateMetersRoute(): ReactNode {
  return <RequiredRig>{(rig) => <UpdateMetersSheet rig={rig} />}</RequiredRig>;
}
