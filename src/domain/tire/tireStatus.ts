import type { Garage } from '@/domain/garage';
import { type CalendarDate, countDaysBetween } from '@/utils/calendarDate';
import { roundToTenths } from '@/utils/numbers';
import { getManufactureDate, type ManufactureWeek } from './dotCode';
import { getPressureLevel, type MeasuredPressureLevel } from './pressure';
import type { PressureReading, Tire } from './tire';

/** `unknown` means that the tire has no cold reading and no low hot reading. */
export type PressureLevel = MeasuredPressureLevel | 'unknown';

interface LatestReadings {
  /** The latest reading, cold or hot. */
  latestReading: PressureReading | null;
  latestColdReading: PressureReading | null;
}

interface PressureStatus {
  pressureLevel: PressureLevel;
  /** The reading that determines `pressureLevel`; `null` if the level is `unknown`. */
  decidingReading: PressureReading | null;
}

export interface TireStatus extends LatestReadings, PressureStatus {
  tire: Tire;
  ageYears: number;
  isPastAgeLimit: boolean;
}

const DAYS_PER_YEAR = 365.25;
const NO_READINGS: LatestReadings = { latestReading: null, latestColdReading: null };
const SEVERITIES: Record<PressureLevel, number> = {
  unknown: 0,
  normal: 0,
  warning: 1,
  critical: 2,
};

/** Returns the age on `date` as it is displayed, to one decimal place. */
export function getTireAgeYears(tire: ManufactureWeek, date: CalendarDate): number {
  const ageDays = Math.max(0, countDaysBetween(getManufactureDate(tire), date));
  return roundToTenths(ageDays / DAYS_PER_YEAR);
}

export function hasReachedAgeLimit({ maxAgeYears }: Tire, ageYears: number): boolean {
  return maxAgeYears !== null && ageYears >= maxAgeYears;
}

/** Of two readings with the same timestamp, the one with the higher index is the later. */
function indexLatestReadings(readings: readonly PressureReading[]): Map<string, LatestReadings> {
  const latestByTireId = new Map<string, LatestReadings>();
  for (const reading of readings) {
    let latest = latestByTireId.get(reading.tireId);
    if (!latest) {
      latest = { ...NO_READINGS };
      latestByTireId.set(reading.tireId, latest);
    }
    if (reading.date >= (latest.latestReading?.date ?? '')) latest.latestReading = reading;
    if (reading.cold && reading.date >= (latest.latestColdReading?.date ?? '')) {
      latest.latestColdReading = reading;
    }
  }
  return latestByTireId;
}

function evaluateReading(reading: PressureReading | null, tire: Tire): PressureStatus {
  return {
    pressureLevel: reading ? getPressureLevel(reading.psi, tire.targetPsi) : 'unknown',
    decidingReading: reading,
  };
}

/** Heat raises the pressure, so a later hot reading can make the level worse but never better. */
function getPressureStatus(tire: Tire, readings: LatestReadings): PressureStatus {
  const coldStatus = evaluateReading(readings.latestColdReading, tire);
  const latestStatus = evaluateReading(readings.latestReading, tire);
  const isWorse = SEVERITIES[latestStatus.pressureLevel] > SEVERITIES[coldStatus.pressureLevel];
  return isWorse ? latestStatus : coldStatus;
}

/** Returns one status per element of `tires`, in the same order, including removed tires. */
export function listTireStatuses(
  { tires, pressureReadings }: Pick<Garage, 'tires' | 'pressureReadings'>,
  today: CalendarDate,
): TireStatus[] {
  const latestByTireId = indexLatestReadings(pressureReadings);
  return tires.map((tire) => {
    const readings = latestByTireId.get(tire.id) ?? NO_READINGS;
    const ageYears = getTireAgeYears(tire, today);
    const isPastAgeLimit = hasReachedAgeLimit(tire, ageYears);
    return { tire, ageYears, isPastAgeLimit, ...readings, ...getPressureStatus(tire, readings) };
  });
}

export function hasCriticalWarning({ isPastAgeLimit, pressureLevel }: TireStatus): boolean {
  return isPastAgeLimit || pressureLevel === 'critical';
}

/** Returns the statuses that have a warning, among the tires installed on the rig with `rigId`. */
export function selectTireWarnings(statuses: readonly TireStatus[], rigId: string): TireStatus[] {
  return statuses
    .filter(({ tire }) => tire.rigId === rigId && !tire.removed)
    .filter((status) => hasCriticalWarning(status) || status.pressureLevel === 'warning');
}
