import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RequiredRig } from '@/components/common/RequiredRecord';
import { LogPressureScreen } from '@/components/tire/LogPressureScreen';

export default function LogPressureRoute(): ReactNode {
  const { tireId } = useLocalSearchParams<{ tireId?: string }>();
  return (
    <RequiredRig>{(rig) => <LogPressureScreen rig={rig} focusedTireId={tireId} />}</RequiredRig>
  );
}
