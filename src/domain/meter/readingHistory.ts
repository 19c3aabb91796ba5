import { compareDates } from '@/utils/calendarDate';
import type { MeterKind, MeterReading } from './meterReading';

/** Returns the rig's readings, oldest first: by date, then by index in `readings`. */
export function listRigReadings(readings: readonly MeterReading[], rigId: string): MeterReading[] {
  return readings
    .filter((reading) => reading.rigId === rigId)
    .sort((left, right) => compareDates(left.date, right.date));
}

interface AdjacentReadings {
  previous: MeterReading | undefined;
  next: MeterReading | undefined;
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
  return { previous: history[targetIndex - 1], next: history[targetIndex + 1] };
}
