import { isDateCell } from '../cells/dateCell';
import type { CsvRow, CsvTable, TableBlock } from '../csvTable';
import { detectColumnRoles, findHeaderRole } from '../headerRoles';
import { mergeBlocks } from './mergeBlocks';
import { MAX_PREAMBLE_ROW_COUNT } from './sections';
import { classifyRows } from './spreadsheetRows';

/** A cell that starts like a number or an amount, which a header does not. */
const NUMERIC_CELL = /^\W{0,3}\d/;
const MIN_HEADER_ROLE_COUNT = 2;
const DATE_HEADER_SCORE = 100;

/** Returns 0 if `row` is not a header. A header with a date column outscores any other. */
function scoreHeader({ cells }: CsvRow): number {
  if (cells.some(isDateCell)) return 0;
  const roles = new Set(cells.filter(Boolean).map((cell) => findHeaderRole(cell) ?? 'labeledNote'));
  if (!roles.has('date')) roles.delete('labeledNote');
  if (roles.size < MIN_HEADER_ROLE_COUNT) return 0;
  return roles.size + (roles.has('date') ? DATE_HEADER_SCORE : 0);
}

function countValues(row: CsvRow | undefined): number {
  return row?.cells.filter(Boolean).length ?? 0;
}

/** Returns the index of the first header row, or -1 if `rows` have no header. */
function findHeaderIndex(rows: readonly CsvRow[]): number {
  const scores = rows.map(scoreHeader);
  const dateHeaderIndex = scores.findIndex((score) => score > DATE_HEADER_SCORE);
  if (dateHeaderIndex >= 0) return dateHeaderIndex;
  if (scores.some(Boolean)) return scores.indexOf(Math.max(...scores));

  // A header in unknown words is the row above the first record.
  const recordIndex = rows.findIndex((row) => countValues(row) > 1 && row.cells.some(isDateCell));
  return countValues(rows[recordIndex - 1]) > 1 ? recordIndex - 1 : -1;
}

function isRepeatedHeader(row: CsvRow): boolean {
  return !row.cells.some((cell) => NUMERIC_CELL.test(cell)) && scoreHeader(row) > DATE_HEADER_SCORE;
}

function createBlock(headers: string[], rows: readonly CsvRow[]): TableBlock {
  const columnRoles = detectColumnRoles(headers, rows);
  return { headers, columnRoles, rows: classifyRows(rows, headers, columnRoles) };
}

/** Starts a new block at each different header, such as one per year with its own column order. */
function splitBlocks(firstHeaders: string[], rows: readonly CsvRow[]): TableBlock[] {
  let current = { headers: firstHeaders, rows: [] as CsvRow[] };
  const groups = [current];
  for (const row of rows) {
    if (row.cells.every((cell, index) => cell === current.headers[index])) continue;
    if (isRepeatedHeader(row)) {
      current = { headers: row.cells, rows: [] };
      groups.push(current);
    } else {
      current.rows.push(row);
    }
  }
  return groups
    .filter((group) => group.rows.length > 0)
    .map((group) => createBlock(group.headers, group.rows));
}

function createBlankHeaders(rows: readonly CsvRow[]): string[] {
  const columnCount = rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
  return new Array<string>(columnCount).fill('');
}

/** Reads any table. If it has no known header, the owner assigns the roles of its columns. */
export function readSpreadsheet(rows: CsvRow[]): CsvTable {
  const headerIndex = findHeaderIndex(rows.slice(0, MAX_PREAMBLE_ROW_COUNT));
  const headers = rows[headerIndex]?.cells ?? createBlankHeaders(rows);
  return {
    layoutName: 'Spreadsheet',
    ...mergeBlocks(splitBlocks(headers, rows.slice(headerIndex + 1))),
  };
}
