import { useMemo } from 'react';

import type { Rig } from '@/domain/rig/rig';
import { listTaskStatuses, type TaskStatus } from '@/domain/task/taskStatus';
import { useGarage } from './useGarage';
import { useToday } from './useToday';

/** Returns the statuses of the tasks of `rig`, or of every rig, most urgent first. */
export function useTaskStatuses(rig?: Rig): TaskStatus[] {
  const garage = useGarage('rigs', 'tasks', 'meterReadings', 'settings');
  const today = useToday();
  return useMemo(
    () => listTaskStatuses(rig ? { ...garage, rigs: [rig] } : garage, today),
    [garage, rig, today],
  );
}
