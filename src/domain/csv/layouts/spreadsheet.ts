import { toWords } from '../cells/textKeys';
import {
  type CsvRow,
  type CsvTable,
  getCell,
  type RowKind,
  type TableBlock,
  toTableRow,
} from '../csvTable';
import { detectColumnRoles } from '../headerRoles';
import { findHeaderRowIndex, isSubsequentHeaderRow } from './headerRow';
import { mergeBlocks } from './mergeBlocks';

const FUEL_VOLUME_HEADER = /\b(gallons|gal|liters|litres|fuel ?consumed)\b/;
const FUEL_DESCRIPTION = /^(fuel|gas|gasoline|diesel|petrol|fill[ -]?up)?$/i;
const CATEGORY_HEADER = /\b(type|category)$/;
const EXPENSE_CATEGORY =
  /^(fuel|fill[ -]?up|expense|purchase|insurance|registration|toll|parking|camping|campground)s?$/i;

function createBlock(headers: string[], rows: readonly CsvRow[]): TableBlock {
  const columnRoles = detectColumnRoles(headers, rows);
  const descriptionIndex = columnRoles.indexOf('description');
  const volumeIndex = headers.findIndex((header) => FUEL_VOLUME_HEADER.test(toWords(header)));
  const categoryIndex = headers.findIndex((header) => CATEGORY_HEADER.test(toWords(header)));

  function getKind(row: CsvRow): RowKind {
    const hasVolume = /[1-9]/.test(getCell(row, volumeIndex));
    if (hasVolume && FUEL_DESCRIPTION.test(getCell(row, descriptionIndex))) return 'fuel';
    return EXPENSE_CATEGORY.test(getCell(row, categoryIndex)) ? 'expense' : 'service';
  }

  return { headers, columnRoles, rows: rows.map((row) => toTableRow(row, getKind(row))) };
}

/** Starts a new block at each different header, such as one per year with its own column order. */
function splitBlocks(firstHeaders: string[], rows: readonly CsvRow[]): TableBlock[] {
  let current = { headers: firstHeaders, rows: [] as CsvRow[] };
  const groups = [current];
  for (const row of rows) {
    if (row.cells.every((cell, index) => cell === current.headers[index])) continue;
    if (isSubsequentHeaderRow(row, current.headers)) {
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
  const headerIndex = findHeaderRowIndex(rows);
  const headers = rows[headerIndex]?.cells ?? createBlankHeaders(rows);
  return {
    layoutName: 'Spreadsheet',
    ...mergeBlocks(splitBlocks(headers, rows.slice(headerIndex + 1))),
  };
}
