import type { TextContext } from '@/domain/textContext';
import type { CurrencyTotal } from './costTotals';

export function formatCost(
  { costCents, currency }: CurrencyTotal,
  { formatter, settings }: TextContext,
): string {
  return formatter.formatMoney(costCents, currency, settings.currency);
}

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
export function formatTotals(totals: readonly CurrencyTotal[], context: TextContext): string[] {
  const { currency } = context.settings;
  if (totals.length === 0) return [formatCost({ costCents: 0, currency }, context)];
  return sortHomeCurrencyFirst(totals, currency).map((total) => formatCost(total, context));
}

/** "2026, $110.50, CAD 20.00": the spoken name of an element that shows `totals`. */
export function describeTotals(
  label: string,
  totals: readonly CurrencyTotal[],
  context: TextContext,
): string {
  return [label, ...formatTotals(totals, context)].join(', ');
}
