import { toKey } from '../cells/textCell';
import type { ColumnRole } from '../columnRole';
import type { CsvRow, RowKind, TableBlock } from '../csvTable';

export interface Section {
  name: string;
  headers: string[];
  rows: CsvRow[];
}

/** A header or a layout's signature must be within this many non-empty rows of the start. */
export const MAX_PREAMBLE_ROW_COUNT = 50;

function getOnlyCell({ cells }: CsvRow): string {
  const firstIndex = cells.findIndex(Boolean);
  return firstIndex === cells.findLastIndex(Boolean) ? (cells[firstIndex] ?? '') : '';
}

/**
 * Splits `rows` at each row whose only cell matches `titlePattern`. The row after a title is the
 * header, and the section's name is the key of its title.
 */
export function splitSections(rows: readonly CsvRow[], titlePattern: RegExp): Section[] {
  const isTitle = (row: CsvRow): boolean => titlePattern.test(getOnlyCell(row));
  if (!rows.slice(0, MAX_PREAMBLE_ROW_COUNT).some(isTitle)) return [];

  const sections: Section[] = [];
  for (const row of rows) {
    const section = sections.at(-1);
    if (isTitle(row)) sections.push({ name: toKey(getOnlyCell(row)), headers: [], rows: [] });
    else if (section?.headers.length === 0) section.headers = row.cells;
    else section?.rows.push(row);
  }
  return sections;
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
  const headerRow = rows[headerIndex];
  return headerRow
    ? { name: '', headers: headerRow.cells, rows: rows.slice(headerIndex + 1) }
    : null;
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
