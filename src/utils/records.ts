interface Identified {
  id: string;
}

export function findById<T extends Identified>(
  records: readonly T[],
  id: string | null | undefined,
): T | undefined {
  return records.find((record) => record.id === id);
}

export function getById<T extends Identified>(records: readonly T[], id: string): T {
  const record = findById(records, id);
  if (!record) throw new Error(`No record has id "${id}".`);
  return record;
}

export function collectIds(records: readonly Identified[]): Set<string> {
  return new Set(records.map((record) => record.id));
}

/** Replaces the record with the ID of `record`, or appends `record` if there is none. */
export function upsertRecord<T extends Identified>(records: T[], record: T): T[] {
  return findById(records, record.id)
    ? mapRecords(records, (existing) => (existing.id === record.id ? record : existing))
    : [...records, record];
}

/** Returns `records` itself if `additions` is empty. */
export function appendRecords<T>(records: T[], additions: readonly T[]): T[] {
  return additions.length === 0 ? records : [...records, ...additions];
}

export function updateRecord<T extends Identified>(
  records: T[],
  id: string,
  fields: Partial<T>,
): T[] {
  return mapRecords(records, (record) => (record.id === id ? { ...record, ...fields } : record));
}

/** Like `map`, but returns `records` itself if no element changes, so storage skips the write. */
export function mapRecords<T>(records: T[], transform: (record: T) => T): T[] {
  const result = records.map(transform);
  return result.every((record, index) => record === records[index]) ? records : result;
}

/** Removes the matches of `predicate`. Returns `records` itself if there is no match. */
export function removeRecords<T>(records: T[], predicate: (record: T) => boolean): T[] {
  const result = records.filter((record) => !predicate(record));
  return result.length === records.length ? records : result;
}

/** Groups `records` by key, keeping their order. Hermes lacks `Map.groupBy`. */
export function groupRecords<T, Key>(
  records: readonly T[],
  getKey: (record: T) => Key,
): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const record of records) {
    const key = getKey(record);
    const group = groups.get(key);
    if (group) group.push(record);
    else groups.set(key, [record]);
  }
  return groups;
}
