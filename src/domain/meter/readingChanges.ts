import type { Garage } from '@/domain/garage';
import type { Rig } from '@/domain/rig/rig';
import type { CalendarDate } from '@/utils/calendarDate';
import { findById, getById, mapRecords, removeRecords, upsertRecord } from '@/utils/records';
import {
  isEmptyReading,
  METER_KINDS,
  type MeterKind,
  type MeterReading,
  meterReadingSchema,
  type MeterValues,
} from './meterReading';
import { getReplacedValue, recordReplacement, reviseReplacement } from './meterReplacement';
import {
  findReadingConflicts,
  mergeReading,
  type ReadingConflict,
  type ReadingInput,
} from './readingConflicts';
import { findLatestReading, getMeterDate } from './rigMeters';

export type DecreaseCause = 'mistake' | 'replacement';

/** The owner's explanation for each meter whose value decreased. */
export type DecreaseCauses = Partial<Record<MeterKind, DecreaseCause>>;

/**
 * Returns a reading that becomes the rig's current one. Its date is `today`, unless a change of
 * time zone or clock has left the rig with a later reading, which would override it.
 */
export function createCurrentReading(
  readings: readonly MeterReading[],
  rig: Rig,
  fields: MeterValues & { id: string },
  today: CalendarDate,
): ReadingInput {
  const date = METER_KINDS.filter((meterKind) => fields[meterKind] !== null)
    .map((meterKind) => getMeterDate(readings, rig, meterKind))
    .reduce((latestDate, meterDate) => (meterDate > latestDate ? meterDate : latestDate), today);
  return { ...fields, rigId: rig.id, date, serviceId: null };
}

/** Copies a value of `reading` to its service entry, and to the baselines that the entry set. */
function syncServiceEntry(garage: Garage, reading: MeterReading, meterKind: MeterKind): Garage {
  const { serviceId, [meterKind]: value } = reading;
  if (serviceId === null) return garage;
  const serviceEntries = mapRecords(garage.serviceEntries, (entry) =>
    entry.id === serviceId && entry[meterKind] !== value ? { ...entry, [meterKind]: value } : entry,
  );
  const tasks = mapRecords(garage.tasks, (task) =>
    value !== null && task.baselineServiceId === serviceId && task.meterKind === meterKind
      ? { ...task, lastDoneMeter: value }
      : task,
  );
  return { ...garage, serviceEntries, tasks };
}

function writeReading(garage: Garage, input: ReadingInput): Garage {
  const original = findById(garage.meterReadings, input.id);
  const reading = mergeReading(original, input);
  if (!original && isEmptyReading(reading)) return garage;

  let result = { ...garage, meterReadings: upsertRecord(garage.meterReadings, reading) };
  for (const meterKind of METER_KINDS) {
    if (!original || original[meterKind] === reading[meterKind]) continue;
    result = reviseReplacement(result, reading, meterKind, original[meterKind]);
    result = syncServiceEntry(result, reading, meterKind);
  }
  if (!isEmptyReading(reading)) return result;
  return {
    ...result,
    meterReadings: removeRecords(result.meterReadings, ({ id }) => id === input.id),
  };
}

/**
 * A rig from a backup can have a meter value only on the rig record, where any reading overrides
 * it. This stores that value as a reading, so that an older `input` does not.
 */
function preserveInitialValues(garage: Garage, input: ReadingInput): Garage {
  const rig = getById(garage.rigs, input.rigId);
  if (input.date >= rig.createdAt) return garage;
  const unrecordedKinds = METER_KINDS.filter(
    (meterKind) =>
      input[meterKind] !== null && !findLatestReading(garage.meterReadings, rig.id, meterKind),
  );
  const initialReadings = unrecordedKinds.map((meterKind) =>
    meterReadingSchema.parse({
      id: `${rig.id}-initial-${meterKind}`,
      rigId: rig.id,
      date: rig.createdAt,
      [meterKind]: rig[meterKind],
    }),
  );
  return initialReadings.reduce(writeReading, garage);
}

function replaceMistakenValue(
  garage: Garage,
  { previousReadings, meterKind, value }: ReadingConflict,
): Garage {
  return previousReadings.reduce((result, { id }) => {
    const reading = getById(result.meterReadings, id);
    // Baselines depend on the reading of a service or a replacement, so it is corrected, not removed.
    const hasDependents =
      reading.serviceId !== null || getReplacedValue(reading, meterKind) !== null;
    return writeReading(result, { ...reading, [meterKind]: hasDependents ? value : null });
  }, garage);
}

/**
 * Appends `input`, or updates the reading with its ID along with that reading's service entry.
 * A reading with no values is removed.
 */
export function saveReading(
  garage: Garage,
  input: ReadingInput,
  decreaseCauses: DecreaseCauses = {},
): Garage {
  let result = writeReading(preserveInitialValues(garage, input), input);
  if (Object.keys(decreaseCauses).length === 0) return result;
  for (const conflict of findReadingConflicts(garage, input)) {
    const { kind, meterKind, previousValue } = conflict;
    if (kind !== 'decrease') continue;
    if (decreaseCauses[meterKind] === 'mistake') result = replaceMistakenValue(result, conflict);
    if (decreaseCauses[meterKind] === 'replacement') {
      const reading = getById(result.meterReadings, input.id);
      result = recordReplacement(result, reading, meterKind, previousValue);
    }
  }
  return result;
}

/** Deletes a reading and clears its values from its service entry, whose baselines remain. */
export function deleteReading(garage: Garage, readingId: string): Garage {
  const reading = getById(garage.meterReadings, readingId);
  return writeReading(garage, { ...reading, odometer: null, genHours: null });
}
