export interface NumberSeparators {
  decimalSeparator: string;
  groupingSeparator: string;
}

/** One separator followed by at most two digits, which is a decimal mark in any locale. */
const SHORT_DECIMAL = /^\d*[.,]\d{0,2}$/;
const PLAIN_OR_GROUPED_INTEGER = /^(\d*|[1-9]\d{0,2}( \d{3})+)$/;

/**
 * Parses a typed number. Returns `null` if `text` is not a number under `separators` or has more
 * than `maxFractionDigits` digits after the decimal mark.
 */
export function parseNumber(
  text: string,
  separators: NumberSeparators,
  maxFractionDigits: number,
): number | null {
  const trimmedText = text.trim();
  const unsignedText = trimmedText.replace(/^-/, '');
  const decimalMark = SHORT_DECIMAL.test(unsignedText) ? /[.,]/ : separators.decimalSeparator;
  const [integerText = '', fractionText = '', ...extraParts] = unsignedText.split(decimalMark);
  const spacedInteger = integerText
    .replaceAll(separators.groupingSeparator, ' ')
    .replace(/\s/g, ' ');

  const isValid =
    /\d/.test(unsignedText) &&
    extraParts.length === 0 &&
    PLAIN_OR_GROUPED_INTEGER.test(spacedInteger) &&
    /^\d*$/.test(fractionText) &&
    fractionText.length <= maxFractionDigits;
  if (!isValid) return null;

  const magnitude = Number(`${spacedInteger.replaceAll(' ', '')}.${fractionText}`);
  return trimmedText === unsignedText ? magnitude : -magnitude;
}
