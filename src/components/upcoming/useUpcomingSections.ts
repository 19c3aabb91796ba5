import { useMemo } from 'react';

import type { ListSection } from '@/components/common/listSections';
import { listTaskStatuses, type TaskStatus } from '@/domain/task/taskStatus';
import { groupUpcomingTasks } from '@/domain/task/upcomingGroups';
import type { Trip } from '@/domain/trip/trip';
import { planTrip, type TripItem } from '@/domain/trip/tripPlan';
import { useGarage } from '@/hooks/useGarage';
import { useFormatter } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

export type UpcomingItem = TaskStatus | TripItem;

/** Returns the plan for `trip`, or the whole garage's schedule if `trip` is `null`. */
export function useUpcomingSections(trip: Trip | null): ListSection<UpcomingItem>[] {
  const garage = useGarage(
    'rigs',
    'tasks',
    'meterReadings',
    'settings',
    'tires',
    'pressureReadings',
  );
  const formatter = useFormatter();
  const today = useToday();

  return useMemo(() => {
    if (trip === null) return groupUpcomingTasks(listTaskStatuses(garage, today), formatter);
    const plan = planTrip(garage, trip, today);
    return [
      { title: 'Already overdue', items: plan.overdueTasks },
      { title: 'Comes due on this trip', items: plan.dueTasks },
      { title: 'Tires', items: plan.tireWarnings },
      { title: 'Can’t tell yet', items: plan.undeterminedItems },
    ];
  }, [garage, trip, today, formatter]);
}
