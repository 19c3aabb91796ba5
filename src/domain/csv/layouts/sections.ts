import { toKey } from '../cells/textKeys';
import type { ColumnRole } from '../columnRole';
import type { CsvRow, RowKind, TableBlock } from '../csvTable';
import { findHeaderRowIndex, MAX_PREAMBLE_ROW_COUNT } from './headerRow';

export interface Section {
  name: string;
  headers: string[];
  rows: CsvRow[];
}

function getOnlyCell({ cells }: CsvRow): string {
  const firstIndex = cells.findIndex(Boolean);
  return firstIndex === cells.findLastIndex(Boolean) ? (cells[firstIndex] ?? '') : '';
}

function createSection(name: string, rows: readonly CsvRow[], headerIndex: number): Section {
  return { name, headers: rows[headerIndex]?.cells ?? [], rows: rows.slice(headerIndex + 1) };
}

/** Splits `rows` at each row whose only cell matches `titlePattern`. Its key names the section. */
export function splitSections(rows: readonly CsvRow[], titlePattern: RegExp): Section[] {
  const isTitle = (row: CsvRow): boolean => titlePattern.test(getOnlyCell(row));
  if (!rows.slice(0, MAX_PREAMBLE_ROW_COUNT).some(isTitle)) return [];

  const groups: { name: string; rows: CsvRow[] }[] = [];
  for (const row of rows) {
    if (isTitle(row)) groups.push({ name: toKey(getOnlyCell(row)), rows: [] });
    else groups.at(-1)?.rows.push(row);
  }
  return groups.map((group) =>
    createSection(group.name, group.rows, Math.max(findHeaderRowIndex(group.rows), 0)),
  );
}

export function filterSections(sections: readonly Section[], namePattern: RegExp): Section[] {
  return sections.filter((section) => namePattern.test(section.name));
}

/** Returns the rows under the first header that has all of `headerKeys`, in any order. */
export function findSectionByHeaders(
  rows: readonly CsvRow[],
  headerKeys: readonly string[],
): Section | null {
  const headerIndex = rows.slice(0, MAX_PREAMBLE_ROW_COUNT).findIndex((row) => {
    const keys = row.cells.map(toKey);
    return headerKeys.every((key) => keys.includes(key));
  });
  return headerIndex < 0 ? null : createSection('', rows, headerIndex);
}

export function findColumnIndex(section: Section, headerKey: string): number {
  return section.headers.findIndex((header) => toKey(header) === headerKey);
}

/** Returns the role of each column by the key of its header. Other columns are ignored. */
export function mapColumnRoles(
  section: Section,
  rolesByKey: Record<string, ColumnRole>,
): ColumnRole[] {
  const roles = new Map(Object.entries(rolesByKey));
  return section.headers.map((header) => roles.get(toKey(header)) ?? 'ignored');
}

/** Returns a block whose rows are counted but never read. */
export function createSkippedBlock(rows: readonly CsvRow[], kind: RowKind): TableBlock {
  return {
    headers: [],
    columnRoles: [],
    rows: rows.map(({ rowNumber }) => ({ rowNumber, cells: [], kind })),
  };
}
