import { foldText } from '@/utils/foldText';
import type { ColumnRole } from '../columnRole';
import { getCell, type TableBlock } from '../csvTable';

/** The header of such a column is data, as a label, a currency or a unit, so it must match too. */
const HEADER_DEPENDENT_ROLES: readonly ColumnRole[] = [
  'labeledNote',
  'ignored',
  'cost',
  'costPart',
  'odometer',
];

/** Returns a key for each column that is unique in `block` and equal for equivalent columns. */
function listColumnKeys({ headers, columnRoles }: TableBlock): string[] {
  const counts = new Map<string, number>();
  return columnRoles.map((role, index) => {
    const key = HEADER_DEPENDENT_ROLES.includes(role) ? foldText(`/${headers[index]}`) : role;
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return `${count}${key}`;
  });
}

/** Concatenates `blocks`, moving each cell under the first equivalent column. */
export function mergeBlocks(blocks: readonly TableBlock[]): TableBlock {
  const columns = new Map<string, { header: string; role: ColumnRole }>();
  for (const block of blocks) {
    listColumnKeys(block).forEach((key, index) => {
      const role = block.columnRoles[index] ?? 'ignored';
      if (!columns.has(key)) columns.set(key, { header: block.headers[index] ?? '', role });
    });
  }

  const rows = blocks.flatMap((block) => {
    const blockKeys = listColumnKeys(block);
    const sourceIndexes = [...columns.keys()].map((key) => blockKeys.indexOf(key));
    const isAligned = sourceIndexes.every((sourceIndex, index) => sourceIndex === index);
    if (isAligned || blockKeys.length === 0) return block.rows;
    return block.rows.map((row) => {
      const excessCells = row.cells.slice(blockKeys.length);
      return {
        ...row,
        cells: sourceIndexes.map((index) => getCell(row, index)).concat(excessCells),
      };
    });
  });

  return {
    headers: [...columns.values()].map((column) => column.header),
    columnRoles: [...columns.values()].map((column) => column.role),
    rows,
  };
}
