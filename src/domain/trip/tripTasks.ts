import type { Rig } from '@/domain/rig/rig';
import type { CadenceStatus, MeterDueStatus } from '@/domain/task/cadenceStatus';
import type { TaskStatus } from '@/domain/task/taskStatus';
import { convertDistance, type DistanceUnit } from '@/domain/units';
import type { Trip } from './trip';

/** How far a trip advances each meter and the calendar. A `null` field is unknown. */
interface TripUsage extends Pick<Trip, 'distance' | 'genHours'> {
  distanceUnit: DistanceUnit;
  dayCount: number | null;
}

export interface TripTaskItem {
  kind: 'task';
  outcome: 'overdue' | 'due' | 'undetermined';
  taskStatus: TaskStatus;
  /** The cadences that are due by the return or, if `outcome` is `undetermined`, lack an input. */
  cadences: CadenceStatus[];
}

function getMeterUsage({ meterKind }: MeterDueStatus, rig: Rig, usage: TripUsage): number | null {
  if (meterKind === 'genHours') return usage.genHours;
  if (usage.distance === null) return null;
  return convertDistance(usage.distance, usage.distanceUnit, rig.odoUnit);
}

/**
 * Returns the fraction of the trip after which `cadence` is due, which is above 1 if that is after
 * the return. Returns `null` if the due value or the usage is unknown.
 */
function getDueFraction(cadence: CadenceStatus, rig: Rig, usage: TripUsage): number | null {
  if (cadence.kind === 'unknown') return null;
  const isDate = cadence.kind === 'date';
  const remainingAmount = isDate ? cadence.remainingDays : cadence.remainingValue;
  if (remainingAmount <= 0) return 0;
  const tripAmount = isDate ? usage.dayCount : getMeterUsage(cadence, rig, usage);
  return tripAmount === null ? null : remainingAmount / tripAmount;
}

/** Returns the tasks that are overdue, due on the trip in order of occurrence, or undetermined. */
export function classifyTripTasks(
  taskStatuses: readonly TaskStatus[],
  usage: TripUsage,
): Record<TripTaskItem['outcome'], TripTaskItem[]> {
  const overdue: TripTaskItem[] = [];
  const due: (TripTaskItem & { firstFraction: number })[] = [];
  const undetermined: TripTaskItem[] = [];

  for (const taskStatus of taskStatuses) {
    const { cadences, rig, status } = taskStatus;
    const fractions = cadences.map((cadence) => getDueFraction(cadence, rig, usage));
    const dueCadences = cadences.filter((_, index) => (fractions[index] ?? Infinity) <= 1);

    if (status === 'overdue') {
      overdue.push({ kind: 'task', outcome: 'overdue', taskStatus, cadences: dueCadences });
    } else if (dueCadences.length > 0) {
      const firstFraction = Math.min(...fractions.filter((fraction) => fraction !== null));
      due.push({ kind: 'task', outcome: 'due', taskStatus, cadences: dueCadences, firstFraction });
    } else {
      const unknownCadences = cadences.filter(
        (cadence, index) => cadence.status === 'not_started' || fractions[index] === null,
      );
      if (unknownCadences.length === 0 && status !== 'not_started') continue;
      undetermined.push({
        kind: 'task',
        outcome: 'undetermined',
        taskStatus,
        cadences: unknownCadences,
      });
    }
  }
  due.sort((left, right) => left.firstFraction - right.firstFraction);
  return { overdue, due, undetermined };
}
