import { findMaxIndex } from '@/utils/numbers';
import { isDateCell } from '../cells/dateCell';
import { toKey } from '../cells/textKeys';
import { type CsvRow, getCell } from '../csvTable';
import { findHeaderRole } from '../headerRules';

/** A header or a layout's signature must be within this many non-empty rows of the start. */
export const MAX_PREAMBLE_ROW_COUNT = 50;

const MIN_HEADER_ROLE_COUNT = 2;
/** A cell that starts like a number or an amount. */
const NUMERIC_CELL = /^\W{0,3}\d/;

export function findDateHeaderIndex(cells: readonly string[]): number {
  return cells.findIndex((cell) => cell !== '' && findHeaderRole(cell) === 'date');
}

function countValues(row: CsvRow | undefined): number {
  return row?.cells.filter(Boolean).length ?? 0;
}

function countHeaderRoles({ cells }: CsvRow): number {
  if (cells.some(isDateCell)) return 0;
  return new Set(cells.filter(Boolean).map(findHeaderRole).filter(Boolean)).size;
}

function isDateHeaderRow(row: CsvRow): boolean {
  return countValues(row) > 1 && !row.cells.some(isDateCell) && findDateHeaderIndex(row.cells) >= 0;
}

/** Returns the index of the first header row, or -1 if `allRows` have no header. */
export function findHeaderRowIndex(allRows: readonly CsvRow[]): number {
  const rows = allRows.slice(0, MAX_PREAMBLE_ROW_COUNT);
  const firstCandidate = rows.find(isDateHeaderRow);
  if (firstCandidate) {
    // A title block can name a date too, so compare the candidates up to the first record.
    const dateIndex = findDateHeaderIndex(firstCandidate.cells);
    const recordIndex = rows.findIndex(
      (row) => row.rowNumber > firstCandidate.rowNumber && isDateCell(getCell(row, dateIndex)),
    );
    const preamble = recordIndex < 0 ? rows : rows.slice(0, recordIndex);
    return findMaxIndex(preamble.map((row) => (isDateHeaderRow(row) ? countHeaderRoles(row) : 0)));
  }

  const roleCounts = rows.map((row) =>
    row.cells.some((cell) => NUMERIC_CELL.test(cell)) ? 0 : countHeaderRoles(row),
  );
  if (roleCounts.some((count) => count >= MIN_HEADER_ROLE_COUNT)) return findMaxIndex(roleCounts);

  // An unrecognized header is the row above the first record.
  const recordIndex = rows.findIndex((row) => countValues(row) > 1 && row.cells.some(isDateCell));
  return countValues(rows[recordIndex - 1]) > 1 ? recordIndex - 1 : -1;
}

/** Returns whether `row` is the header of another table below the one with `previousHeaders`. */
export function isSubsequentHeaderRow(row: CsvRow, previousHeaders: readonly string[]): boolean {
  if (row.cells.some((cell) => NUMERIC_CELL.test(cell)) || !isDateHeaderRow(row)) return false;
  const previousKeys = ['date', ...previousHeaders.map(toKey).filter(Boolean)];
  return row.cells.some((cell) => previousKeys.includes(toKey(cell)));
}
