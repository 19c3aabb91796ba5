import type { Rig } from '@/domain/rig/rig';
import { compareDates, getYear } from '@/utils/calendarDate';
import { groupRecords } from '@/utils/records';
import type { MeterKind, MeterReading } from './meterReading';
import { getMeterKinds } from './rigMeters';

/** Returns the rig's readings, oldest first: by date, then by index in `readings`. */
export function listRigReadings(readings: readonly MeterReading[], rigId: string): MeterReading[] {
  return readings
    .filter((reading) => reading.rigId === rigId)
    .sort((left, right) => compareDates(left.date, right.date));
}

interface AdjacentReadings {
  previous: MeterReading | undefined;
  next: MeterReading | undefined;
  /** `previous` and the consecutive readings before it with the same value, oldest first. */
  previousReadings: MeterReading[];
}

/** Returns the readings of `meterKind` on either side of `target`, whose ID is in `readings`. */
export function findAdjacentReadings(
  readings: readonly MeterReading[],
  target: MeterReading,
  meterKind: MeterKind,
): AdjacentReadings {
  const history = listRigReadings(readings, target.rigId).filter(
    (reading) => reading.id === target.id || reading[meterKind] !== null,
  );
  const targetIndex = history.findIndex((reading) => reading.id === target.id);
  const previous = history[targetIndex - 1];
  let startIndex = targetIndex;
  while (startIndex > 0 && history[startIndex - 1]?.[meterKind] === previous?.[meterKind]) {
    startIndex -= 1;
  }
  const previousReadings = history.slice(startIndex, targetIndex);
  return { previous, next: history[targetIndex + 1], previousReadings };
}

/** Groups the readings of the meters that `rig` shows by year, newest first. */
export function groupReadingsByYear(
  readings: readonly MeterReading[],
  rig: Rig,
): Map<number, MeterReading[]> {
  const meterKinds = getMeterKinds(rig);
  const visibleReadings = listRigReadings(readings, rig.id).filter((reading) =>
    meterKinds.some((meterKind) => reading[meterKind] !== null),
  );
  return groupRecords(visibleReadings.reverse(), (reading) => getYear(reading.date));
}
