import { formatMeterValue, getMeterUnit } from '@/domain/meter/meterText';
import { getMeterKinds } from '@/domain/meter/rigMeters';
import type { Rig } from '@/domain/rig/rig';
import type { Task } from '@/domain/task/task';
import type { TextContext } from '@/domain/textContext';
import type { Formatter } from '@/utils/formatter';
import type { ServiceEntry } from './serviceEntry';

export const DONE_BY_LABELS: Record<ServiceEntry['doneBy'], string> = {
  self: 'Myself',
  shop: 'A shop',
};

/** Returns "Myself", the shop's name, or "A shop" if it has none. */
export function describeDoneBy({ doneBy, shop }: ServiceEntry): string {
  return (doneBy === 'shop' && shop) || DONE_BY_LABELS[doneBy];
}

export function formatCost(entry: ServiceEntry, { formatter, settings }: TextContext): string {
  return formatter.formatMoney(entry.costCents, entry.currency, settings.currency);
}

/** Returns one reading of `entry` for a row: the hours for generator work, else the distance. */
export function formatPrimaryReading(
  entry: ServiceEntry,
  rig: Rig,
  formatter: Formatter,
): string | undefined {
  const readings = getMeterKinds(rig).flatMap((meterKind) => {
    const value = entry[meterKind];
    return value === null ? [] : formatMeterValue(value, getMeterUnit(rig, meterKind), formatter);
  });
  return readings.at(entry.system === 'generator' ? -1 : 0);
}

/** Returns the description of a service for which the owner entered none. */
export function joinTaskTitles(linkedTasks: readonly Task[]): string {
  return linkedTasks.map((task) => task.title).join(', ');
}
