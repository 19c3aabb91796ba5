import type { RigSystem } from '@/domain/rig/rigSystem';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import { getYear } from '@/utils/calendarDate';
import { groupRecords } from '@/utils/records';
import { type CurrencyTotal, sumCostsByCurrency, type YearTotal } from './costTotals';

/** One bar of a chart. A chart is scaled to one currency, because currencies are not comparable. */
export interface CostBar<Key> {
  key: Key;
  totals: CurrencyTotal[];
  /** The total in the chart's currency relative to the largest such total, from 0 to 1. */
  fraction: number;
}

/** A longer gap between years with costs gets no empty bars, so a mistyped year adds only one. */
const MAX_GAP_YEAR_COUNT = 10;

function createBars<Key>(groups: [Key, CurrencyTotal[]][], currency: string): CostBar<Key>[] {
  const sums = groups.map(([key, costs]) => {
    const totals = sumCostsByCurrency(costs);
    const costCents = totals.find((total) => total.currency === currency)?.costCents ?? 0;
    return { key, totals, costCents };
  });
  const maxCents = Math.max(1, ...sums.map(({ costCents }) => costCents));
  return sums.map(({ key, totals, costCents }) => ({
    key,
    totals,
    fraction: costCents / maxCents,
  }));
}

/** Returns a bar per year from the first year of `yearTotals` to the last, in ascending order. */
export function listYearBars(
  yearTotals: readonly YearTotal[],
  currency: string,
): CostBar<number>[] {
  const totalsByYear = groupRecords(yearTotals, ({ year }) => year);
  const costYears = [...totalsByYear.keys()].sort((left, right) => left - right);
  const years = costYears.flatMap((year, index) => {
    const gapYearCount = (costYears[index + 1] ?? Infinity) - year - 1;
    if (gapYearCount > MAX_GAP_YEAR_COUNT) return [year];
    return Array.from({ length: gapYearCount + 1 }, (_, offset) => year + offset);
  });
  return createBars(
    years.map((year) => [year, totalsByYear.get(year) ?? []]),
    currency,
  );
}

/** Returns a bar per system with a cost in `year`, or in any year if it is `null`, largest first. */
export function listSystemBars(
  entries: readonly ServiceEntry[],
  year: number | null,
  currency: string,
): CostBar<RigSystem>[] {
  const costEntries = entries.filter(
    (entry) => entry.costCents > 0 && (year === null || getYear(entry.date) === year),
  );
  const entriesBySystem = groupRecords(costEntries, (entry) => entry.system);
  return createBars([...entriesBySystem], currency).sort(
    (left, right) => right.fraction - left.fraction,
  );
}
