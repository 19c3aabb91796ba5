import type { ColumnRole } from '../columnRole';
import { type LayoutReader, type RowKind, type TableBlock, toTableRow } from '../csvTable';
import { detectColumnRoles } from '../headerRoles';
import { findHeaderRole } from '../headerRules';
import { findDateHeaderIndex } from './headerRow';
import { mergeBlocks } from './mergeBlocks';
import { createSkippedBlock, filterSections, type Section, splitSections } from './sections';

const SERVICE_SECTION = /^(service|servicio)s?$/;
const EXPENSE_SECTION = /^(expense|gasto)s?$/;
const FUEL_SECTION = /^(refuell?ing|reabastecimiento)s?$/;

/** The headers are translated, so these columns are identified by index. */
const LEADING_ROLES: readonly ColumnRole[] = ['odometer', 'date', 'cost', 'description', 'shop'];
/** Older exports end with the notes, at this index at most. Wider ones end with a discount. */
const MAX_NOTES_INDEX = 6;

function getTrailingRole(header: string, isNotesColumn: boolean): ColumnRole {
  const role = findHeaderRole(header);
  if (role === 'notes' || role === 'vehicle') return role;
  return isNotesColumn ? 'notes' : 'labeledNote';
}

function getColumnRoles({ headers, rows }: Section): ColumnRole[] {
  const dateIndex = findDateHeaderIndex(headers);
  const isRearranged = dateIndex >= 0 && LEADING_ROLES[dateIndex] !== 'date';
  if (isRearranged) return detectColumnRoles(headers, rows);

  const lastIndex = headers.findLastIndex(Boolean);
  const notesIndex = lastIndex <= MAX_NOTES_INDEX ? lastIndex : -1;
  return headers.map(
    (header, index) => LEADING_ROLES[index] ?? getTrailingRole(header, index === notesIndex),
  );
}

function readSection(section: Section, kind: RowKind): TableBlock {
  return {
    headers: section.headers,
    columnRoles: getColumnRoles(section),
    rows: section.rows.map((row) => toTableRow(row, kind)),
  };
}

export const readDrivvo: LayoutReader = (rows) => {
  const sections = splitSections(rows, /^##?[^\s\d#][^#!?/]*$/);
  const blocks = [
    ...filterSections(sections, SERVICE_SECTION).map((section) => readSection(section, 'service')),
    ...filterSections(sections, EXPENSE_SECTION).map((section) => readSection(section, 'expense')),
    ...filterSections(sections, FUEL_SECTION).map((section) =>
      createSkippedBlock(section.rows, 'fuel'),
    ),
  ];
  return blocks.length > 0 ? { layoutName: 'Drivvo export', ...mergeBlocks(blocks) } : null;
};
