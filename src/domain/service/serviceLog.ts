import type { RigSystem } from '@/domain/rig/rigSystem';
import { getYear } from '@/utils/calendarDate';
import { groupRecords } from '@/utils/records';
import type { ServiceEntry } from './serviceEntry';

/** `null` matches every entry. */
export interface LogFilter {
  system: RigSystem | null;
  year: number | null;
}

/** Returns a sorted copy of `entries`: by date, then by index, both descending. */
export function sortNewestFirst(entries: readonly ServiceEntry[]): ServiceEntry[] {
  // Sorting the distinct dates needs no comparator callback, which is slow on an interpreter.
  const entriesByDate = groupRecords(entries, (entry) => entry.date);
  return [...entriesByDate.keys()]
    .sort()
    .flatMap((date) => entriesByDate.get(date) ?? [])
    .reverse();
}

export function listRigEntries(entries: readonly ServiceEntry[], rigId: string): ServiceEntry[] {
  return entries.filter((entry) => entry.rigId === rigId);
}

/** Returns the entries linked to the task with `taskId`, newest first. */
export function listTaskEntries(entries: readonly ServiceEntry[], taskId: string): ServiceEntry[] {
  return sortNewestFirst(entries.filter((entry) => entry.taskIds.includes(taskId)));
}

export function filterEntries(
  entries: readonly ServiceEntry[],
  { system, year }: LogFilter,
): ServiceEntry[] {
  return entries.filter(
    (entry) =>
      (system === null || entry.system === system) &&
      (year === null || getYear(entry.date) === year),
  );
}

/** Groups `entries` by the year of their date, keeping their order. */
export function groupEntriesByYear(entries: readonly ServiceEntry[]): Map<number, ServiceEntry[]> {
  return groupRecords(entries, (entry) => getYear(entry.date));
}
