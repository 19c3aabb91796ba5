const MAX_EXCERPT_LENGTH = 40;

/** Returns the start of `cell` on one line. */
export function getExcerpt(cell: string): string {
  const codePoints = [...cell.slice(0, 2 * MAX_EXCERPT_LENGTH + 1).replace(/\s/g, ' ')];
  const ellipsis = codePoints.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return codePoints.slice(0, MAX_EXCERPT_LENGTH).join('') + ellipsis;
}

export function quoteCell(cell: string): string {
  return `“${getExcerpt(cell)}”`;
}
