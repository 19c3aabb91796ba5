import { DISTANCE_UNIT_LABELS } from '@/domain/units';
import type { Formatter } from '@/utils/formatter';
import { formatList } from '@/utils/text';
import { quoteCell } from './cells/cellExcerpt';
import { type ColumnRole, listColumnIndexes } from './columnRole';
import { getColumnName, type TableBlock } from './csvTable';
import type { ImportPreview, ImportTarget } from './importPreview';
import type { RowSelection } from './rowSelection';

type Columns = Pick<TableBlock, 'headers' | 'columnRoles'>;

/** Returns why no row can be read under `columnRoles`, or `null` if rows can be. */
export function describeMissingColumn(columnRoles: readonly ColumnRole[]): string | null {
  return columnRoles.length === 0 || columnRoles.includes('date')
    ? null
    : 'No column is marked as the date. Choose the date column, or head it “Date” in the file.';
}

function describeCostColumns({ headers, columnRoles }: Columns): string | null {
  const listNames = (role: ColumnRole): string[] =>
    listColumnIndexes(columnRoles, role).map((index) => quoteCell(getColumnName(headers, index)));
  const totalNames = formatList(listNames('cost'));
  const partNames = formatList(listNames('costPart'));

  if (!partNames) return totalNames ? null : 'No column is marked as the cost, so each cost is 0.';
  if (!totalNames) return `Each cost is the sum of ${partNames}.`;
  return `Each cost comes from ${totalNames}, or from ${partNames} where that is empty.`;
}

/** Returns the decisions that the owner should check before importing. */
export function listImportNotices(
  columns: Columns,
  { units, newEntries, totals }: ImportPreview,
  { rig, homeCurrency }: Omit<ImportTarget, 'existingEntries'>,
): string[] {
  if (newEntries.length === 0) return [];
  const foreignCurrencies = totals
    .map((total) => total.currency)
    .filter((currency) => currency !== homeCurrency);
  const rigUnitName = DISTANCE_UNIT_LABELS[rig.odoUnit].toLowerCase();

  return [
    !columns.columnRoles.includes('description') && 'No column is marked as the description.',
    describeCostColumns(columns),
    foreignCurrencies.length > 0 &&
      `Costs in ${formatList(foreignCurrencies)} are totaled separately, not converted to ${homeCurrency}.`,
    units.distanceUnit !== rig.odoUnit &&
      `Distances are converted to ${rigUnitName}, which ${rig.name} uses.`,
    !rig.hasGenerator &&
      newEntries.some((entry) => entry.genHours !== null) &&
      `Generator hours are kept, but hidden while ${rig.name} has no generator.`,
  ].filter((notice) => typeof notice === 'string');
}

/** Returns "Skipping 12 fuel rows and 1 expense.", or `null` if no row is skipped. */
export function describeSkippedRows(
  { rowCounts, otherVehicleRowCount }: RowSelection,
  includesExpenses: boolean,
  formatter: Formatter,
): string | null {
  const parts = [
    rowCounts.fuel > 0 && formatter.formatGroupedCount(rowCounts.fuel, 'fuel row'),
    !includesExpenses &&
      rowCounts.expense > 0 &&
      formatter.formatGroupedCount(rowCounts.expense, 'expense'),
    rowCounts.other > 0 &&
      formatter.formatGroupedCount(rowCounts.other, 'purchase or other record'),
    otherVehicleRowCount > 0 &&
      `${formatter.formatGroupedCount(otherVehicleRowCount, 'row')} of other vehicles`,
  ].filter((part) => part !== false);
  return parts.length > 0 ? `Skipping ${formatList(parts)}.` : null;
}

/** Summarizes the unreadable rows and the duplicates. Returns `null` if there are none. */
export function describeOmittedRows(
  { errors, duplicates }: ImportPreview,
  formatter: Formatter,
): string | null {
  const conflictCount = duplicates.filter((duplicate) => duplicate.hasDifferentCost).length;
  const conflictText =
    conflictCount > 0 ? ` (${formatter.formatNumber(conflictCount)} with a different cost)` : '';
  const parts = [
    errors.length > 0 && `${formatter.formatGroupedCount(errors.length, 'row')} that can’t be read`,
    duplicates.length > 0 &&
      `${formatter.formatGroupedCount(duplicates.length, 'row')} already in the log${conflictText}`,
  ].filter((part) => part !== false);
  return parts.length > 0 ? `Leaving out ${formatList(parts)}. See the list below.` : null;
}
