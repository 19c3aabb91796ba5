import type { Garage } from '@/domain/garage';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import type { ImportEntry } from './importUnits';

export function toServiceEntry(entry: ImportEntry, id: string, rigId: string): ServiceEntry {
  const { rowNumber, distanceUnit, ...fields } = entry;
  return { id, rigId, taskIds: [], ...fields };
}

/** Adds `entries` as history only: they record no meter reading and move no baseline. */
export function addImportedEntries(garage: Garage, entries: readonly ServiceEntry[]): Garage {
  return { ...garage, serviceEntries: [...garage.serviceEntries, ...entries] };
}
