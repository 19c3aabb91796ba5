import type { Task } from '@/domain/task/task';
import { foldText } from '@/utils/foldText';
import type { ServiceEntry } from './serviceEntry';

/** The searchable text of each entry, in the entries' order. */
type SearchIndex = { entry: ServiceEntry; text: string }[];

/** The iOS keyboard types a typographic apostrophe, where imported text has a plain one. */
export function toSearchText(text: string): string {
  return foldText(text).replaceAll('’', "'");
}

export function createSearchIndex(
  entries: readonly ServiceEntry[],
  tasks: readonly Task[],
): SearchIndex {
  const titlesById = new Map(tasks.map((task) => [task.id, task.title]));
  return entries.map((entry) => {
    let text = `${entry.description} ${entry.parts} ${entry.shop ?? ''} ${entry.notes}`;
    for (const taskId of entry.taskIds) text += ` ${titlesById.get(taskId) ?? ''}`;
    return { entry, text: toSearchText(text) };
  });
}

/** Returns the entries that contain every word of `query`, ignoring case and accents. */
export function searchEntries(index: SearchIndex, query: string): ServiceEntry[] {
  let matches = index;
  for (const word of toSearchText(query).trim().split(/\s+/)) {
    matches = matches.filter(({ text }) => text.includes(word));
  }
  return matches.map(({ entry }) => entry);
}
