import { formatMeterWithConversion, getMeterUnit } from '@/domain/meter/meterText';
import { getNextFireAt } from '@/domain/reminder/reminderTimes';
import type { TextContext } from '@/domain/textContext';
import { toCalendarDate } from '@/utils/calendarDate';
import type { CadenceStatus } from './cadenceStatus';
import type { TaskStatus } from './taskStatus';

/** Describes the next notification of `cadence`. Returns `null` if there is none. */
export function describeNextReminder(
  cadence: CadenceStatus,
  { task, rig }: TaskStatus,
  now: Date,
  context: TextContext,
): string | null {
  if (cadence.kind === 'date') {
    const { formatter, settings } = context;
    const fireDate = toCalendarDate(getNextFireAt(cadence, settings.reminderHour, now));
    const hourText = formatter.formatHour(settings.reminderHour);
    return `Next reminder ${formatter.formatDate(fireDate)} at ${hourText}`;
  }
  if (cadence.kind === 'unknown' || cadence.status === 'overdue') return null;
  const lead = cadence.status === 'ok' ? (task.meterLead ?? 0) : 0;
  const unit = getMeterUnit(rig, cadence.meterKind);
  const readingText = formatMeterWithConversion(cadence.dueReading - lead, unit, context);
  return `Next reminder at ${readingText}`;
}
