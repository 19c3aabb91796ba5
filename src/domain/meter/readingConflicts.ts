import type { Garage } from '@/domain/garage';
import type { Rig } from '@/domain/rig/rig';
import { convertDistance } from '@/domain/units';
import { type CalendarDate, countDaysBetween } from '@/utils/calendarDate';
import { roundToTenths } from '@/utils/numbers';
import { findById, getById, upsertRecord } from '@/utils/records';
import { METER_KINDS, type MeterKind, type MeterReading } from './meterReading';
import { getReplacedValue } from './meterReplacement';
import { findAdjacentReadings } from './readingHistory';

const MAX_MILES_PER_DAY = 1500;
const MAX_HOURS_PER_DAY = 24;
const MIN_DAY_COUNT = 7;

/** A new or edited reading. A meter that was not read is `null`. */
export type ReadingInput = Omit<MeterReading, 'replacedOdometer' | 'replacedGenHours'>;

/** A `value` below `previousValue`, or above it by more than the elapsed time can explain. */
export interface ReadingConflict {
  kind: 'decrease' | 'jump';
  meterKind: MeterKind;
  value: number;
  previousValue: number;
  previousDate: CalendarDate;
  /**
   * The consecutive readings that hold `previousValue`: each service form copies the latest one.
   * Empty if `previousValue` is the value stored on the rig.
   */
  previousReadings: MeterReading[];
}

type MeterRecords = Pick<Garage, 'rigs' | 'meterReadings'>;

/** Returns `input` as a record, with the replacements that `original` had recorded. */
export function mergeReading(
  original: MeterReading | undefined,
  input: ReadingInput,
): MeterReading {
  return {
    ...input,
    replacedOdometer: original?.replacedOdometer ?? null,
    replacedGenHours: original?.replacedGenHours ?? null,
  };
}

function getMaxIncrease(rig: Rig, meterKind: MeterKind, dayCount: number): number {
  const dailyLimit =
    meterKind === 'genHours'
      ? MAX_HOURS_PER_DAY
      : convertDistance(MAX_MILES_PER_DAY, 'mi', rig.odoUnit);
  return dailyLimit * Math.max(dayCount, MIN_DAY_COUNT);
}

function findConflict(
  { rigs, meterReadings }: MeterRecords,
  reading: MeterReading,
  meterKind: MeterKind,
): ReadingConflict | null {
  const value = reading[meterKind];
  if (value === null || getReplacedValue(reading, meterKind) !== null) return null;

  const rig = getById(rigs, reading.rigId);
  const readings = upsertRecord(meterReadings, reading);
  const { previous, next, previousReadings } = findAdjacentReadings(readings, reading, meterKind);
  const isCorrectionOfFirstReading = !previous && findById(meterReadings, reading.id);
  const previousValue = (previous ?? rig)[meterKind];
  const previousDate = previous?.date ?? rig.createdAt;
  const isBackDated = next !== undefined || reading.date < previousDate;
  if (previousValue === null || isBackDated || isCorrectionOfFirstReading) return null;

  const conflict = { meterKind, value, previousValue, previousDate, previousReadings };
  if (value < previousValue) return { ...conflict, kind: 'decrease' };
  const maxIncrease = getMaxIncrease(rig, meterKind, countDaysBetween(previousDate, reading.date));
  return roundToTenths(value - previousValue) > maxIncrease ? { ...conflict, kind: 'jump' } : null;
}

/** Returns what must be confirmed before saving `input`. A back-dated or unchanged value needs nothing. */
export function findReadingConflicts(
  records: MeterRecords,
  input: ReadingInput,
): ReadingConflict[] {
  const original = findById(records.meterReadings, input.id);
  const reading = mergeReading(original, input);
  return METER_KINDS.filter(
    (meterKind) => original?.date !== input.date || original[meterKind] !== input[meterKind],
  ).flatMap((meterKind) => findConflict(records, reading, meterKind) ?? []);
}
