import type { Garage } from '@/domain/garage';
import type { Task } from '@/domain/task/task';
import { convertDistance, type DistanceUnit } from '@/domain/units';
import { getById, mapRecords, updateRecord } from '@/utils/records';

function createDistanceConverter(
  sourceUnit: DistanceUnit,
  targetUnit: DistanceUnit,
): (distance: number | null) => number | null {
  return (distance) =>
    distance === null ? null : convertDistance(distance, sourceUnit, targetUnit);
}

/** Converts the interval, lead and baseline of an odometer task. Returns any other `task` itself. */
export function convertTaskDistances(
  task: Task,
  sourceUnit: DistanceUnit,
  targetUnit: DistanceUnit,
): Task {
  if (task.meterKind !== 'odometer' || sourceUnit === targetUnit) return task;
  const convertValue = createDistanceConverter(sourceUnit, targetUnit);
  return {
    ...task,
    meterInterval: convertValue(task.meterInterval),
    meterLead: convertValue(task.meterLead),
    lastDoneMeter: convertValue(task.lastDoneMeter),
    meterOffset: convertDistance(task.meterOffset, sourceUnit, targetUnit),
  };
}

/** Sets the rig's unit to `targetUnit` and converts every distance in its records. */
export function convertRigDistances(
  garage: Garage,
  rigId: string,
  targetUnit: DistanceUnit,
): Garage {
  const { odoUnit: sourceUnit, odometer } = getById(garage.rigs, rigId);
  if (sourceUnit === targetUnit) return garage;
  const convertValue = createDistanceConverter(sourceUnit, targetUnit);

  function mapRigRecords<T extends { rigId: string }>(
    records: T[],
    transform: (record: T) => T,
  ): T[] {
    return mapRecords(records, (record) => (record.rigId === rigId ? transform(record) : record));
  }

  return {
    ...garage,
    rigs: updateRecord(garage.rigs, rigId, {
      odoUnit: targetUnit,
      odometer: convertDistance(odometer, sourceUnit, targetUnit),
    }),
    meterReadings: mapRigRecords(garage.meterReadings, (reading) => ({
      ...reading,
      odometer: convertValue(reading.odometer),
      replacedOdometer: convertValue(reading.replacedOdometer),
    })),
    serviceEntries: mapRigRecords(garage.serviceEntries, (entry) => ({
      ...entry,
      odometer: convertValue(entry.odometer),
    })),
    tasks: mapRigRecords(garage.tasks, (task) =>
      convertTaskDistances(task, sourceUnit, targetUnit),
    ),
  };
}
