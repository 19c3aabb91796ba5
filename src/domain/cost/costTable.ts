import type { Rig } from '@/domain/rig/rig';
import { groupRecords } from '@/utils/records';
import { type CurrencyTotal, sumCostsByCurrency, type YearTotal } from './costTotals';

export interface CostCell {
  /** `null` in the row that totals every rig. */
  rigId: string | null;
  rowLabel: string;
  totals: CurrencyTotal[];
}

interface CostColumn {
  label: string;
  /** One cell per rig, then the total of every rig. */
  cells: CostCell[];
}

/** The all-time column, then one column per year with a cost, newest first. */
export type CostColumns = [CostColumn, ...CostColumn[]];

function buildColumn(
  label: string,
  rigs: readonly Rig[],
  yearTotals: readonly YearTotal[],
): CostColumn {
  const rigCells = rigs.map((rig) => ({
    rigId: rig.id,
    rowLabel: rig.name,
    totals: sumCostsByCurrency(yearTotals.filter(({ rigId }) => rigId === rig.id)),
  }));
  const totalCell = { rigId: null, rowLabel: 'All rigs', totals: sumCostsByCurrency(yearTotals) };
  return { label, cells: [...rigCells, totalCell] };
}

export function buildCostColumns(
  rigs: readonly Rig[],
  yearTotals: readonly YearTotal[],
): CostColumns {
  const yearColumns = [...groupRecords(yearTotals, ({ year }) => year)]
    .sort(([leftYear], [rightYear]) => rightYear - leftYear)
    .map(([year, totals]) => buildColumn(String(year), rigs, totals));
  return [buildColumn('All time', rigs, yearTotals), ...yearColumns];
}
