import { UserFacingError } from '@/utils/errors';
import { quoteCell } from '../cells/cellExcerpt';
import { detectDecimalMark, type NumberCell, parseNumberCell } from '../cells/numberCell';
import { type CsvRow, type CsvTable, getCell } from '../csvTable';

interface NumberColumnRules {
  /** Names the value in an error message: "cost". */
  valueName: string;
  maxValue: number;
  isValidAffix: (affix: string) => boolean;
}

/** Returns `null` for an empty cell. Throws a `UserFacingError` that names the cause. */
type NumberReader = (row: CsvRow) => NumberCell | null;

/** Decides one decimal mark for the column at `columnIndex`, from all of its values. */
export function createNumberReader(
  table: CsvTable,
  columnIndex: number,
  { valueName, maxValue, isValidAffix }: NumberColumnRules,
): NumberReader {
  const numbersByRow = new Map<CsvRow, NumberCell | null>();
  for (const row of table.rows) numbersByRow.set(row, parseNumberCell(getCell(row, columnIndex)));
  const decimalMark = detectDecimalMark(numbersByRow.values());

  function findErrorCause(number: NumberCell | null): string | null {
    if (!number || (number.affix !== '' && !isValidAffix(number.affix))) return 'isn’t a number';
    if (number.value < 0) return 'is negative';
    if (number.value > maxValue) return 'is too large';
    if (decimalMark && number.decimalMark && number.decimalMark !== decimalMark) {
      const markName = decimalMark === '.' ? 'point' : 'comma';
      return `is unclear, because this column marks decimals with a ${markName}`;
    }
    return null;
  }

  return (row) => {
    const cell = getCell(row, columnIndex);
    if (cell.trim() === '') return null;
    const number = numbersByRow.get(row) ?? null;
    const cause = findErrorCause(number);
    if (cause) throw new UserFacingError(`The ${valueName} ${quoteCell(cell)} ${cause}.`);
    return number;
  };
}
