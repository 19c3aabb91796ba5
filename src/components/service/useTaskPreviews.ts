import { useWatch } from 'react-hook-form';

import { previewLinkedTasks, type TaskPreview } from '@/domain/service/servicePreview';
import { useGarage } from '@/hooks/useGarage';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { ServiceForm } from './useServiceForm';

export function useTaskPreviews({ control }: ServiceForm): TaskPreview[] {
  const { adapters, formatter } = useServices();
  const garage = useGarage('rigs', 'tasks', 'serviceEntries', 'meterReadings', 'settings');
  const today = useToday();
  const [id, rigId, taskIds, date, odometer, genHours, nextDueDates] = useWatch({
    control,
    name: ['id', 'rigId', 'taskIds', 'date', 'odometer', 'genHours', 'nextDueDates'],
  });
  return previewLinkedTasks(
    { id, rigId, taskIds, date, odometer, genHours, nextDueDates },
    { garage, separators: adapters.locale, formatter, today },
  );
}
