import { formatTotals, sortHomeCurrencyFirst } from '@/domain/cost/costText';
import { sumCostsByCurrency } from '@/domain/cost/costTotals';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import { groupEntriesByYear } from '@/domain/service/serviceLog';
import { describeRange } from '@/domain/serviceBook/dateRange';
import type { ServiceBook } from '@/domain/serviceBook/serviceBook';
import type { TextContext } from '@/domain/textContext';
import { joinParts } from '@/utils/text';
import { type Content, html } from './markup';
import { renderTable } from './table';

/** Returns "$110.50 + CAD 20.00", or an empty string if no entry has a cost. */
export function formatSubtotal(entries: ServiceEntry[], context: TextContext): string {
  const totals = sumCostsByCurrency(entries);
  return totals.length > 0 ? formatTotals(totals, context).join(' + ') : '';
}

/** Renders nothing if no entry has a cost. */
export function renderTotals({ entries, range }: ServiceBook, context: TextContext): Content {
  const totals = sortHomeCurrencyFirst(sumCostsByCurrency(entries), context.settings.currency);
  if (totals.length === 0) return null;

  const table = renderTable({
    title: 'Totals',
    note: joinParts([
      describeRange(range, context.formatter),
      totals.length > 1 && 'Currencies are not converted',
    ]),
    columns: [
      { label: 'Year', widthPercent: 30 },
      { label: 'Entries', widthPercent: 15 },
      { label: 'Cost', widthPercent: 55, isNumeric: true },
    ],
    rows: [...groupEntriesByYear(entries)].map(([year, yearEntries]) => [
      year,
      yearEntries.length,
      formatSubtotal(yearEntries, context),
    ]),
    totalRows: totals.map((total) => [
      `Total in ${total.currency}`,
      null,
      formatTotals([total], context),
    ]),
  });
  return html`<div class="unbroken">${table}</div>`;
}
