import { COLLECTION_NAMES, type Garage, garageSchema } from './garage';

/** Skips the common prefix, which is all of `previous` after an append. */
function listNewRecords(previous: readonly object[], next: readonly object[]): object[] {
  const startIndex = next.findIndex((record, index) => record !== previous[index]);
  if (startIndex === -1) return [];
  const previousRecords = new Set(previous.slice(startIndex));
  return next.slice(startIndex).filter((record) => !previousRecords.has(record));
}

/** Throws if `next` has a new or changed record that the next load would reject. */
export function validateChange(previous: Garage, next: Garage): void {
  if (next.settings !== previous.settings) garageSchema.shape.settings.parse(next.settings);
  for (const name of COLLECTION_NAMES) {
    if (next[name] === previous[name]) continue;
    garageSchema.shape[name].parse(listNewRecords(previous[name], next[name]));
  }
}
