import type { Rig } from '@/domain/rig/rig';
import type { Formatter } from '@/utils/formatter';
import { joinParts } from '@/utils/text';
import { formatMeterValue, getMeterUnit } from './meterText';
import type { ReadingConflict } from './readingConflicts';

/** Returns the message of the dialog that asks about `conflict`. */
export function describeConflict(
  conflict: ReadingConflict,
  rig: Rig,
  formatter: Formatter,
): string {
  const { value, previousValue, previousDate, previousReading } = conflict;
  const formatValue = (amount: number): string =>
    formatMeterValue(amount, getMeterUnit(rig, conflict.meterKind), formatter);
  const previousText = `the last reading for ${rig.name}, ${formatValue(previousValue)} on ${formatter.formatDate(previousDate)}`;

  if (conflict.kind === 'jump') {
    return `${formatValue(value)} is ${formatValue(value - previousValue)} more than ${previousText}.`;
  }
  return joinParts(
    [
      `${formatValue(value)} is below ${previousText}.`,
      previousReading?.serviceId &&
        `If that was a mistake, the service logged with it changes to ${formatValue(value)} too.`,
      'If the meter was replaced, each task keeps what it has left to run.',
    ],
    ' ',
  );
}
