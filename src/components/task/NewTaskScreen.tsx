import { type ReactNode, useState } from 'react';

import type { Rig } from '@/domain/rig/rig';
import { createBlankTask } from '@/domain/task/taskChanges';
import { TASK_PRESETS } from '@/domain/task/taskPresets';
import { useAdapters } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { findById } from '@/utils/records';
import { TaskFormScreen } from './TaskFormScreen';

interface NewTaskScreenProps {
  rig: Rig;
  presetId?: string;
}

export function NewTaskScreen({ rig, presetId }: NewTaskScreenProps): ReactNode {
  const { createId } = useAdapters();
  const today = useToday();
  const [task] = useState(() => ({
    ...createBlankTask(createId(), rig.id, today),
    ...findById(TASK_PRESETS, presetId)?.fields,
  }));
  return <TaskFormScreen title="New task" task={task} rig={rig} />;
}
