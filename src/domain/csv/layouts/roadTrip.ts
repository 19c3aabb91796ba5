import { toKey } from '../cells/textKeys';
import { getCell, type LayoutReader, type TableBlock, toTableRow } from '../csvTable';
import { MAX_PREAMBLE_ROW_COUNT } from './headerRow';
import { mergeBlocks } from './mergeBlocks';
import {
  createSkippedBlock,
  filterSections,
  findColumnIndex,
  mapColumnRoles,
  type Section,
  splitSections,
} from './sections';

const SECTION_TITLE = /^(\w+ records|road trips|vehicle|automobile|tire log|valuations)$/i;

function readMaintenance(section: Section): TableBlock {
  const typeIndex = findColumnIndex(section, 'type');
  return {
    headers: section.headers,
    columnRoles: mapColumnRoles(section, {
      description: 'description',
      date: 'date',
      odometer: 'odometer',
      cost: 'cost',
      note: 'notes',
      location: 'shop',
      subtype: 'system',
      categories: 'labeledNote',
      currencycode: 'currency',
    }),
    rows: section.rows.map((row) =>
      toTableRow(row, toKey(getCell(row, typeIndex)) === 'service' ? 'service' : 'expense'),
    ),
  };
}

function readPurchases(section: Section): TableBlock {
  const typeIndex = findColumnIndex(section, 'type');
  const rows = section.rows.filter((row) => toKey(getCell(row, typeIndex)) === 'purchase');
  return createSkippedBlock(rows, 'other');
}

export const readRoadTrip: LayoutReader = (rows) => {
  const hasSignature = rows
    .slice(0, MAX_PREAMBLE_ROW_COUNT)
    .some((row) => row.cells.some((cell) => /^road trip csv/i.test(cell)));
  if (!hasSignature) return null;

  const sections = splitSections(rows, SECTION_TITLE);
  return {
    layoutName: 'Road Trip export',
    ...mergeBlocks([
      ...filterSections(sections, /^maintenancerecords$/).map(readMaintenance),
      ...filterSections(sections, /^valuations$/).map(readPurchases),
      ...filterSections(sections, /^fuelrecords$/).map((section) =>
        createSkippedBlock(section.rows, 'fuel'),
      ),
    ]),
  };
};
