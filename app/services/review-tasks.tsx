import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RequiredRig } from '@/components/common/RequiredRecord';
import { taskReviewParamsSchema } from '@/components/service/routeParams';
import { TaskReviewScreen } from '@/components/service/TaskReviewScreen';

export default function TaskReviewRoute(): ReactNode {
  const { taskIds } = taskReviewParamsSchema.parse(useLocalSearchParams());
  return <RequiredRig>{(rig) => <TaskReviewScreen rig={rig} taskIds={taskIds} />}</RequiredRig>;
}
