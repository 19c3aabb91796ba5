import { useMemo } from 'react';

import type { Rig } from '@/domain/rig/rig';
import type { StatusContext } from '@/domain/task/cadenceStatus';
import { createStatusContext } from '@/domain/task/taskStatus';
import { useGarage } from '@/hooks/useGarage';
import { useToday } from '@/hooks/useToday';

export function useStatusContext(rig: Rig): StatusContext {
  const garage = useGarage('meterReadings', 'settings');
  const today = useToday();
  return useMemo(() => createStatusContext(garage, rig, today), [garage, rig, today]);
}
