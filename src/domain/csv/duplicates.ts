import type { ServiceEntry } from '@/domain/service/serviceEntry';
import { groupRecords } from '@/utils/records';
import type { ImportEntry } from './importUnits';

export interface Duplicate {
  entry: ImportEntry;
  existingEntry: ServiceEntry;
  hasDifferentCost: boolean;
}

type ComparedEntry = ImportEntry | ServiceEntry;

function getMatchKey({ date, odometer, description }: ComparedEntry): string {
  return `${date}/${odometer}/${description.trim().replace(/\s+/g, ' ').toLowerCase()}`;
}

function getCostMatchKey(entry: ComparedEntry): string {
  const currency = entry.costCents === 0 ? '' : entry.currency;
  return `${entry.costCents}${currency}/${getMatchKey(entry)}`;
}

/**
 * Separates the `entries` that match one of `existingEntries` on date, odometer and description.
 * An existing entry matches one row at most, preferably one with the same cost. Duplicates whose
 * cost differs are listed first.
 */
export function separateDuplicates(
  entries: ImportEntry[],
  existingEntries: readonly ServiceEntry[],
): { newEntries: ImportEntry[]; duplicates: Duplicate[] } {
  const unmatchedEntries = new Set(existingEntries);
  let newEntries = entries;

  function extractMatches(hasDifferentCost: boolean): Duplicate[] {
    if (unmatchedEntries.size === 0) return [];
    const getKey = hasDifferentCost ? getMatchKey : getCostMatchKey;
    const candidatesByKey = groupRecords([...unmatchedEntries], getKey);
    const matches: Duplicate[] = [];
    newEntries = newEntries.filter((entry) => {
      const existingEntry = candidatesByKey.get(getKey(entry))?.pop();
      if (!existingEntry) return true;
      unmatchedEntries.delete(existingEntry);
      matches.push({ entry, existingEntry, hasDifferentCost });
      return false;
    });
    return matches;
  }

  const sameCostMatches = extractMatches(false);
  const differentCostMatches = extractMatches(true);
  return { newEntries, duplicates: [...differentCostMatches, ...sameCostMatches] };
}
