import { isDateCell } from '../cells/dateCell';
import { type CsvRow, type CsvTable, getCell } from '../csvTable';

const TOTAL_WORD = /\b((sub)?totals?|sum|summe|gesamt\w*|average)\b/i;
const TOTAL_LABEL =
  /^(\d{4} )?((grand|sub|year|yearly|annual|monthly|running|ytd)[ -]?)?(totals?|sum|summe|gesamt|average)( (for|maintenance|costs?|expenses|spent|to date|\d{4}))*:?$/i;
const YEAR = /^(19|20)\d\d$/;

/** Removes totals and year headings. Any other row without a date stays, to be reported. */
export function removeSummaryRows(table: CsvTable): CsvTable {
  const dateIndex = table.columnRoles.indexOf('date');
  const descriptionIndex = table.columnRoles.indexOf('description');
  const odometerIndex = table.columnRoles.indexOf('odometer');

  function isSummaryRow(row: CsvRow): boolean {
    const dateCell = getCell(row, dateIndex);
    const description = getCell(row, descriptionIndex);
    if (dateCell !== '' && !YEAR.test(dateCell)) {
      if (TOTAL_WORD.test(dateCell)) return true;
      return !table.isVerbatim && !getCell(row, odometerIndex) && TOTAL_LABEL.test(description);
    }

    const cells = row.cells.filter(Boolean);
    if (cells.some(isDateCell)) return false;
    const isUnlabeledTotal =
      row === table.rows.at(-1) && description === '' && /^[^a-z]+$/i.test(cells.join(''));
    return (
      isUnlabeledTotal || YEAR.test(cells.join()) || cells.some((cell) => TOTAL_LABEL.test(cell))
    );
  }

  return { ...table, rows: table.rows.filter((row) => !isSummaryRow(row)) };
}
