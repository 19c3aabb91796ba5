/** At four UTF-8 bytes each, this leaves room for a suffix within the 255-byte file name limit. */
const MAX_CODE_POINT_COUNT = 50;
const RESERVED_CHARACTERS = /[\u0000-\u001f\u007f/\\:*?"<>|%#^`[\]{}]/g;

/** Converts user text, such as a rig name, into part of a file name that every platform accepts. */
export function sanitizeFileName(text: string): string {
  const plainText = text
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  return [...plainText].slice(0, MAX_CODE_POINT_COUNT).join('').trim() || 'Chockbook';
}
