import { listYearTotals } from '@/domain/cost/costTotals';
import { planReminders } from '@/domain/reminder/reminderPlan';
import { listTaskStatuses } from '@/domain/task/taskStatus';
import { listTireStatuses } from '@/domain/tire/tireStatus';
import { readBackup } from '@/lib/backup/readBackup';
import { toCalendarDate } from '@/utils/calendarDate';
import { createFormatter } from '@/utils/formatter';
import type { InspectOptions } from './inspectOptions';

/** Reads `bytes` with the app's backup reader and returns what the app would show at `now`. */
export async function inspectBackup(
  bytes: Uint8Array,
  { now, locale }: InspectOptions,
): Promise<object> {
  const { scope, exportedAt, garage } = await readBackup({
    byteCount: bytes.length,
    readBytes: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
  });
  const today = toCalendarDate(now);
  const reminders = planReminders(garage, now, createFormatter(locale));

  return {
    scope,
    exportedAt,
    tasks: listTaskStatuses(garage, today).map(({ task, status }) => ({ id: task.id, status })),
    reminders: reminders
      .filter((reminder) => reminder.kind === 'task')
      .map(({ taskId, cadence, fireAt }) => ({ taskId, cadence, fireAt: fireAt.toISOString() })),
    meterReadingReminders: reminders
      .filter((reminder) => reminder.kind === 'meterReading')
      .map(({ rigId, fireAt }) => ({ rigId, fireAt: fireAt.toISOString() })),
    tires: listTireStatuses(garage, today).map(({ tire, ageYears, pressureLevel }) => ({
      id: tire.id,
      ageYears,
      pressureLevel,
    })),
    totals: listYearTotals(garage.serviceEntries),
  };
}
