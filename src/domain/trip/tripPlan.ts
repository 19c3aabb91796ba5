import type { Garage } from '@/domain/garage';
import type { Rig } from '@/domain/rig/rig';
import { listTaskStatuses } from '@/domain/task/taskStatus';
import {
  getTireAgeYears,
  hasReachedAgeLimit,
  listTireStatuses,
  type TireStatus,
} from '@/domain/tire/tireStatus';
import { type CalendarDate, countDaysBetween } from '@/utils/calendarDate';
import { getById } from '@/utils/records';
import type { Trip } from './trip';
import { classifyTripTasks, type TripTaskItem } from './tripTasks';

export interface TripTireItem {
  kind: 'tire';
  outcome: 'warning' | 'undetermined';
  tireStatus: TireStatus;
  rig: Rig;
  isPastAgeLimitOnReturn: boolean;
}

/** A rig that has no active record in `collection`, so the plan cannot cover it. */
export interface TripRigItem {
  kind: 'rig';
  rig: Rig;
  collection: 'tasks' | 'tires';
}

export type TripItem = TripTaskItem | TripTireItem | TripRigItem;

interface TripPlan {
  overdueTasks: TripTaskItem[];
  dueTasks: TripTaskItem[];
  tireWarnings: TripTireItem[];
  undeterminedItems: TripItem[];
}

type TripGarage = Pick<
  Garage,
  'rigs' | 'tasks' | 'meterReadings' | 'settings' | 'tires' | 'pressureReadings'
>;

function hasTireWarning({
  tireStatus,
  isPastAgeLimitOnReturn,
}: Omit<TripTireItem, 'outcome'>): boolean {
  const { pressureLevel } = tireStatus;
  return isPastAgeLimitOnReturn || pressureLevel === 'warning' || pressureLevel === 'critical';
}

function classifyTripTires(
  garage: TripGarage,
  today: CalendarDate,
  returnDate: CalendarDate,
): Record<TripTireItem['outcome'], TripTireItem[]> {
  const items = listTireStatuses(garage, today).map((tireStatus) => {
    const { tire } = tireStatus;
    const rig = getById(garage.rigs, tire.rigId);
    const isPastAgeLimitOnReturn = hasReachedAgeLimit(tire, getTireAgeYears(tire, returnDate));
    return { kind: 'tire' as const, tireStatus, rig, isPastAgeLimitOnReturn };
  });
  return {
    warning: items.filter(hasTireWarning).map((item) => ({ ...item, outcome: 'warning' })),
    undetermined: items
      .filter(({ tireStatus }) => tireStatus.pressureLevel === 'unknown')
      .map((item) => ({ ...item, outcome: 'undetermined' })),
  };
}

function listEmptyRigs(garage: TripGarage, collection: TripRigItem['collection']): TripRigItem[] {
  return garage.rigs
    .filter((rig) => !garage[collection].some((record) => record.rigId === rig.id))
    .map((rig) => ({ kind: 'rig', rig, collection }));
}

function selectActiveRecords(garage: TripGarage, rigIds: readonly string[]): TripGarage {
  return {
    ...garage,
    rigs: garage.rigs.filter((rig) => rigIds.includes(rig.id)),
    tasks: garage.tasks.filter((task) => !task.archived),
    tires: garage.tires.filter((tire) => !tire.removed && rigIds.includes(tire.rigId)),
  };
}

/** Lists what needs attention before or during `trip`, and what the records cannot determine. */
export function planTrip(garage: TripGarage, trip: Trip, today: CalendarDate): TripPlan {
  const { rigIds, returnDate, distance, genHours } = trip;
  const tripGarage = selectActiveRecords(garage, rigIds);
  const tires = classifyTripTires(tripGarage, today, returnDate ?? today);
  const tasks = classifyTripTasks(listTaskStatuses(tripGarage, today), {
    distance,
    distanceUnit: garage.settings.distanceUnit,
    genHours,
    dayCount: returnDate === null ? null : countDaysBetween(today, returnDate),
  });

  return {
    overdueTasks: tasks.overdue,
    dueTasks: tasks.due,
    tireWarnings: tires.warning,
    undeterminedItems: [
      ...tasks.undetermined,
      ...listEmptyRigs(tripGarage, 'tasks'),
      ...tires.undetermined,
      ...listEmptyRigs(tripGarage, 'tires'),
    ],
  };
}
