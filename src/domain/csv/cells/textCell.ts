const NON_PRINTABLE_ASCII = /[^ -~]/;
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f\u200b\ufeff]/g;
const PLACEHOLDER = /^([-–—?]+|n\/a|none|null|unknown)$/i;
const MAX_EXCERPT_LENGTH = 40;

/** Trims `cell`, removes invisible characters, and empties a placeholder such as "N/A". */
export function cleanCell(cell: string): string {
  if (cell === '') return cell;
  const visibleText = NON_PRINTABLE_ASCII.test(cell)
    ? cell
        .normalize('NFC')
        .replace(/\r\n?/g, '\n')
        .replace(/[\u00a0\u202f]/g, ' ')
        .replace(CONTROL_CHARACTERS, '')
    : cell;
  const text = visibleText.trim();
  return PLACEHOLDER.test(text) ? '' : text;
}

/** Converts `text` to lower case, removes accents and replaces full-width characters. */
export function foldText(text: string): string {
  const plainText = NON_PRINTABLE_ASCII.test(text)
    ? text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '')
    : text;
  return plainText.toLowerCase();
}

/** Returns "service date" for "ServiceDate", "service_date" and "SERVICE DATE:". */
export function toWords(text: string): string {
  return foldText(text.replace(/([a-z])(?=[A-Z][a-z])/g, '$1 '))
    .replace(/[^a-z\d#]+/g, ' ')
    .trim();
}

/** Returns "odometer" for "Odometer (mi.)": a key for comparing names exactly. */
export function toKey(text: string): string {
  return foldText(text).replace(/\(.*|[^a-z\d]/g, '');
}

/** Returns the start of `cell` on one line. */
export function getExcerpt(cell: string): string {
  const codePoints = [...cell.slice(0, 2 * MAX_EXCERPT_LENGTH + 1).replace(/\s/g, ' ')];
  const ellipsis = codePoints.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return codePoints.slice(0, MAX_EXCERPT_LENGTH).join('') + ellipsis;
}

export function quoteCell(cell: string): string {
  return `“${getExcerpt(cell)}”`;
}
