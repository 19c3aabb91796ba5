import Papa from 'papaparse';

import { UserFacingError } from '@/utils/errors';
import { findMaxIndex } from '@/utils/numbers';
import { isDateCell } from './cells/dateCell';
import { cleanCell } from './cells/textCell';
import type { CsvRow } from './csvTable';
import { findHeaderRole } from './headerRules';

export const MAX_ROW_COUNT = 50_000;
const MAX_COLUMN_COUNT = 200;
const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 8000;

/**
 * Rewrites three things that would make papaparse merge or split cells: mixed line endings, a space
 * before an opening quote, and a field that starts with a quote but is not enclosed in quotes.
 */
function normalizeSyntax(text: string, delimiter: string): string {
  const boundary = `${delimiter}\\r\\n`;
  const quotedField = `"[^"]*(?:""[^"]*)*"`;
  const pattern = new RegExp(
    `\\r\\n?|(?<![^${boundary}]) *(?:(${quotedField}) *(?![^${boundary}])|("[^${boundary}]*))`,
    'g',
  );
  return text.replace(pattern, (_match, validField?: string, invalidField?: string) =>
    invalidField ? `"${invalidField.replaceAll('"', '""')}"` : (validField ?? '\n'),
  );
}

function visitRows(text: string, delimiter: string, onRow: (cells: string[]) => void): void {
  Papa.parse<string[]>(normalizeSyntax(text, delimiter), {
    delimiter,
    newline: '\n',
    step: ({ data }) => onRow(data),
  });
}

/**
 * Returns the delimiter that isolates the most dates and headers. papaparse's own detection needs
 * rows of equal length, which titles and sections break.
 */
function detectDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    let score = 0;
    visitRows(text.slice(0, SAMPLE_LENGTH), delimiter, (cells) => {
      if (cells.some((cell) => isDateCell(cell) || findHeaderRole(cell) === 'date'))
        score += cells.length - 1;
    });
    return score;
  });
  return DELIMITERS[findMaxIndex(scores)] ?? ',';
}

/** Returns the non-empty rows of `text`, with each cell as written. */
export function parseRows(text: string): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  visitRows(text, detectDelimiter(text), (cells) => {
    rowNumber++;
    const columnCount = cells.findLastIndex((cell) => cell.trim() !== '') + 1;
    if (columnCount === 0) return;
    if (rows.length > MAX_ROW_COUNT) {
      throw new UserFacingError(
        'This file has more than 50,000 rows. Split it into smaller files and import each one.',
      );
    }
    if (columnCount > MAX_COLUMN_COUNT) {
      throw new UserFacingError(
        `Row ${rowNumber} has more than ${MAX_COLUMN_COUNT} columns. Choose a CSV file with one service in each row.`,
      );
    }
    rows.push({ rowNumber, cells });
  });
  return rows;
}

export function cleanRows(rows: readonly CsvRow[]): CsvRow[] {
  return rows
    .map(({ rowNumber, cells }) => ({ rowNumber, cells: cells.map(cleanCell) }))
    .filter((row) => row.cells.some(Boolean));
}
