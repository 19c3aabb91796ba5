import type { Rig } from '@/domain/rig/rig';
import type { CalendarDate } from '@/utils/calendarDate';
import type { MeterKind } from './meterReading';
import { formatMeterValue, getMeterUnit } from './meterText';
import type { MeterUpdateContext } from './meterUpdate';
import { parseMeterInput } from './readingForm';
import { getMeterDate, getRigMeters } from './rigMeters';
import { addTripDistance } from './towedDistance';

/** Returns "61,200 mi on Dec 2", or `undefined` if the meter has no value. */
export function describeLastReading(
  { meterReadings, formatter }: MeterUpdateContext,
  rig: Rig,
  meterKind: MeterKind,
  today: CalendarDate,
): string | undefined {
  const value = getRigMeters(meterReadings, rig)[meterKind];
  if (value === null) return undefined;
  const dateText = formatter.formatShortDate(getMeterDate(meterReadings, rig, meterKind), today);
  return `${formatMeterValue(value, getMeterUnit(rig, meterKind), formatter)} on ${dateText}`;
}

/** Returns "+412 mi": the difference between `text` and the meter's current value. */
export function describeMeterChange(
  { rig, meterReadings, separators, formatter }: MeterUpdateContext,
  meterKind: MeterKind,
  text: string,
): string | undefined {
  const value = parseMeterInput(text, separators);
  const currentValue = getRigMeters(meterReadings, rig)[meterKind];
  // A value is lower than currentValue until its last digit is typed, so a decrease is not shown.
  if (value === null || currentValue === null || value < currentValue) return undefined;
  return `+${formatMeterValue(value - currentValue, getMeterUnit(rig, meterKind), formatter)}`;
}

/** Returns "New total: 2,100 mi" for a trip of `distanceText`. */
export function describeTripTotal(
  { meterReadings, separators, formatter }: MeterUpdateContext,
  trailer: Rig,
  distanceText: string,
): string | undefined {
  const distance = parseMeterInput(distanceText, separators);
  if (distance === null) return undefined;
  const total = addTripDistance(meterReadings, trailer, distance);
  return `New total: ${formatMeterValue(total, trailer.odoUnit, formatter)}`;
}
