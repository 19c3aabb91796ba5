import type { MeterKind, MeterReading } from '@/domain/meter/meterReading';
import { getMeterDate, getRigMeters } from '@/domain/meter/rigMeters';
import type { Rig } from '@/domain/rig/rig';
import type { RigSystem } from '@/domain/rig/rigSystem';
import type { Task } from '@/domain/task/task';
import { isDue, type TaskStatus } from '@/domain/task/taskStatus';
import type { CalendarDate } from '@/utils/calendarDate';
import type { ServiceEntry } from './serviceEntry';
import { listTaskEntries, sortNewestFirst } from './serviceLog';
import { toSearchText } from './serviceSearch';

const MAX_SHOP_COUNT = 4;
const MAX_TASK_COUNT = 3;

/** Returns each shop once, in its latest spelling, most recently used first. */
export function listShops(entries: readonly ServiceEntry[]): string[] {
  const spellings = new Set(
    sortNewestFirst(entries.filter((entry) => entry.shop)).map((entry) => entry.shop ?? ''),
  );
  const shopsByKey = new Map<string, string>();
  for (const shop of spellings) {
    const key = toSearchText(shop);
    if (!shopsByKey.has(key)) shopsByKey.set(key, shop);
  }
  return [...shopsByKey.values()];
}

/** Returns up to `MAX_SHOP_COUNT` of `shops` that complete `typedText`. */
export function suggestShops(shops: readonly string[], typedText: string): string[] {
  const query = toSearchText(typedText).trim();
  return shops
    .filter((shop) => shop !== typedText && toSearchText(shop).includes(query))
    .slice(0, MAX_SHOP_COUNT);
}

/** Returns the parts last recorded for each task of `service`, one line per distinct text. */
export function suggestParts(
  entries: readonly ServiceEntry[],
  service: Pick<ServiceEntry, 'id' | 'taskIds'>,
): string {
  const candidates = entries.filter((entry) => entry.parts !== '' && entry.id !== service.id);
  const lines = service.taskIds.flatMap((taskId) => {
    const [latestEntry] = listTaskEntries(candidates, taskId);
    return latestEntry?.parts ?? [];
  });
  return [...new Set(lines)].join('\n');
}

/** Returns the tasks to offer without "More…": all of a short list, otherwise the most urgent due ones. */
export function suggestTasks(taskStatuses: readonly TaskStatus[]): Task[] {
  return taskStatuses
    .filter(({ status }) => taskStatuses.length <= MAX_TASK_COUNT || isDue(status))
    .slice(0, MAX_TASK_COUNT)
    .map(({ task }) => task);
}

export function suggestSystem(firstLinkedTask: Task | undefined): RigSystem {
  return firstLinkedTask?.system ?? 'other';
}

/** Returns the current value of the meter, or `null` if it was read after `serviceDate`. */
export function suggestMeterValue(
  readings: readonly MeterReading[],
  rig: Rig,
  meterKind: MeterKind,
  serviceDate: CalendarDate,
): number | null {
  if (getMeterDate(readings, rig, meterKind) > serviceDate) return null;
  return getRigMeters(readings, rig)[meterKind];
}
