import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RequiredRecord } from '@/components/common/RequiredRecord';
import { TaskDetailScreen } from '@/components/task/TaskDetailScreen';

export default function TaskDetailRoute(): ReactNode {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  return (
    <RequiredRecord collection="tasks" id={taskId}>
      {(task, rig) => <TaskDetailScreen task={task} rig={rig} />}
    </RequiredRecord>
  );
}
