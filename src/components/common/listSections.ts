import type { Task } from '@/domain/task/task';

export interface ListSection<Item> {
  /** Unique within the list. */
  title: string;
  items: readonly Item[];
}

export function createYearSections<Item>(itemsByYear: Map<number, Item[]>): ListSection<Item>[] {
  return [...itemsByYear].map(([year, items]) => ({ title: String(year), items }));
}

export function areSectionsEmpty(sections: readonly ListSection<unknown>[]): boolean {
  return sections.every(({ items }) => items.length === 0);
}

/** The `getKey` of a `GroupedList` whose items are stored records. */
export function getRecordKey({ id }: { id: string }): string {
  return id;
}

export function getTaskKey({ task }: { task: Task }): string {
  return task.id;
}
