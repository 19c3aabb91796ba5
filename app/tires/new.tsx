import type { ReactNode } from 'react';

import { RequiredRig } from '@/components/common/RequiredRecord';
import { AddTireScreen } from '@/components/tire/AddTireScreen';

export default function AddTireRoute(): ReactNode {
  return <RequiredRig>{(rig) => <AddTireScreen rig={rig} />}</RequiredRig>;
}
