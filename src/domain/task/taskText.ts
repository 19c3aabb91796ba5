import {
  formatMeterValue,
  formatMeterWithConversion,
  getMeterUnit,
} from '@/domain/meter/meterText';
import type { Rig } from '@/domain/rig/rig';
import type { TextContext } from '@/domain/textContext';
import type { Formatter } from '@/utils/formatter';
import { formatCount, joinParts } from '@/utils/text';
import type {
  CadenceStatus,
  DateDueStatus,
  MeterDueStatus,
  Status,
  UnknownDueStatus,
} from './cadenceStatus';
import { findFirstDueDate, findMeterCadence, isDue, type TaskStatus } from './taskStatus';

export const STATUS_LABELS: Record<Status, string> = {
  overdue: 'Overdue',
  due_soon: 'Due soon',
  not_started: 'Not started',
  ok: 'OK',
};

const MISSING_INPUT_MESSAGES: Record<UnknownDueStatus['missingInput'], string> = {
  lastDoneDate: 'Add when it was last done',
  lastDoneMeter: 'Add the reading when it was last done',
  currentReading: 'Add the generator’s hours',
  generator: 'Paused while this rig has no generator',
};

/** Returns `null` for a negative `dueReading`: the task was overdue when its meter was replaced. */
function formatDueReading(
  { dueReading, meterKind }: MeterDueStatus,
  rig: Rig,
  context: TextContext,
): string | null {
  if (dueReading < 0) return null;
  return `at ${formatMeterWithConversion(dueReading, getMeterUnit(rig, meterKind), context)}`;
}

/** Returns "Due in 400 mi" or "12 days overdue"; `amountText` is the unsigned `remainingAmount`. */
function describeRemaining(remainingAmount: number, amountText: string, zeroText: string): string {
  if (remainingAmount === 0) return zeroText;
  return remainingAmount > 0 ? `Due in ${amountText}` : `${amountText} overdue`;
}

/** Returns "400 mi": the unsigned difference between the meter and the due reading. */
export function formatRemainingValue(
  { remainingValue, meterKind }: MeterDueStatus,
  rig: Rig,
  formatter: Formatter,
): string {
  return formatMeterValue(Math.abs(remainingValue), getMeterUnit(rig, meterKind), formatter);
}

function describeMeterDue(cadence: MeterDueStatus, rig: Rig, context: TextContext): string {
  const amountText = formatRemainingValue(cadence, rig, context.formatter);
  return joinParts([
    describeRemaining(cadence.remainingValue, amountText, 'Due now'),
    formatDueReading(cadence, rig, context),
  ]);
}

function describeDateDue(
  { status, dueDate, remainingDays }: DateDueStatus,
  formatter: Formatter,
): string {
  const dateText = formatter.formatDate(dueDate);
  if (status === 'not_started') return `Not logged yet · due ${dateText}`;
  if (!isDue(status)) return `Due ${dateText}`;
  const amountText = formatCount(Math.abs(remainingDays), 'day');
  return joinParts([describeRemaining(remainingDays, amountText, 'Due today'), dateText]);
}

/** Returns "Due in 400 mi · at 45,000 mi", "Due Mar 1, 2027", or the input that `cadence` lacks. */
export function describeCadenceStatus(
  cadence: CadenceStatus,
  rig: Rig,
  context: TextContext,
): string {
  switch (cadence.kind) {
    case 'reading':
      return describeMeterDue(cadence, rig, context);
    case 'date':
      return describeDateDue(cadence, context.formatter);
    case 'unknown':
      return MISSING_INPUT_MESSAGES[cadence.missingInput];
  }
}

/** Describes the cadence that decides the task's status. */
export function describeTaskStatus({ cadences, rig }: TaskStatus, context: TextContext): string {
  const [decidingCadence] = cadences;
  return decidingCadence
    ? describeCadenceStatus(decidingCadence, rig, context)
    : 'Add when it is due';
}

/** Returns "at 49,600 mi or Jan 7, 2028", or an empty string if no due value is known. */
export function describeDueValues({ cadences, rig }: TaskStatus, context: TextContext): string {
  const meterCadence = findMeterCadence(cadences);
  const firstDueDate = findFirstDueDate(cadences);
  return joinParts(
    [
      meterCadence && (formatDueReading(meterCadence, rig, context) ?? 'now'),
      firstDueDate && context.formatter.formatDate(firstDueDate),
    ],
    ' or ',
  );
}

/** Returns "Due at 45,000 mi or May 9, 2027, whichever is first", and any input that is missing. */
export function describeSchedule(taskStatus: TaskStatus, context: TextContext): string {
  const { cadences, status } = taskStatus;
  const dueValues = describeDueValues(taskStatus, context);
  const kinds = cadences.map((cadence) => cadence.kind);
  const suffix = kinds.includes('reading') && kinds.includes('date') ? ', whichever is first' : '';
  const unknownCadence = cadences.find((cadence) => cadence.kind === 'unknown');
  return joinParts([
    dueValues && `Due ${dueValues}${suffix}`,
    status === 'overdue' && 'Already overdue',
    unknownCadence && MISSING_INPUT_MESSAGES[unknownCadence.missingInput],
  ]);
}
