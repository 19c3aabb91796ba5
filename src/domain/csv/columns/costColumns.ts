import { COST_RULES } from '@/domain/service/serviceEntry';
import { UserFacingError } from '@/utils/errors';
import { toCents } from '@/utils/numbers';
import { quoteCell } from '../cells/cellExcerpt';
import { findCurrency, parseCurrency } from '../cells/unitCell';
import { listColumnIndexes } from '../columnRole';
import { type CsvRow, type CsvTable, getCell } from '../csvTable';
import { createNumberReader } from './numberColumn';

interface Cost {
  costCents: number;
  /** `null` if the file states none. */
  currency: string | null;
}

type CostReader = (row: CsvRow) => Cost | null;

export const NO_CHARGE = /^(free|(under )?warranty|recall|no (charge|cost)|n\/?c|included|diy)$/i;
/** "NA", or zero in a spreadsheet's accounting format: "$ -". */
const NO_AMOUNT = /^(na|[$€£] *-+|-+ *[$€£])$/i;

function createAmountReader(
  table: CsvTable,
  columnIndex: number,
  homeCurrency: string,
): CostReader {
  const headerCurrency = findCurrency(table.headers[columnIndex] ?? '', homeCurrency);
  const parseAffix = (affix: string): string | null =>
    parseCurrency(affix, headerCurrency ?? homeCurrency);
  const readNumber = createNumberReader(table, columnIndex, {
    valueName: 'cost',
    maxValue: COST_RULES.maxValue,
    isValidAffix: (affix) => parseAffix(affix) !== null,
  });

  return (row) => {
    const cell = getCell(row, columnIndex);
    if (NO_CHARGE.test(cell)) return { costCents: 0, currency: headerCurrency };
    const number = NO_AMOUNT.test(cell) ? null : readNumber(row);
    if (!number) return null;
    return {
      costCents: toCents(number.value),
      currency: number.affix === '' ? headerCurrency : parseAffix(number.affix),
    };
  };
}

function sumAmounts(readers: readonly CostReader[], row: CsvRow): Cost | null {
  let total: Cost | null = null;
  for (const readAmount of readers) {
    const amount = readAmount(row);
    if (!amount || (total && amount.costCents === 0)) continue;
    if (!total || total.costCents === 0) {
      total = amount;
    } else if (total.currency && amount.currency && total.currency !== amount.currency) {
      throw new UserFacingError(`The cost is in both ${total.currency} and ${amount.currency}.`);
    } else {
      total.costCents += amount.costCents;
      total.currency ??= amount.currency;
    }
  }
  return total;
}

function parseCurrencyCell(cell: string, homeCurrency: string): string {
  const currency = /^[A-Z]{3}$/.test(cell) ? cell : findCurrency(cell, homeCurrency);
  if (!currency) throw new UserFacingError(`${quoteCell(cell)} isn’t a currency code, like USD.`);
  return currency;
}

/** Reads the sum of a row's `cost` cells or, if they are empty, of its `costPart` cells. */
export function createCostReader(table: CsvTable, homeCurrency: string): CostReader {
  const createReaders = (role: 'cost' | 'costPart'): CostReader[] =>
    listColumnIndexes(table.columnRoles, role).map((columnIndex) =>
      createAmountReader(table, columnIndex, homeCurrency),
    );
  const totalReaders = createReaders('cost');
  const partReaders = createReaders('costPart');
  const currencyIndex = table.columnRoles.indexOf('currency');

  return (row) => {
    const cost = sumAmounts(totalReaders, row) ?? sumAmounts(partReaders, row);
    const currencyCell = getCell(row, currencyIndex);
    if (!cost || currencyCell === '') return cost;
    return { costCents: cost.costCents, currency: parseCurrencyCell(currencyCell, homeCurrency) };
  };
}
