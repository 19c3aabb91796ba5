import { useMemo, useState } from 'react';

import { type CostBar, listYearBars } from '@/domain/cost/costBreakdown';
import { sortHomeCurrencyFirst } from '@/domain/cost/costText';
import {
  type CurrencyTotal,
  listYearTotals,
  sumCostsByCurrency,
  type YearTotal,
} from '@/domain/cost/costTotals';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import { useGarage } from '@/hooks/useGarage';

export interface CostSummary {
  yearTotals: YearTotal[];
  allTimeTotals: CurrencyTotal[];
  yearBars: CostBar<number>[];
  /** `null` selects all years. */
  year: number | null;
  /** The currency to which the bars are scaled. */
  currency: string;
  selectYear: (year: number | null) => void;
  selectCurrency: (currency: string) => void;
}

/** Totals `entries` and tracks the selected year and currency. Returns `null` if none has a cost. */
export function useCostSummary(entries: readonly ServiceEntry[]): CostSummary | null {
  const { settings } = useGarage('settings');
  const [selectedYear, selectYear] = useState<number | null>();
  const [selectedCurrency, selectCurrency] = useState<string>();
  const yearTotals = useMemo(() => listYearTotals(entries), [entries]);

  // An edit in the log can remove the selected currency or year, which restores the default.
  const allTimeTotals = sortHomeCurrencyFirst(sumCostsByCurrency(yearTotals), settings.currency);
  const chartTotal =
    allTimeTotals.find((total) => total.currency === selectedCurrency) ?? allTimeTotals[0];
  if (!chartTotal) return null;
  const { currency } = chartTotal;
  const yearBars = listYearBars(yearTotals, currency);
  const yearBar = yearBars.find((bar) => bar.key === selectedYear) ?? yearBars.at(-1);
  const year = yearBar && selectedYear !== null ? yearBar.key : null;

  return { yearTotals, allTimeTotals, yearBars, year, currency, selectYear, selectCurrency };
}
