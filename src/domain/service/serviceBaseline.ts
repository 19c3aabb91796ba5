import type { Garage } from '@/domain/garage';
import type { MeterReading } from '@/domain/meter/meterReading';
import { getReplacedValue } from '@/domain/meter/meterReplacement';
import { listRigReadings } from '@/domain/meter/readingHistory';
import {
  getSeasonStartDate,
  type SeasonStartMonths,
  type SeasonYear,
} from '@/domain/season/season';
import { getSeasonDone } from '@/domain/task/seasonCadence';
import { hasMeterCadence, type Task } from '@/domain/task/task';
import type { CalendarDate } from '@/utils/calendarDate';
import { roundToTenths } from '@/utils/numbers';
import type { ServiceEntry } from './serviceEntry';

/** The fields of a service entry that determine the baselines of its tasks. */
export type BaselineSource = Pick<
  ServiceEntry,
  'id' | 'rigId' | 'taskIds' | 'date' | 'odometer' | 'genHours'
>;

/** Returns the meter replacements that follow `service`, oldest first. */
function listLaterReplacements(
  readings: readonly MeterReading[],
  service: BaselineSource,
): MeterReading[] {
  const ownIndex = readings.findIndex((reading) => reading.serviceId === service.id);
  const replacements = readings.filter(
    ({ date, replacedOdometer, replacedGenHours }, index) =>
      (replacedOdometer !== null || replacedGenHours !== null) &&
      (date === service.date ? ownIndex !== -1 && index > ownIndex : date > service.date),
  );
  return listRigReadings(replacements, service.rigId);
}

/** A reading from a meter that was replaced since is converted to the current meter's scale. */
function setMeterBaseline(
  task: Task,
  service: BaselineSource,
  readings: readonly MeterReading[],
): Task {
  if (!hasMeterCadence(task)) return task;
  let lastDoneMeter = service[task.meterKind];
  if (lastDoneMeter === null) return task;

  let { baselineServiceId } = task;
  let meterOffset = 0;
  for (const replacement of listLaterReplacements(readings, service)) {
    const replacedValue = getReplacedValue(replacement, task.meterKind);
    const initialValue = replacement[task.meterKind];
    if (replacedValue === null || initialValue === null) continue;
    meterOffset = roundToTenths(meterOffset + replacedValue - lastDoneMeter);
    lastDoneMeter = initialValue;
    baselineServiceId = null;
  }
  return { ...task, lastDoneMeter, meterOffset, baselineServiceId };
}

/** Keeps a later `lastSeasonDone`, which comes from a skip. */
function getLatestSeasonDone(
  task: Task,
  doneDate: CalendarDate,
  startMonths: SeasonStartMonths,
): SeasonYear {
  const seasonDone = getSeasonDone(task, doneDate, startMonths);
  const storedSeason = task.lastSeasonDone ?? seasonDone;
  return getSeasonStartDate(storedSeason, startMonths) > getSeasonStartDate(seasonDone, startMonths)
    ? storedSeason
    : seasonDone;
}

/** Returns `task` with the baseline of every cadence taken from `service`. */
export function setBaseline(
  task: Task,
  service: BaselineSource,
  { meterReadings, settings }: Pick<Garage, 'meterReadings' | 'settings'>,
): Task {
  const datedTask = {
    ...task,
    lastDoneDate: service.date,
    lastSeasonDone: getLatestSeasonDone(task, service.date, settings.seasonStartMonths),
    baselineServiceId: service.id,
  };
  return setMeterBaseline(datedTask, service, meterReadings);
}
