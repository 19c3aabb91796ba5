import type { DistanceUnit } from '@/domain/units';
import type { DateOrder } from './cells/dateCell';
import type { ColumnRole } from './columnRole';

export interface CsvRow {
  /** From 1, as a spreadsheet shows it: empty rows count, line breaks inside a cell do not. */
  rowNumber: number;
  cells: string[];
}

/** An `expense` is imported on request. `fuel` and `other` (a purchase, income, a template) never are. */
export type RowKind = 'service' | 'expense' | 'fuel' | 'other';

export interface TableRow extends CsvRow {
  kind: RowKind;
}

/** The rows under one header. */
export interface TableBlock {
  headers: string[];
  columnRoles: ColumnRole[];
  rows: TableRow[];
}

/** The common form to which each layout reduces its file. */
export interface CsvTable extends TableBlock {
  layoutName: string;
  /** Stated outside the headers and cells. */
  distanceUnit?: DistanceUnit;
  /** Applies if no value determines the order. */
  dateOrder?: DateOrder;
  /** Keeps an empty description empty instead of deriving one. */
  isVerbatim?: boolean;
}

/** Returns `null` if `rows` are not in the layout. */
export type LayoutReader = (rows: CsvRow[]) => CsvTable | null;

/** Returns '' if `row` has no cell at `columnIndex`, which may be -1. */
export function getCell(row: CsvRow, columnIndex: number): string {
  return columnIndex < 0 ? '' : (row.cells[columnIndex] ?? '');
}

export function replaceCell(row: CsvRow, columnIndex: number, text: string): CsvRow {
  const cells = [...row.cells];
  if (columnIndex >= 0) cells[columnIndex] = text;
  return { rowNumber: row.rowNumber, cells };
}

export function toTableRow({ rowNumber, cells }: CsvRow, kind: RowKind): TableRow {
  return { rowNumber, cells, kind };
}

export function isImportable(row: TableRow): boolean {
  return row.kind === 'service' || row.kind === 'expense';
}

export function getColumnName(headers: readonly string[], columnIndex: number): string {
  return headers[columnIndex] || `Column ${columnIndex + 1}`;
}
