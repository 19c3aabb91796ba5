import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RequiredRecord } from '@/components/common/RequiredRecord';
import { TaskFormScreen } from '@/components/task/TaskFormScreen';

export default function EditTaskRoute(): ReactNode {
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  return (
    <RequiredRecord collection="tasks" id={taskId}>
      {(task, rig) => <TaskFormScreen title="Edit task" task={task} rig={rig} />}
    </RequiredRecord>
  );
}
