import type { Garage } from '@/domain/garage';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import { removeRecords } from '@/utils/records';
import type { ImportEntry } from './importUnits';

export function toServiceEntry(entry: ImportEntry, id: string, rigId: string): ServiceEntry {
  const { rowNumber, distanceUnit, ...fields } = entry;
  return { id, rigId, taskIds: [], ...fields };
}

/** Adds `entries` as history only: they record no meter reading and move no baseline. */
export function addImportedEntries(garage: Garage, entries: readonly ServiceEntry[]): Garage {
  return { ...garage, serviceEntries: [...garage.serviceEntries, ...entries] };
}

/** Removes the entries with `entryIds`, and any photo or reading added to them since the import. */
export function removeImportedEntries(garage: Garage, entryIds: readonly string[]): Garage {
  const removedIds = new Set<string | null>(entryIds);
  return {
    ...garage,
    serviceEntries: removeRecords(garage.serviceEntries, ({ id }) => removedIds.has(id)),
    receiptPhotos: removeRecords(garage.receiptPhotos, ({ serviceId }) =>
      removedIds.has(serviceId),
    ),
    meterReadings: removeRecords(garage.meterReadings, ({ serviceId }) =>
      removedIds.has(serviceId),
    ),
  };
}
