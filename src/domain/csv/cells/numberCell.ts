import { parseNumber } from '@/utils/parseNumber';
import { foldText } from '@/utils/foldText';

type DecimalMark = '.' | ',';

export interface NumberCell {
  value: number;
  /** The text around the digits, in lower case: a currency sign, a unit or ''. */
  affix: string;
  /** The mark that the cell implies on its own; `null` if it has no point or comma. */
  decimalMark: DecimalMark | null;
  /** Whether the cell is like "1,234", which has three decimal places under the other mark. */
  isAmbiguous: boolean;
}

const MAX_NUMBER_LENGTH = 40;
const UNAMBIGUOUS_NUMBER_WEIGHT = 2.5;
const INTEGER = /^\d+$/;
const EXPONENT_NOTATION = /^\d(?:[.,]\d+)?e[+-]\d\d?$/;
/** Captures a prefix, the digits and a suffix. "Fr.50" and "50,-" are both 50. */
const AFFIXED_NUMBER = /^(\D*?)((?:(?<![a-z])[.,])?\d(?:[\d.,'’ ]*\d)?)(?:[.,][-–]*)?(\D*)$/;
const MINUS_SIGN = /[-−–]/;
const THOUSANDS = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;
const SINGLE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;

const SEPARATORS = {
  '.': { decimalSeparator: '.', groupingSeparator: ',' },
  ',': { decimalSeparator: ',', groupingSeparator: '.' },
} as const;

/** The last separator is the decimal mark, unless each one precedes exactly three digits. */
function inferDecimalMark(digits: string): DecimalMark | null {
  const pointIndex = digits.lastIndexOf('.');
  const commaIndex = digits.lastIndexOf(',');
  if (pointIndex === commaIndex) return null;
  const lastSeparator = pointIndex > commaIndex ? '.' : ',';
  return THOUSANDS.test(digits) ? SEPARATORS[lastSeparator].groupingSeparator : lastSeparator;
}

/** Returns `null` unless `cell` has exactly one number. Parentheses make it negative. */
export function parseNumberCell(cell: string): NumberCell | null {
  if (cell === '' || cell.length > MAX_NUMBER_LENGTH) return null;
  const text = foldText(cell);
  if (INTEGER.test(text) || EXPONENT_NOTATION.test(text)) {
    const value = Number(text.replace(',', '.'));
    return { value, affix: '', decimalMark: null, isAmbiguous: false };
  }

  const match = AFFIXED_NUMBER.exec(text);
  if (!match) return null;
  const [, prefix = '', digits = '', suffix = ''] = match;
  const decimalMark = inferDecimalMark(digits);
  const separators = SEPARATORS[decimalMark ?? '.'];
  const magnitude = parseNumber(digits.replace(/['’]/g, ' '), separators, Infinity);
  if (magnitude === null) return null;

  const isNegative = MINUS_SIGN.test(prefix + suffix) || prefix.includes('(');
  return {
    value: isNegative && magnitude > 0 ? -magnitude : magnitude,
    affix: (prefix + suffix).replace(/[-−–(). ]/g, ''),
    decimalMark,
    isAmbiguous: SINGLE_GROUP.test(digits),
  };
}

/**
 * Returns the decimal mark that a column's `numbers` must agree with, by majority. Returns `null`
 * if none is ambiguous, since each then has one meaning whatever the others use.
 */
export function detectDecimalMark(numbers: Iterable<NumberCell | null>): DecimalMark | null {
  const scores = { '.': 0, ',': 0 };
  let hasAmbiguousNumber = false;
  for (const number of numbers) {
    if (!number?.decimalMark) continue;
    scores[number.decimalMark] += number.isAmbiguous ? 1 : UNAMBIGUOUS_NUMBER_WEIGHT;
    hasAmbiguousNumber ||= number.isAmbiguous;
  }
  if (!hasAmbiguousNumber) return null;
  return scores['.'] >= scores[','] ? '.' : ',';
}
