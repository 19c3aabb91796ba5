import type { Garage } from '@/domain/garage';
import type { CalendarDate } from '@/utils/calendarDate';
import { removeRecords, updateRecord } from '@/utils/records';
import type { Tire } from './tire';
import type { TireInput } from './tireForm';

export function createTire(id: string, rigId: string, input: TireInput): Tire {
  return { id, rigId, ...input, removed: false, removedDate: null };
}

export function addTire(garage: Garage, tire: Tire): Garage {
  return { ...garage, tires: [...garage.tires, tire] };
}

export function updateTire(garage: Garage, tireId: string, fields: Partial<Tire>): Garage {
  return { ...garage, tires: updateRecord(garage.tires, tireId, fields) };
}

/** Marks the tire as removed from its rig and keeps its readings. */
export function removeTire(garage: Garage, tireId: string, removedDate: CalendarDate): Garage {
  return updateTire(garage, tireId, { removed: true, removedDate });
}

export function restoreTire(garage: Garage, tireId: string): Garage {
  return updateTire(garage, tireId, { removed: false, removedDate: null });
}

/** Inserts `newTire` beside the old tire, so that the position keeps its index in every list. */
export function replaceTire(
  garage: Garage,
  oldTireId: string,
  newTire: Tire,
  removedDate: CalendarDate,
): Garage {
  const tires = garage.tires.flatMap((tire) => (tire.id === oldTireId ? [tire, newTire] : [tire]));
  return removeTire({ ...garage, tires }, oldTireId, removedDate);
}

export function deleteTire(garage: Garage, tireId: string): Garage {
  return {
    ...garage,
    tires: removeRecords(garage.tires, (tire) => tire.id === tireId),
    pressureReadings: removeRecords(
      garage.pressureReadings,
      (reading) => reading.tireId === tireId,
    ),
  };
}
