import type { Garage } from '@/domain/garage';
import { getMeterDate, getMeterKinds } from '@/domain/meter/rigMeters';
import type { Rig } from '@/domain/rig/rig';
import { hasMeterCadence } from '@/domain/task/task';
import { listTaskStatuses } from '@/domain/task/taskStatus';
import {
  addCalendarDays,
  type CalendarDate,
  compareDates,
  toCalendarDate,
  toLocalDate,
} from '@/utils/calendarDate';
import type { Formatter } from '@/utils/formatter';
import type { Reminder } from './reminder';
import { describeDateReminder, describeMeterReadingReminder } from './reminderText';
import {
  countWeeksUntil,
  DAYS_PER_WEEK,
  getEarliestFireDate,
  getNextFireDate,
} from './reminderTimes';

/** iOS keeps 64 pending notifications. The remainder is reserved for immediate ones. */
const MAX_PENDING_COUNT = 60;
const STALE_READING_DAYS = 30;
/** Scheduled in advance, because the app may stay closed. */
const METER_READING_REMINDER_COUNT = 4;

function planTaskReminders(garage: Garage, now: Date, formatter: Formatter): Reminder[] {
  const { settings } = garage;
  const earliestDate = getEarliestFireDate(settings.reminderHour, now);
  return listTaskStatuses(garage, toCalendarDate(now))
    .flatMap((taskStatus) =>
      taskStatus.cadences
        .filter((cadence) => cadence.kind === 'date')
        .map((cadence) => ({
          taskStatus,
          cadence,
          fireDate: getNextFireDate(cadence, earliestDate),
        })),
    )
    .sort((left, right) => compareDates(left.fireDate, right.fireDate))
    .slice(0, MAX_PENDING_COUNT)
    .map(({ taskStatus, cadence, fireDate }) => ({
      kind: 'task',
      taskId: taskStatus.task.id,
      cadence: cadence.cadence,
      fireAt: toLocalDate(fireDate, settings.reminderHour),
      ...describeDateReminder(taskStatus, cadence, fireDate, { formatter, settings }),
    }));
}

/** Returns the date of the latest reading of a meter that an active task of `rig` uses. */
function findTrackedMeterDate(
  { tasks, meterReadings }: Garage,
  rig: Rig,
): CalendarDate | undefined {
  const meterTasks = tasks.filter(
    (task) => task.rigId === rig.id && !task.archived && hasMeterCadence(task),
  );
  return getMeterKinds(rig)
    .filter((meterKind) => meterTasks.some((task) => task.meterKind === meterKind))
    .map((meterKind) => getMeterDate(meterReadings, rig, meterKind))
    .sort()
    .at(-1);
}

function planMeterReadingReminders(
  garage: Garage,
  rig: Rig,
  now: Date,
  formatter: Formatter,
): Reminder[] {
  const readingDate = findTrackedMeterDate(garage, rig);
  if (!readingDate) return [];
  const { reminderHour } = garage.settings;
  const staleDate = addCalendarDays(readingDate, STALE_READING_DAYS);
  const firstWeekIndex = countWeeksUntil(staleDate, getEarliestFireDate(reminderHour, now));
  const text = describeMeterReadingReminder(rig, readingDate, formatter);

  return Array.from({ length: METER_READING_REMINDER_COUNT }, (_, index) => {
    const weekIndex = firstWeekIndex + index;
    const fireAt = toLocalDate(addCalendarDays(staleDate, weekIndex * DAYS_PER_WEEK), reminderHour);
    return { kind: 'meterReading', rigId: rig.id, weekIndex, fireAt, ...text };
  });
}

/** Returns the reminders that should be pending after `now`, soonest first. */
export function planReminders(garage: Garage, now: Date, formatter: Formatter): Reminder[] {
  return [
    ...planTaskReminders(garage, now, formatter),
    ...garage.rigs.flatMap((rig) => planMeterReadingReminders(garage, rig, now, formatter)),
  ]
    .sort((left, right) => left.fireAt.getTime() - right.fireAt.getTime())
    .slice(0, MAX_PENDING_COUNT);
}
