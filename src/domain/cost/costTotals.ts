import type { ServiceEntry } from '@/domain/service/serviceEntry';
import { groupEntriesByYear } from '@/domain/service/serviceLog';
import { groupRecords } from '@/utils/records';

export interface CurrencyTotal {
  currency: string;
  costCents: number;
}

export interface YearTotal extends CurrencyTotal {
  rigId: string;
  year: number;
}

/**
 * Returns one total per currency of `costs`, ordered by currency code. Currencies are never
 * converted. A currency whose total is 0 is omitted, so the result can be empty.
 */
export function sumCostsByCurrency(costs: readonly CurrencyTotal[]): CurrencyTotal[] {
  const centsByCurrency = new Map<string, number>();
  for (const { currency, costCents } of costs) {
    if (costCents > 0)
      centsByCurrency.set(currency, (centsByCurrency.get(currency) ?? 0) + costCents);
  }
  return [...centsByCurrency]
    .map(([currency, costCents]) => ({ currency, costCents }))
    .sort((left, right) => (left.currency < right.currency ? -1 : 1));
}

/** Returns the non-zero totals per rig, year and currency. Each rig's years are in ascending order. */
export function listYearTotals(entries: readonly ServiceEntry[]): YearTotal[] {
  return [...groupRecords(entries, (entry) => entry.rigId)].flatMap(([rigId, rigEntries]) =>
    [...groupEntriesByYear(rigEntries)]
      .sort(([leftYear], [rightYear]) => leftYear - rightYear)
      .flatMap(([year, yearEntries]) =>
        sumCostsByCurrency(yearEntries).map((total) => ({ rigId, year, ...total })),
      ),
  );
}
