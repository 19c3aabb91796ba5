import type { ReactNode } from 'react';

import { RequiredRig } from '@/components/common/RequiredRecord';
import { ReadingsScreen } from '@/components/meter/ReadingsScreen';

export default function ReadingsRoute(): ReactNode {
  return <RequiredRig>{(rig) => <ReadingsScreen rig={rig} />}</RequiredRig>;
}
