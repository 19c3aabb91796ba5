import { parseNumberCell } from './cells/numberCell';
import { parseCurrency } from './cells/unitCell';
import { type ColumnRole, isRepeatableRole } from './columnRole';
import { type CsvRow, getCell } from './csvTable';
import { findHeaderRole, findRuleIndex, HEADER_RULES } from './headerRules';

const SAMPLE_CELL_COUNT = 100;

function listSampleCells(rows: readonly CsvRow[], columnIndex: number): string[] {
  const cells: string[] = [];
  for (const row of rows) {
    const cell = getCell(row, columnIndex);
    if (cell !== '') cells.push(cell);
    if (cells.length === SAMPLE_CELL_COUNT) break;
  }
  return cells;
}

function isAmount(cell: string): boolean {
  const number = parseNumberCell(cell);
  return number !== null && (number.affix === '' || parseCurrency(number.affix, 'USD') !== null);
}

function isCostRole(role: ColumnRole): boolean {
  return role === 'cost' || role === 'costPart';
}

/** Returns whether `detectColumnRoles` can read the numbers under `header` as costs. */
export function isCostHeader(header: string): boolean {
  const role = findHeaderRole(header) ?? 'labeledNote';
  return isCostRole(role) || role === 'parts' || role === 'description';
}

/** Resolves ambiguous headers: "Parts" or "Repairs" may hold amounts, "Paid" may not. */
function refineRole(role: ColumnRole, cells: string[], headerRoles: ColumnRole[]): ColumnRole {
  if (cells.length === 0) return role;
  const amounts = cells.filter(isAmount);
  const hasMoney = amounts.some((cell) => /\D/.test(cell));
  if (role === 'parts' && amounts.length > cells.length / 2) {
    // Bare integers are part numbers, unless a labor column accompanies them.
    return hasMoney || headerRoles.includes('costPart') ? 'costPart' : role;
  }
  if (role === 'description' && amounts.length === cells.length) {
    // Beside a cost column, bare integers under "Item" or "Job" are identifiers.
    return hasMoney || !headerRoles.some(isCostRole) ? 'costPart' : 'labeledNote';
  }
  const hasOnlyFlags = cells.every((cell) => /^(y|n|yes|no|x|true|false|self|diy|me)$/i.test(cell));
  return isCostRole(role) && hasOnlyFlags ? 'labeledNote' : role;
}

/** Returns the role of each column. An unknown column becomes a note, so that nothing is lost. */
export function detectColumnRoles(
  headers: readonly string[],
  rows: readonly CsvRow[],
): ColumnRole[] {
  const ruleIndexes = headers.map((header) => (header === '' ? -1 : findRuleIndex(header)));
  const headerRoles = ruleIndexes.flatMap((ruleIndex) => HEADER_RULES[ruleIndex]?.[0] ?? []);
  const hasPartsCost = headers.some(
    (header) => /part/i.test(header) && findHeaderRole(header) === 'costPart',
  );
  const columnRoles = headers.map((): ColumnRole => 'labeledNote');

  HEADER_RULES.forEach(([headerRole], ruleIndex) => {
    ruleIndexes.forEach((columnRuleIndex, columnIndex) => {
      if (columnRuleIndex !== ruleIndex) return;
      const role =
        headerRole === 'parts' && hasPartsCost
          ? headerRole
          : refineRole(headerRole, listSampleCells(rows, columnIndex), headerRoles);
      const isAssigned = columnRoles.includes(role);
      if (role === 'cost' && isAssigned) columnRoles[columnIndex] = 'costPart';
      else if (!isAssigned || isRepeatableRole(role)) columnRoles[columnIndex] = role;
    });
  });
  return columnRoles;
}
