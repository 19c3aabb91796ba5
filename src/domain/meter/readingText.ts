import type { Garage } from '@/domain/garage';
import type { Rig } from '@/domain/rig/rig';
import { describeUnchangedTrailers } from '@/domain/rig/towingText';
import type { Formatter } from '@/utils/formatter';
import { formatCount, joinParts } from '@/utils/text';
import type { MeterReading } from './meterReading';
import { getReplacedValue } from './meterReplacement';
import { describeRigMeters, formatMeterValue, getMeterUnit } from './meterText';
import { deleteReading } from './readingChanges';
import type { ReadingConflict } from './readingConflicts';
import { getMeterKinds, getRigMeters } from './rigMeters';

/** Returns the message of the dialog that asks about `conflict`. */
export function describeConflict(
  conflict: ReadingConflict,
  rig: Rig,
  rigs: readonly Rig[],
  formatter: Formatter,
): string {
  const { value, previousValue, previousDate, previousReadings } = conflict;
  const formatValue = (amount: number): string =>
    formatMeterValue(amount, getMeterUnit(rig, conflict.meterKind), formatter);
  const previousText = `the last reading for ${rig.name}, ${formatValue(previousValue)} on ${formatter.formatDate(previousDate)}`;

  if (conflict.kind === 'jump') {
    return `${formatValue(value)} is ${formatValue(value - previousValue)} more than ${previousText}.`;
  }
  const serviceCount = previousReadings.filter(({ serviceId }) => serviceId !== null).length;
  return joinParts(
    [
      `${formatValue(value)} is below ${previousText}.`,
      serviceCount > 0 &&
        `If that was a mistake, ${formatCount(serviceCount, 'service')} logged with it will change to ${formatValue(value)} too.`,
      'If the meter was replaced, each task keeps what it has left to run.',
      conflict.meterKind === 'odometer' && describeUnchangedTrailers(rigs, rig.id),
    ],
    ' ',
  );
}

/** Returns "Meter replaced at 88,000 mi", or an empty string if `reading` records no replacement. */
export function describeReplacements(
  reading: MeterReading,
  rig: Rig,
  formatter: Formatter,
): string {
  return joinParts(
    getMeterKinds(rig).map((meterKind) => {
      const replacedValue = getReplacedValue(reading, meterKind);
      if (replacedValue === null) return null;
      return `Meter replaced at ${formatMeterValue(replacedValue, getMeterUnit(rig, meterKind), formatter)}`;
    }),
  );
}

/** Returns the message of the dialog that asks before deleting `reading`. */
export function describeReadingDeletion(
  garage: Garage,
  reading: MeterReading,
  rig: Rig,
  formatter: Formatter,
): string {
  const describeMeters = ({ meterReadings, settings }: Garage): string =>
    describeRigMeters(rig, getRigMeters(meterReadings, rig), { formatter, settings });
  const metersText = describeMeters(deleteReading(garage, reading.id));
  return joinParts(
    [
      `${rig.name} ${metersText === describeMeters(garage) ? 'stays at' : 'goes back to'} ${metersText}.`,
      reading.serviceId &&
        'The service stays in the log without this reading, and its tasks don’t change.',
    ],
    ' ',
  );
}
