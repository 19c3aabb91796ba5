import type { Garage, IdGenerator } from '@/domain/garage';
import {
  type CalendarDate,
  type Timestamp,
  toCalendarDate,
  toLocalDate,
} from '@/utils/calendarDate';
import { UserFacingError } from '@/utils/errors';
import { removeRecords, updateRecord } from '@/utils/records';
import type { PressureReading } from './tire';

/** The pressures of several tires, measured together. */
export interface PressureCheck {
  date: CalendarDate;
  cold: boolean;
  measurements: Pick<PressureReading, 'tireId' | 'psi'>[];
}

export interface PressureCorrection {
  date: CalendarDate;
  cold: boolean;
  psi: number;
}

/** The forms take no time of day, so a reading on an earlier `date` is stored at local noon. */
function getTimestamp(date: CalendarDate, now: Date): Timestamp {
  return (date === toCalendarDate(now) ? now : toLocalDate(date)).toISOString();
}

export function addPressureReadings(
  garage: Garage,
  check: PressureCheck,
  now: Date,
  createId: IdGenerator,
): Garage {
  if (check.measurements.length === 0) {
    throw new UserFacingError('Enter the pressure of at least one tire.');
  }
  const date = getTimestamp(check.date, now);
  const readings = check.measurements.map((measurement) => ({
    id: createId(),
    ...measurement,
    date,
    cold: check.cold,
  }));
  return { ...garage, pressureReadings: [...garage.pressureReadings, ...readings] };
}

/** Keeps the time of day of `reading` unless `correction` changes its date. */
export function correctPressureReading(
  garage: Garage,
  reading: PressureReading,
  correction: PressureCorrection,
  now: Date,
): Garage {
  const isSameDate = correction.date === toCalendarDate(reading.date);
  const date = isSameDate ? reading.date : getTimestamp(correction.date, now);
  return {
    ...garage,
    pressureReadings: updateRecord(garage.pressureReadings, reading.id, { ...correction, date }),
  };
}

export function deletePressureReading(garage: Garage, readingId: string): Garage {
  return {
    ...garage,
    pressureReadings: removeRecords(garage.pressureReadings, ({ id }) => id === readingId),
  };
}
