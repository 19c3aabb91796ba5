import type { Garage } from '@/domain/garage';
import type { CadenceStatus } from '@/domain/task/cadenceStatus';
import { listTaskStatuses } from '@/domain/task/taskStatus';
import type { CalendarDate } from '@/utils/calendarDate';
import { TODAY } from './builders';

/** Returns the cadence that decides the status of the most urgent task of `garage`. */
export function getDecidingCadence(
  garage: Garage,
  today: CalendarDate = TODAY,
): CadenceStatus | undefined {
  return listTaskStatuses(garage, today)[0]?.cadences[0];
}
