import type { MeterKind } from '@/domain/meter/meterReading';
import type { Rig } from '@/domain/rig/rig';
import type { CadenceStatus } from '@/domain/task/cadenceStatus';
import { findFirstDueDate, findMeterCadence } from '@/domain/task/taskStatus';
import {
  describeCadenceStatus,
  describeTaskStatus,
  formatRemainingValue,
} from '@/domain/task/taskText';
import type { TextContext } from '@/domain/textContext';
import { describeAgeWarning, describePressureWarning } from '@/domain/tire/tireText';
import type { CalendarDate } from '@/utils/calendarDate';
import type { Formatter } from '@/utils/formatter';
import { joinParts } from '@/utils/text';
import type { TripTireItem } from './tripPlan';
import type { TripTaskItem } from './tripTasks';

const MISSING_USAGE_MESSAGES: Record<MeterKind | 'date', string> = {
  odometer: 'Enter the trip’s distance',
  genHours: 'Enter the trip’s generator hours',
  date: 'Enter the date you’re back',
};

function describeDuePoint(
  { cadences, taskStatus }: TripTaskItem,
  today: CalendarDate,
  formatter: Formatter,
): string {
  const meterCadence = findMeterCadence(cadences);
  const dueDate = findFirstDueDate(cadences);
  const dateText = dueDate && formatter.formatShortDate(dueDate, today);
  if (!meterCadence) return `On ${dateText}`;
  const remainingText = formatRemainingValue(meterCadence, taskStatus.rig, formatter);
  return joinParts([`${remainingText} into the trip`, dateText], ' or on ');
}

function describeMissingInput(cadence: CadenceStatus, rig: Rig, context: TextContext): string {
  if (cadence.status === 'not_started') return describeCadenceStatus(cadence, rig, context);
  return MISSING_USAGE_MESSAGES[cadence.kind === 'reading' ? cadence.meterKind : 'date'];
}

/** Returns "12 days overdue", "400 mi into the trip", "On Mar 1", or the input that is missing. */
export function describeTripTask(
  item: TripTaskItem,
  today: CalendarDate,
  context: TextContext,
): string {
  const { outcome, taskStatus, cadences } = item;
  if (outcome === 'due') return describeDuePoint(item, today, context.formatter);
  if (outcome === 'undetermined' && cadences[0]) {
    return describeMissingInput(cadences[0], taskStatus.rig, context);
  }
  return describeTaskStatus(taskStatus, context);
}

/** Returns the tire's pressure and age warnings, or the reading that is missing. */
export function describeTripTire(
  { outcome, tireStatus, isPastAgeLimitOnReturn }: TripTireItem,
  context: TextContext,
): string {
  if (outcome === 'undetermined') return 'No cold pressure logged';
  return joinParts([
    describePressureWarning(tireStatus, context),
    describeAgeWarning(tireStatus, context) ??
      (isPastAgeLimitOnReturn && 'Reaches your age limit on this trip'),
  ]);
}
