import { foldText, isPrintableAscii } from '@/utils/foldText';

const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f\u200b\ufeff]/g;
const PLACEHOLDER = /^([-–—?]+|n\/a|none|null|unknown)$/i;
const MAX_EXCERPT_LENGTH = 40;

function normalizeCharacters(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(CONTROL_CHARACTERS, '');
}

/** Trims `cell`, removes invisible characters, and empties a placeholder such as "N/A". */
export function cleanCell(cell: string): string {
  if (cell === '') return cell;
  const text = (isPrintableAscii(cell) ? cell : normalizeCharacters(cell)).trim();
  return PLACEHOLDER.test(text) ? '' : text;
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

/** Returns a key that is equal for "Truck", "TRUCK" and "truck.", in any script. */
export function toVehicleKey(name: string): string {
  return foldText(name).replace(/[\s.]/g, '');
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
