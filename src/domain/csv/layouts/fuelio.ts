import type { DistanceUnit } from '@/domain/units';
import type { DateOrder } from '../cells/dateCell';
import {
  type CsvRow,
  getCell,
  type LayoutReader,
  replaceCell,
  type RowKind,
  type TableBlock,
  toTableRow,
} from '../csvTable';
import { mergeBlocks } from './mergeBlocks';
import {
  createSkippedBlock,
  filterSections,
  findColumnIndex,
  mapColumnRoles,
  type Section,
  splitSections,
} from './sections';

const SERVICE_COST_TYPE_IDS = [1, 2];
const UNITS_BY_CODE: readonly DistanceUnit[] = ['km', 'mi'];
const DATE_ORDERS_BY_INITIAL: Record<string, DateOrder> = { d: 'dayFirst', m: 'monthFirst' };

function readCosts(section: Section): TableBlock {
  const odometerIndex = findColumnIndex(section, 'odo');
  const typeIndex = findColumnIndex(section, 'costtypeid');
  const flagIndexes = ['istemplate', 'isincome'].map((key) => findColumnIndex(section, key));

  function getKind(row: CsvRow): RowKind {
    if (flagIndexes.some((index) => parseInt(getCell(row, index), 10) === 1)) return 'other';
    const typeId = parseInt(getCell(row, typeIndex), 10);
    return SERVICE_COST_TYPE_IDS.includes(typeId) ? 'service' : 'expense';
  }

  return {
    headers: section.headers,
    columnRoles: mapColumnRoles(section, {
      costtitle: 'description',
      date: 'date',
      odo: 'odometer',
      notes: 'notes',
      cost: 'cost',
    }),
    rows: section.rows.map((row) => {
      const hasNoReading = /^0([.,]0+)?$/.test(getCell(row, odometerIndex));
      return toTableRow(hasNoReading ? replaceCell(row, odometerIndex, '') : row, getKind(row));
    }),
  };
}

function getVehicleField(sections: readonly Section[], headerKey: string): string {
  const [section] = filterSections(sections, /^vehicle$/);
  return section?.rows[0] ? getCell(section.rows[0], findColumnIndex(section, headerKey)) : '';
}

export const readFuelio: LayoutReader = (rows) => {
  const sections = splitSections(rows, /^## ?\w+$/);
  const costSections = filterSections(sections, /^costs$/);
  const fuelSections = filterSections(sections, /^log$/);
  if (costSections.length + fuelSections.length === 0) return null;

  const dateFormat = getVehicleField(sections, 'importcsvdateformat');
  return {
    layoutName: 'Fuelio export',
    distanceUnit: UNITS_BY_CODE[parseInt(getVehicleField(sections, 'distunit'), 10)],
    dateOrder: DATE_ORDERS_BY_INITIAL[dateFormat.charAt(0).toLowerCase()],
    ...mergeBlocks([
      ...costSections.map(readCosts),
      ...fuelSections.map((section) => createSkippedBlock(section.rows, 'fuel')),
    ]),
  };
};
