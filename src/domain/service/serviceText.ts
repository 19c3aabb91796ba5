import { isEmptyReading } from '@/domain/meter/meterReading';
import { formatMeterValue, getMeterUnit } from '@/domain/meter/meterText';
import { getMeterKinds } from '@/domain/meter/rigMeters';
import type { Rig } from '@/domain/rig/rig';
import { RIG_SYSTEM_LABELS } from '@/domain/rig/rigSystem';
import type { Task } from '@/domain/task/task';
import type { Formatter } from '@/utils/formatter';
import { formatCount, formatList, joinParts } from '@/utils/text';
import type { ServiceEntry } from './serviceEntry';

export const DONE_BY_LABELS: Record<ServiceEntry['doneBy'], string> = {
  self: 'Myself',
  shop: 'A shop',
};

/** An imported entry can lack a description. */
export function getServiceTitle({
  description,
  system,
}: Pick<ServiceEntry, 'description' | 'system'>): string {
  return description || RIG_SYSTEM_LABELS[system];
}

/** Returns "Myself", the shop's name, or "A shop" if it has none. */
export function describeDoneBy({ doneBy, shop }: ServiceEntry): string {
  return (doneBy === 'shop' && shop) || DONE_BY_LABELS[doneBy];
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

/** Returns the message of the dialog that asks before deleting `entry`. */
export function describeServiceDeletion(
  entry: ServiceEntry,
  receiptCount: number,
  dependentTasks: readonly Task[],
): string {
  const deletedItems = ['the service'];
  if (!isEmptyReading(entry)) deletedItems.push('its meter reading');
  if (receiptCount > 0) deletedItems.push(formatCount(receiptCount, 'receipt photo'));
  const titles = formatList(dependentTasks.map((task) => `“${task.title}”`));
  return joinParts(
    [
      `This deletes ${formatList(deletedItems)}.`,
      titles && `${titles} will still count as done, so check the last-done date afterward.`,
    ],
    ' ',
  );
}

/** Returns "Mar 1, 2025 to Apr 18, 2025", a single date, or "" if `entries` is empty. */
export function formatEntryDateRange(
  entries: readonly Pick<ServiceEntry, 'date'>[],
  formatter: Formatter,
): string {
  if (!entries[0]) return '';
  let firstDate = entries[0].date;
  let lastDate = firstDate;
  for (const { date } of entries) {
    if (date < firstDate) firstDate = date;
    if (date > lastDate) lastDate = date;
  }
  return [...new Set([firstDate, lastDate])].map(formatter.formatDate).join(' to ');
}
