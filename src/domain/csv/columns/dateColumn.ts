import type { CalendarDate } from '@/utils/calendarDate';
import { UserFacingError } from '@/utils/errors';
import { findMaxIndex } from '@/utils/numbers';
import { quoteCell } from '../cells/cellExcerpt';
import {
  DATE_ORDER_LABELS,
  DATE_ORDERS,
  type DateCandidates,
  type DateOrder,
  parseDateCell,
} from '../cells/dateCell';
import { type CsvRow, type CsvTable, getCell } from '../csvTable';

/** A cell whose date depends on an order that no value in its column determines. */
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

/** Returns the order that parses the most cells, then each order that is not ruled out. */
function listPossibleOrders(allCandidates: readonly DateCandidates[]): DateOrder[] {
  const counts = DATE_ORDERS.map((order) => allCandidates.filter((dates) => dates[order]).length);
  const bestIndex = findMaxIndex(counts);
  const bestOrder = DATE_ORDERS[bestIndex] ?? 'monthFirst';
  const unparsedCandidates = allCandidates.filter((dates) => !dates[bestOrder]);
  const otherOrders = DATE_ORDERS.filter(
    (order, index) =>
      order !== bestOrder &&
      (counts[index] === counts[bestIndex] || unparsedCandidates.some((dates) => dates[order])),
  );
  return [bestOrder, ...otherOrders];
}

function findQuestion(
  candidatesByRow: ReadonlyMap<CsvRow, DateCandidates>,
  orders: readonly DateOrder[],
  columnIndex: number,
): DateQuestion | null {
  if (orders.length === 1) return null;
  for (const [row, dates] of candidatesByRow) {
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
  dates: DateCandidates | undefined,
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
  const candidatesByRow = new Map<CsvRow, DateCandidates>();
  for (const row of table.rows) {
    const dates = parseDateCell(getCell(row, columnIndex));
    if (dates) candidatesByRow.set(row, dates);
  }

  const possibleOrders = listPossibleOrders([...candidatesByRow.values()]);
  const layoutOrder = possibleOrders.find((order) => order === table.dateOrder);
  const question = layoutOrder ? null : findQuestion(candidatesByRow, possibleOrders, columnIndex);
  const detectedOrder = layoutOrder ?? possibleOrders[0] ?? 'monthFirst';
  const order = question && selectedOrder ? selectedOrder : detectedOrder;

  return {
    question,
    readDate(row) {
      const cell = getCell(row, columnIndex);
      const dates = candidatesByRow.get(row);
      const date = dates?.[order];
      if (!date) throw new UserFacingError(describeInvalidDate(cell, dates, order));
      if (date > today) throw new UserFacingError(`The date ${quoteCell(cell)} is in the future.`);
      return date;
    },
  };
}
