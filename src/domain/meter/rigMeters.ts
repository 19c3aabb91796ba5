import type { Rig } from '@/domain/rig/rig';
import type { CalendarDate } from '@/utils/calendarDate';
import type { MeterKind, MeterReading } from './meterReading';

export interface RigMeters {
  odometer: number;
  genHours: number | null;
}

/** Returns the meters that `rig` shows. */
export function getMeterKinds(rig: Pick<Rig, 'hasGenerator'>): MeterKind[] {
  return rig.hasGenerator ? ['odometer', 'genHours'] : ['odometer'];
}

/** Returns the rig's latest reading with a value for `meterKind`: by date, then by index. */
export function findLatestReading(
  readings: readonly MeterReading[],
  rigId: string,
  meterKind: MeterKind,
): MeterReading | null {
  let latestReading: MeterReading | null = null;
  for (const reading of readings) {
    if (reading.rigId !== rigId || reading[meterKind] === null) continue;
    if (latestReading === null || reading.date >= latestReading.date) latestReading = reading;
  }
  return latestReading;
}

/** Returns the current meter values. A meter with no reading has the value stored on `rig`. */
export function getRigMeters(readings: readonly MeterReading[], rig: Rig): RigMeters {
  return {
    odometer: findLatestReading(readings, rig.id, 'odometer')?.odometer ?? rig.odometer,
    genHours: findLatestReading(readings, rig.id, 'genHours')?.genHours ?? rig.genHours,
  };
}

/** Returns the date on which the current value of `meterKind` was recorded. */
export function getMeterDate(
  readings: readonly MeterReading[],
  rig: Rig,
  meterKind: MeterKind,
): CalendarDate {
  return findLatestReading(readings, rig.id, meterKind)?.date ?? rig.createdAt;
}
