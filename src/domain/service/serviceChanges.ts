import type { Garage, IdGenerator } from '@/domain/garage';
import { METER_KINDS, type MeterReading } from '@/domain/meter/meterReading';
import { type DecreaseCauses, deleteReading, saveReading } from '@/domain/meter/readingChanges';
import type { ReadingInput } from '@/domain/meter/readingConflicts';
import type { Photo, ReceiptPhoto } from '@/domain/photo/photo';
import type { Task } from '@/domain/task/task';
import {
  appendRecords,
  findById,
  getById,
  mapRecords,
  removeRecords,
  upsertRecord,
} from '@/utils/records';
import type { ServiceEntry } from './serviceEntry';
import { listReceipts } from './serviceRecords';
import { applyServiceToTask, type NextDueDates } from './taskEffects';

export interface ServiceInput {
  entry: ServiceEntry;
  photos: Photo[];
  nextDueDates: NextDueDates;
  decreaseCauses?: DecreaseCauses;
}

function findServiceReading(garage: Garage, serviceId: string): MeterReading | undefined {
  return garage.meterReadings.find((reading) => reading.serviceId === serviceId);
}

/** Returns the reading that saving `entry` writes, or `null` if an edit does not affect it. */
export function getChangedReading(garage: Garage, entry: ServiceEntry): ReadingInput | null {
  const { id: serviceId, rigId, date, odometer, genHours } = entry;
  const original = findById(garage.serviceEntries, serviceId);
  const isUnchanged =
    original?.date === date &&
    METER_KINDS.every((meterKind) => original[meterKind] === entry[meterKind]);
  if (isUnchanged) return null;
  const id = findServiceReading(garage, serviceId)?.id ?? `${serviceId}-reading`;
  return { id, rigId, date, odometer, genHours, serviceId };
}

function replaceReceipts(
  receiptPhotos: ReceiptPhoto[],
  { entry, photos }: ServiceInput,
  createId: IdGenerator,
): ReceiptPhoto[] {
  const paths = new Set(photos.map((photo) => photo.fileUri));
  const storedPaths = new Set(listReceipts(receiptPhotos, entry.id).map((photo) => photo.fileUri));
  const retainedPhotos = removeRecords(
    receiptPhotos,
    (photo) => photo.serviceId === entry.id && !paths.has(photo.fileUri),
  );
  const addedPhotos = photos
    .filter((photo) => !storedPaths.has(photo.fileUri))
    .map((photo) => ({ ...photo, id: createId(), serviceId: entry.id }));
  return appendRecords(retainedPhotos, addedPhotos);
}

/** The baselines' values remain: the owner is asked to check them. */
function detachBaselines(tasks: Task[], predicate: (task: Task) => boolean): Task[] {
  return mapRecords(tasks, (task) =>
    predicate(task) ? { ...task, baselineServiceId: null } : task,
  );
}

function writeServiceEntry(
  garage: Garage,
  input: ServiceInput,
  original: ServiceEntry | undefined,
  createId: IdGenerator,
): Garage {
  const { entry, nextDueDates, decreaseCauses } = input;
  const reading = getChangedReading(garage, entry);
  const isLinked = (task: Task): boolean => entry.taskIds.includes(task.id);
  // saveReading rewrites baselines, so it runs after the unlinking and before the linked tasks' reset.
  const tasks = detachBaselines(
    garage.tasks,
    (task) => task.baselineServiceId === entry.id && !isLinked(task),
  );
  let result = { ...garage, tasks };
  if (reading) result = saveReading(result, reading, decreaseCauses);
  const change = { service: entry, original, nextDueDates };
  return {
    ...result,
    serviceEntries: upsertRecord(result.serviceEntries, entry),
    receiptPhotos: replaceReceipts(result.receiptPhotos, input, createId),
    tasks: mapRecords(result.tasks, (task) =>
      isLinked(task) ? applyServiceToTask(task, change, result) : task,
    ),
  };
}

/** Appends the entry with its reading and receipts, and moves its tasks' baselines forward. */
export function createServiceEntry(
  garage: Garage,
  input: ServiceInput,
  createId: IdGenerator,
): Garage {
  return writeServiceEntry(garage, input, undefined, createId);
}

/** Updates the entry with its reading and receipts, and the baselines that it set. */
export function updateServiceEntry(
  garage: Garage,
  input: ServiceInput,
  createId: IdGenerator,
): Garage {
  const original = getById(garage.serviceEntries, input.entry.id);
  return writeServiceEntry(garage, input, original, createId);
}

/** Deletes the entries with their readings and receipts. No baseline is rolled back. */
export function deleteServiceEntries(garage: Garage, serviceIds: readonly string[]): Garage {
  const deletedIds = new Set<string | null>(serviceIds);
  const result = garage.meterReadings
    .filter(({ serviceId }) => deletedIds.has(serviceId))
    .reduce((current, { id }) => deleteReading(current, id), garage);
  return {
    ...result,
    serviceEntries: removeRecords(result.serviceEntries, ({ id }) => deletedIds.has(id)),
    receiptPhotos: removeRecords(result.receiptPhotos, ({ serviceId }) =>
      deletedIds.has(serviceId),
    ),
    tasks: detachBaselines(result.tasks, (task) => deletedIds.has(task.baselineServiceId)),
  };
}
