import { isPrintableAscii } from '@/utils/foldText';

const CONTROL_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f\u200b\ufeff]/g;
const PLACEHOLDER = /^([-–—?]+|n\/a|none|null|unknown)$/i;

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
