import type { Garage } from '@/domain/garage';
import type { Task } from '@/domain/task/task';
import { roundToTenths } from '@/utils/numbers';
import { mapRecords, updateRecord } from '@/utils/records';
import type { MeterKind, MeterReading } from './meterReading';
import { findAdjacentReadings } from './readingHistory';

const REPLACED_VALUE_KEYS = { odometer: 'replacedOdometer', genHours: 'replacedGenHours' } as const;

/** Returns the old meter's final value if `reading` is the first one of a replacement meter. */
export function getReplacedValue(reading: MeterReading, meterKind: MeterKind): number | null {
  return reading[REPLACED_VALUE_KEYS[meterKind]];
}

function setReplacedValue(
  garage: Garage,
  readingId: string,
  meterKind: MeterKind,
  replacedValue: number | null,
): Garage {
  const fields = { [REPLACED_VALUE_KEYS[meterKind]]: replacedValue };
  return { ...garage, meterReadings: updateRecord(garage.meterReadings, readingId, fields) };
}

function mapMeterTasks(
  garage: Garage,
  rigId: string,
  meterKind: MeterKind,
  transform: (task: Task) => Task,
): Garage {
  const tasks = mapRecords(garage.tasks, (task) =>
    task.rigId === rigId && task.meterKind === meterKind ? transform(task) : task,
  );
  return { ...garage, tasks };
}

/** Makes `reading` the first one of a new meter. Each task keeps its remaining distance or hours. */
export function recordReplacement(
  garage: Garage,
  reading: MeterReading,
  meterKind: MeterKind,
  replacedValue: number,
): Garage {
  const markedGarage = setReplacedValue(garage, reading.id, meterKind, replacedValue);
  return mapMeterTasks(markedGarage, reading.rigId, meterKind, (task) => {
    const isOnNewMeter = reading.serviceId !== null && task.baselineServiceId === reading.serviceId;
    if (task.lastDoneMeter === null || isOnNewMeter) return task;
    return {
      ...task,
      lastDoneMeter: reading[meterKind],
      meterOffset: roundToTenths(task.meterOffset + replacedValue - task.lastDoneMeter),
      baselineServiceId: null,
    };
  });
}

function restoreBaseline(task: Task, replacedValue: number): Task {
  const baseline = roundToTenths(replacedValue - task.meterOffset);
  // A negative baseline is the part of meterOffset that an earlier replacement contributed.
  return { ...task, lastDoneMeter: Math.max(baseline, 0), meterOffset: Math.max(-baseline, 0) };
}

/**
 * Updates the replacement that `reading` records, after its value changed from `originalValue`.
 * If the meter no longer decreases at that point, the replacement is reverted.
 */
export function reviseReplacement(
  garage: Garage,
  reading: MeterReading,
  meterKind: MeterKind,
  originalValue: number | null,
): Garage {
  const value = reading[meterKind];
  const replacedValue = getReplacedValue(reading, meterKind);
  if (replacedValue === null) return garage;

  const mapRebasedTasks = (source: Garage, transform: (task: Task) => Task): Garage =>
    mapMeterTasks(source, reading.rigId, meterKind, (task) =>
      task.lastDoneMeter === originalValue && task.baselineServiceId === null
        ? transform(task)
        : task,
    );

  if (value !== null && value < replacedValue) {
    return mapRebasedTasks(garage, (task) => ({ ...task, lastDoneMeter: value }));
  }
  const unmarkedGarage = setReplacedValue(garage, reading.id, meterKind, null);
  const { next } = findAdjacentReadings(garage.meterReadings, reading, meterKind);
  if (next && next[meterKind] !== null && next[meterKind] < replacedValue) {
    return setReplacedValue(unmarkedGarage, next.id, meterKind, replacedValue);
  }
  return mapRebasedTasks(unmarkedGarage, (task) => restoreBaseline(task, replacedValue));
}
