import { isTrailer, type Rig } from '@/domain/rig/rig';
import { convertDistance, type DistanceUnit } from '@/domain/units';
import type { TextContext } from '@/domain/textContext';
import type { Formatter } from '@/utils/formatter';
import { joinParts } from '@/utils/text';
import type { MeterKind, MeterValues } from './meterReading';
import { getMeterKinds } from './rigMeters';

type MeterUnit = DistanceUnit | 'h';

export function getMeterUnit(rig: Pick<Rig, 'odoUnit'>, meterKind: MeterKind): MeterUnit {
  return meterKind === 'genHours' ? 'h' : rig.odoUnit;
}

export function getMeterLabel(rig: Pick<Rig, 'type'>, meterKind: MeterKind): string {
  if (meterKind === 'genHours') return 'Generator';
  return isTrailer(rig) ? 'Distance towed' : 'Odometer';
}

/** Returns "5,000 mi". */
export function formatMeterValue(value: number, unit: MeterUnit, formatter: Formatter): string {
  return `${formatter.formatNumber(value)} ${unit}`;
}

/** Returns `value` in the distance unit of Settings, or `null` if `unit` needs no conversion. */
export function formatConversion(
  value: number,
  unit: MeterUnit,
  { formatter, settings }: TextContext,
): string | null {
  if (unit === 'h' || unit === settings.distanceUnit) return null;
  const convertedValue = Math.round(convertDistance(value, unit, settings.distanceUnit));
  return formatMeterValue(convertedValue, settings.distanceUnit, formatter);
}

/** Returns "5,000 mi", or "5,000 mi (8,047 km)" if Settings has the other distance unit. */
export function formatMeterWithConversion(
  value: number,
  unit: MeterUnit,
  context: TextContext,
): string {
  const valueText = formatMeterValue(value, unit, context.formatter);
  const conversionText = formatConversion(value, unit, context);
  return conversionText ? `${valueText} (${conversionText})` : valueText;
}

/** Returns "44,600 mi · 312 h" for a rig's meters, a reading or a service entry. */
export function describeRigMeters(rig: Rig, values: MeterValues, context: TextContext): string {
  return joinParts(
    getMeterKinds(rig).map((meterKind) => {
      const value = values[meterKind];
      return (
        value !== null && formatMeterWithConversion(value, getMeterUnit(rig, meterKind), context)
      );
    }),
  );
}
