import { isDateCell } from '../cells/dateCell';
import { toWords } from '../cells/textCell';
import type { ColumnRole } from '../columnRole';
import { type CsvRow, getCell, type RowKind, type TableRow, toTableRow } from '../csvTable';

const TOTAL_WORD = /\b((sub)?totals?|sum|summe|gesamt\w*|average)\b/i;
const TOTAL_LABEL =
  /^(\d{4} )?((grand|sub|year|yearly|annual|monthly|running|ytd)[ -]?)?(totals?|sum|summe|gesamt|average)( (for|costs?|spent|to date|\d{4}))*:?$/i;
const YEAR = /^(19|20)\d\d$/;
const FUEL_VOLUME_HEADER = /\b(gallons|gal|liters|litres|fuel ?consumed)\b/;
const FUEL_DESCRIPTION = /^(fuel|gas|gasoline|diesel|petrol|fill[ -]?up)?$/i;
const EXPENSE_CATEGORY =
  /^(fuel|fill[ -]?up|expense|insurance|registration|toll|parking|camping|campground)s?$/i;

/** Classifies `rows` and drops those that are not records: totals and year headings. */
export function classifyRows(
  rows: readonly CsvRow[],
  headers: readonly string[],
  columnRoles: readonly ColumnRole[],
): TableRow[] {
  const dateIndex = columnRoles.indexOf('date');
  const descriptionIndex = columnRoles.indexOf('description');
  const headerWords = headers.map(toWords);
  const volumeIndex = headerWords.findIndex((words) => FUEL_VOLUME_HEADER.test(words));
  const categoryIndex = headerWords.findIndex((words) => /\b(type|category)$/.test(words));

  function isSummaryRow(row: CsvRow): boolean {
    const dateCell = getCell(row, dateIndex);
    if (TOTAL_WORD.test(dateCell) || TOTAL_LABEL.test(getCell(row, descriptionIndex))) return true;
    if (dateCell !== '' && !YEAR.test(dateCell)) return false;

    const cells = row.cells.filter(Boolean);
    if (cells.some(isDateCell)) return false;
    const isUnlabeledTotal = row === rows.at(-1) && !/[a-z]/i.test(cells.join(''));
    return (
      (isUnlabeledTotal && getCell(row, descriptionIndex) === '') ||
      YEAR.test(cells.join()) ||
      cells.some((cell) => TOTAL_LABEL.test(cell))
    );
  }

  function getKind(row: CsvRow): RowKind {
    const hasVolume = /[1-9]/.test(getCell(row, volumeIndex));
    if (hasVolume && FUEL_DESCRIPTION.test(getCell(row, descriptionIndex))) return 'fuel';
    return EXPENSE_CATEGORY.test(getCell(row, categoryIndex)) ? 'expense' : 'service';
  }

  return rows.filter((row) => !isSummaryRow(row)).map((row) => toTableRow(row, getKind(row)));
}
