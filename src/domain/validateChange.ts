import { COLLECTION_NAMES, type Garage, garageSchema } from './garage';

/** Throws if `next` has a new or changed record that the next load would reject. */
export function validateChange(previous: Garage, next: Garage): void {
  if (next.settings !== previous.settings) garageSchema.shape.settings.parse(next.settings);
  for (const name of COLLECTION_NAMES) {
    if (next[name] === previous[name]) continue;
    const previousRecords = new Set<object>(previous[name]);
    garageSchema.shape[name].parse(next[name].filter((record) => !previousRecords.has(record)));
  }
}
