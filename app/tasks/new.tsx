import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RequiredRig } from '@/components/common/RequiredRecord';
import { NewTaskScreen } from '@/components/task/NewTaskScreen';

export default function NewTaskRoute(): ReactNode {
  const { presetId } = useLocalSearchParams<{ presetId?: string }>();
  return <RequiredRig>{(rig) => <NewTaskScreen rig={rig} presetId={presetId} />}</RequiredRig>;
}
