import {
  COLLECTION_NAMES,
  type Garage,
  type GarageRecords,
  type IdGenerator,
} from '@/domain/garage';
import { redactCosts } from '@/domain/redaction/redactCosts';
import { selectRigRecords } from '@/domain/rig/rigRecords';
import { convertTaskSeasons } from '@/domain/settings/settingsChanges';
import { appendRecords } from '@/utils/records';

interface HandOverOptions {
  /** Also governs receipt photos, because a receipt shows its cost. */
  includesCosts: boolean;
}

/** Returns a garage that holds only the rig with `rigId` and its records. */
export function exportRig(garage: Garage, rigId: string, options: HandOverOptions): Garage {
  const records = selectRigRecords(garage, rigId);
  const rigGarage = {
    settings: garage.settings,
    ...records,
    rigs: records.rigs.map((rig) => ({ ...rig, towVehicleId: null })),
  };
  if (options.includesCosts) return rigGarage;
  return { ...rigGarage, ...redactCosts(rigGarage), receiptPhotos: [] };
}

/** Also replaces references to deleted records, which could otherwise match the buyer's IDs. */
function replaceIds(records: GarageRecords, createId: IdGenerator): GarageRecords {
  const newIds = new Map<string, string>();

  function getNewId(id: string): string {
    const newId = newIds.get(id) ?? createId();
    newIds.set(id, newId);
    return newId;
  }

  function replaceFields<T extends { id: string }>(list: T[], ...foreignKeys: (keyof T)[]): T[] {
    return list.map((record) => {
      const copy = { ...record, id: getNewId(record.id) };
      for (const key of foreignKeys) {
        const id = record[key];
        if (typeof id === 'string') Object.assign(copy, { [key]: getNewId(id) });
      }
      return copy;
    });
  }

  return {
    rigs: replaceFields(records.rigs).map((rig) => ({ ...rig, towVehicleId: null })),
    meterReadings: replaceFields(records.meterReadings, 'rigId', 'serviceId'),
    tasks: replaceFields(records.tasks, 'rigId', 'baselineServiceId'),
    serviceEntries: replaceFields(records.serviceEntries, 'rigId').map((entry) => ({
      ...entry,
      taskIds: entry.taskIds.map(getNewId),
    })),
    receiptPhotos: replaceFields(records.receiptPhotos, 'serviceId'),
    tires: replaceFields(records.tires, 'rigId'),
    pressureReadings: replaceFields(records.pressureReadings, 'tireId'),
    checklistTemplates: replaceFields(records.checklistTemplates, 'rigId').map((template) => ({
      ...template,
      items: replaceFields(template.items),
    })),
    checklistRuns: replaceFields(records.checklistRuns, 'rigId', 'templateId'),
  };
}

/** Appends the records of `rigGarage` to `garage` under new IDs. `garage.settings` is kept. */
export function importRig(garage: Garage, rigGarage: Garage, createId: IdGenerator): Garage {
  const tasks = convertTaskSeasons(
    rigGarage.tasks,
    rigGarage.settings.seasonStartMonths,
    garage.settings.seasonStartMonths,
  );
  const records = replaceIds({ ...rigGarage, tasks }, createId);
  const collections = COLLECTION_NAMES.map((name) => [
    name,
    appendRecords<object>(garage[name], records[name]),
  ]);
  return { ...garage, ...Object.fromEntries(collections) };
}
