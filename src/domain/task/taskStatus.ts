import type { Garage } from '@/domain/garage';
import { getRigMeters } from '@/domain/meter/rigMeters';
import type { Rig } from '@/domain/rig/rig';
import type { CalendarDate } from '@/utils/calendarDate';
import {
  type CadenceStatus,
  getDateStatus,
  getMeterStatus,
  getSeasonStatus,
  type MeterDueStatus,
  type Status,
  type StatusContext,
} from './cadenceStatus';
import { hasDateCadence, hasMeterCadence, hasSeasonCadence, type Task } from './task';

export interface TaskStatus {
  task: Task;
  rig: Rig;
  status: Status;
  /** Most urgent first: the cadence at index 0 decides `status`. */
  cadences: CadenceStatus[];
}

const STATUS_RANKS: Record<Status, number> = { overdue: 0, due_soon: 1, not_started: 2, ok: 3 };
const DAYS_PER_YEAR = 365;

/** Orders days against distances by treating one meter interval as one year. */
function getRemainingFraction(cadence: CadenceStatus | undefined): number {
  if (cadence?.kind === 'date') return cadence.remainingDays / DAYS_PER_YEAR;
  if (cadence?.kind === 'reading') return cadence.remainingValue / cadence.interval;
  return Number.MAX_SAFE_INTEGER;
}

/** A task with no cadence, such as a restored one-off, counts as not started. */
function getDecidedStatus(decidingCadence: CadenceStatus | undefined): Status {
  return decidingCadence?.status ?? 'not_started';
}

function compareUrgency(left: CadenceStatus | undefined, right: CadenceStatus | undefined): number {
  return (
    STATUS_RANKS[getDecidedStatus(left)] - STATUS_RANKS[getDecidedStatus(right)] ||
    getRemainingFraction(left) - getRemainingFraction(right)
  );
}

/** Returns the status of each cadence of `task`, and the worst of them. */
export function getTaskStatus(task: Task, context: StatusContext): TaskStatus {
  const cadences: CadenceStatus[] = [];
  if (hasMeterCadence(task)) cadences.push(getMeterStatus(task, context));
  if (hasDateCadence(task)) cadences.push(getDateStatus(task, context));
  if (hasSeasonCadence(task)) cadences.push(getSeasonStatus(task, context));
  cadences.sort(compareUrgency);
  return { task, rig: context.rig, status: getDecidedStatus(cadences[0]), cadences };
}

export function createStatusContext(
  garage: Pick<Garage, 'meterReadings' | 'settings'>,
  rig: Rig,
  today: CalendarDate,
): StatusContext {
  const meters = getRigMeters(garage.meterReadings, rig);
  return { rig, meters, seasonStartMonths: garage.settings.seasonStartMonths, today };
}

/** Returns the status of every unarchived task of `garage.rigs`, most urgent first. */
export function listTaskStatuses(
  garage: Pick<Garage, 'rigs' | 'tasks' | 'meterReadings' | 'settings'>,
  today: CalendarDate,
): TaskStatus[] {
  return garage.rigs
    .flatMap((rig) => {
      const context = createStatusContext(garage, rig, today);
      return garage.tasks
        .filter((task) => task.rigId === rig.id && !task.archived)
        .map((task) => getTaskStatus(task, context));
    })
    .sort((left, right) => compareUrgency(left.cadences[0], right.cadences[0]));
}

export function isDue(status: Status): status is 'overdue' | 'due_soon' {
  return status === 'overdue' || status === 'due_soon';
}

export function findMeterCadence(cadences: readonly CadenceStatus[]): MeterDueStatus | undefined {
  return cadences.find((cadence) => cadence.kind === 'reading');
}

export function findFirstDueDate(cadences: readonly CadenceStatus[]): CalendarDate | undefined {
  return cadences.flatMap((cadence) => (cadence.kind === 'date' ? cadence.dueDate : [])).sort()[0];
}
