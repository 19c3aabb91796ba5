import type { ServiceEntry } from '@/domain/service/serviceEntry';
import { joinParts } from '@/utils/text';
import { findSystemByKeyword, parseSystemName } from '../cells/systemCell';
import { listColumnIndexes } from '../columnRole';
import { type CsvRow, type CsvTable, getCell } from '../csvTable';
import { NO_CHARGE } from './costColumns';

type Provider = Pick<ServiceEntry, 'doneBy' | 'shop'>;
type TextFields = Provider & Pick<ServiceEntry, 'description' | 'system' | 'parts' | 'notes'>;

const SELF_NAME = /^(self|myself|me|us|diy|owner|(at )?home|driveway|selbst)?$/i;

function readProvider(doneByCell: string, shopCell: string): Provider {
  if (doneByCell === '') {
    return SELF_NAME.test(shopCell)
      ? { doneBy: 'self', shop: null }
      : { doneBy: 'shop', shop: shopCell };
  }
  if (SELF_NAME.test(doneByCell)) return { doneBy: 'self', shop: shopCell || null };
  const providerName = doneByCell.toLowerCase() !== 'shop' && doneByCell;
  return { doneBy: 'shop', shop: joinParts([providerName, shopCell], ', ') || null };
}

function joinCells(row: CsvRow, columnIndexes: readonly number[], separator: string): string {
  if (columnIndexes.length < 2) return getCell(row, columnIndexes[0] ?? -1);
  return joinParts(
    columnIndexes.map((columnIndex) => getCell(row, columnIndex)),
    separator,
  );
}

export function createTextReader(table: CsvTable): (row: CsvRow) => TextFields {
  const { headers, columnRoles, isVerbatim } = table;
  const descriptionIndexes = listColumnIndexes(columnRoles, 'description');
  const partsIndexes = listColumnIndexes(columnRoles, 'parts');
  const notesIndexes = listColumnIndexes(columnRoles, 'notes');
  const labeledIndexes = listColumnIndexes(columnRoles, 'labeledNote', 'costPart');
  const costIndex = columnRoles.indexOf('cost');
  const systemIndex = columnRoles.indexOf('system');
  const doneByIndex = columnRoles.indexOf('doneBy');
  const shopIndex = columnRoles.indexOf('shop');

  /** Appends each cell that no field holds, under its header: "Invoice: 1042". */
  function readNotes(row: CsvRow, hasSystemName: boolean): string {
    const columnIndexes = labeledIndexes.slice();
    if (!hasSystemName) columnIndexes.push(systemIndex);
    if (NO_CHARGE.test(getCell(row, costIndex))) columnIndexes.push(costIndex);

    const lines = [joinCells(row, notesIndexes, '\n')];
    for (const columnIndex of columnIndexes) {
      const cell = getCell(row, columnIndex);
      if (cell !== '') lines.push(joinParts([headers[columnIndex], cell], ': '));
    }
    return joinParts(lines, '\n');
  }

  return (row) => {
    const systemCell = getCell(row, systemIndex);
    const namedSystem = parseSystemName(systemCell);
    const parts = joinCells(row, partsIndexes, ', ');
    const notes = readNotes(row, namedSystem !== undefined);
    const { doneBy, shop } = readProvider(
      getCell(row, doneByIndex).trim(),
      getCell(row, shopIndex),
    );

    let description = joinCells(row, descriptionIndexes, ' – ');
    if (description === '' && !isVerbatim) {
      const substitute =
        joinCells(row, notesIndexes, '\n') || parts || systemCell || notes.replaceAll('\n', ', ');
      description = substitute.split('\n', 1).join('');
    }
    const system =
      namedSystem ?? findSystemByKeyword(systemCell) ?? findSystemByKeyword(description) ?? 'other';
    return { description, system, parts, notes, doneBy, shop };
  };
}
