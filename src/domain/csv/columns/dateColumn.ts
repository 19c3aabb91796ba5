import type { CalendarDate } from '@/utils/calendarDate';
import { UserFacingError } from '@/utils/errors';
import { findMaxIndex } from '@/utils/numbers';
import {
  DATE_ORDER_LABELS,
  DATE_ORDERS,
  type DateOrder,
  type DateReadings,
  parseDateCell,
} from '../cells/dateCell';
import { quoteCell } from '../cells/textCell';
import { type CsvRow, type CsvTable, getCell } from '../csvTable';

/** A cell whose date depends on an order that no value in its column settles. */
export interface DateQuestion {
  rowNumber: number;
  cell: string;
  answers: { order: DateOrder; date: CalendarDate }[];
}

interface DateColumn {
  question: DateQuestion | null;
  /** Throws a `UserFacingError` that names the cause. */
  readDate: (row: CsvRow) => CalendarDate;
}

/** Returns the order that reads the most values, then each order that those values leave open. */
function listPossibleOrders(allReadings: readonly DateReadings[]): DateOrder[] {
  const counts = DATE_ORDERS.map((order) => allReadings.filter((dates) => dates[order]).length);
  const bestIndex = findMaxIndex(counts);
  const bestOrder = DATE_ORDERS[bestIndex] ?? 'monthFirst';
  const unreadValues = allReadings.filter((dates) => !dates[bestOrder]);
  const otherOrders = DATE_ORDERS.filter(
    (order, index) =>
      order !== bestOrder &&
      (counts[index] === counts[bestIndex] || unreadValues.some((dates) => dates[order])),
  );
  return [bestOrder, ...otherOrders];
}

function findQuestion(
  readingsByRow: ReadonlyMap<CsvRow, DateReadings>,
  orders: readonly DateOrder[],
  columnIndex: number,
): DateQuestion | null {
  if (orders.length === 1) return null;
  for (const [row, dates] of readingsByRow) {
    if (dates.monthFirst === dates.dayFirst && dates.dayFirst === dates.yearFirst) continue;
    const answers = orders.flatMap((order) => (dates[order] ? { order, date: dates[order] } : []));
    if (answers.some(({ date }) => date !== answers[0]?.date)) {
      return { rowNumber: row.rowNumber, cell: getCell(row, columnIndex), answers };
    }
  }
  return null;
}

function describeInvalidDate(
  cell: string,
  dates: DateReadings | undefined,
  order: DateOrder,
): string {
  if (cell === '') return 'The date is missing.';
  if (!dates) return `${quoteCell(cell)} isn’t a date with a day, a month and a year.`;
  return Object.values(dates).some(Boolean)
    ? `The date ${quoteCell(cell)} isn’t written ${DATE_ORDER_LABELS[order]}, as the others are.`
    : `The date ${quoteCell(cell)} doesn’t exist.`;
}

/** Decides one date order for the whole column. `selectedOrder` answers `question`. */
export function createDateColumn(
  table: CsvTable,
  selectedOrder: DateOrder | null,
  today: CalendarDate,
): DateColumn {
  const columnIndex = table.columnRoles.indexOf('date');
  const readingsByRow = new Map<CsvRow, DateReadings>();
  for (const row of table.rows) {
    const dates = parseDateCell(getCell(row, columnIndex));
    if (dates) readingsByRow.set(row, dates);
  }

  const possibleOrders = listPossibleOrders([...readingsByRow.values()]);
  const layoutOrder = possibleOrders.find((order) => order === table.dateOrder);
  const question = layoutOrder ? null : findQuestion(readingsByRow, possibleOrders, columnIndex);
  const order = (question && selectedOrder) ?? layoutOrder ?? possibleOrders[0] ?? 'monthFirst';

  return {
    question,
    readDate(row) {
      const cell = getCell(row, columnIndex);
      const dates = readingsByRow.get(row);
      const date = dates?.[order];
      if (!date) throw new UserFacingError(describeInvalidDate(cell, dates, order));
      if (date > today) throw new UserFacingError(`The date ${quoteCell(cell)} is in the future.`);
      return date;
    },
  };
}
