import type { ServiceEntry } from '@/domain/service/serviceEntry';
import type { DistanceUnit } from '@/domain/units';
import type { CalendarDate } from '@/utils/calendarDate';
import { UserFacingError } from '@/utils/errors';
import { type DateOrder, isDateCell } from './cells/dateCell';
import { listColumnIndexes } from './columnRole';
import { createCostReader } from './columns/costColumns';
import { createDateColumn, type DateQuestion } from './columns/dateColumn';
import { createGenHoursReader, createOdometerReader } from './columns/meterColumns';
import { createTextReader } from './columns/textColumns';
import { type CsvRow, type CsvTable, getCell } from './csvTable';

/** A service as its row states it. `distanceUnit` and `currency` are `null` if it states none. */
export interface RowEntry extends Omit<ServiceEntry, 'id' | 'rigId' | 'taskIds' | 'currency'> {
  rowNumber: number;
  distanceUnit: DistanceUnit | null;
  currency: string | null;
}

export interface RowError {
  rowNumber: number;
  message: string;
}

interface RowReaderOptions {
  dateOrder: DateOrder | null;
  homeCurrency: string;
  today: CalendarDate;
}

interface RowReader {
  dateQuestion: DateQuestion | null;
  readRow: (row: CsvRow) => RowEntry | RowError;
}

const DEFAULT_DESCRIPTION = 'Service';
/** Two adjacent cells that were one number, such as $1,212.35 without quotes. */
const SPLIT_NUMBER = /^\D*[\d.]+,\d{2,3}(\.\d+)?$/;

/** Two unescaped quotes enclose the rows between them in one cell. */
function containsRow(cell: string): boolean {
  const [, ...subsequentLines] = cell.split('\n');
  return subsequentLines.some((line) => {
    const fields = line.split(/[,;\t|]/);
    return fields.length > 1 && fields.some(isDateCell);
  });
}

export function createRowReader(table: CsvTable, options: RowReaderOptions): RowReader {
  const { question, readDate } = createDateColumn(table, options.dateOrder, options.today);
  const readCost = createCostReader(table, options.homeCurrency);
  const readOdometer = createOdometerReader(table);
  const readGenHours = createGenHoursReader(table);
  const readText = createTextReader(table);
  const numberIndexes = listColumnIndexes(table.columnRoles, 'cost', 'costPart', 'odometer');
  const descriptionIndex = table.columnRoles.indexOf('description');

  function hasShiftedCells(row: CsvRow): boolean {
    if (row.cells.length <= table.headers.length) return false;
    return (
      row.cells.slice(table.headers.length).some(Boolean) ||
      numberIndexes.some((index) =>
        SPLIT_NUMBER.test(`${getCell(row, index)},${getCell(row, index + 1)}`),
      )
    );
  }

  function readEntry(row: CsvRow): RowEntry {
    if (hasShiftedCells(row)) {
      throw new UserFacingError(
        'It has more cells than there are headings. Look for a stray separator or quotation mark.',
      );
    }
    if (!table.isVerbatim && containsRow(getCell(row, descriptionIndex))) {
      throw new UserFacingError(
        'Its description runs into the rows below it. Look for a stray quotation mark.',
      );
    }
    const date = readDate(row);
    const distance = readOdometer(row);
    const cost = readCost(row);
    const { description, system, parts, notes, doneBy, shop } = readText(row);
    if (description === '' && !cost) throw new UserFacingError('It has no description or cost.');

    return {
      rowNumber: row.rowNumber,
      date,
      odometer: distance?.value ?? null,
      distanceUnit: distance?.unit ?? null,
      genHours: readGenHours(row),
      costCents: cost?.costCents ?? 0,
      currency: cost?.currency ?? null,
      description: table.isVerbatim ? description : description || DEFAULT_DESCRIPTION,
      system,
      doneBy,
      shop,
      parts,
      notes,
    };
  }

  return {
    dateQuestion: question,
    readRow(row) {
      try {
        return readEntry(row);
      } catch (error) {
        if (!(error instanceof UserFacingError)) throw error;
        return { rowNumber: row.rowNumber, message: error.message };
      }
    },
  };
}
