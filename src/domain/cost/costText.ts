import type { TextContext } from '@/domain/textContext';
import type { CurrencyTotal } from './costTotals';

export function sortHomeCurrencyFirst(
  totals: readonly CurrencyTotal[],
  homeCurrency: string,
): CurrencyTotal[] {
  return [
    ...totals.filter(({ currency }) => currency === homeCurrency),
    ...totals.filter(({ currency }) => currency !== homeCurrency),
  ];
}

/** Returns one amount per currency, the Settings currency first, or ["$0.00"] for no totals. */
export function formatTotals(
  totals: readonly CurrencyTotal[],
  { formatter, settings }: TextContext,
): string[] {
  if (totals.length === 0) return [formatter.formatMoney(0, settings.currency, settings.currency)];
  return sortHomeCurrencyFirst(totals, settings.currency).map(({ costCents, currency }) =>
    formatter.formatMoney(costCents, currency, settings.currency),
  );
}

/** "2026, $110.50, CAD 20.00": the spoken name of an element that shows `totals`. */
export function describeTotals(
  label: string,
  totals: readonly CurrencyTotal[],
  context: TextContext,
): string {
  return [label, ...formatTotals(totals, context)].join(', ');
}
