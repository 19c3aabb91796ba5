import { getCell, type LayoutReader } from '../csvTable';
import { findSectionByHeaders } from './sections';
import { readSpreadsheet } from './spreadsheet';

const HEADER_KEYS = ['date', 'description', 'cost', 'notes', 'odometer', 'tags'];
const EXTRA_FIELD_PREFIX = /^extrafield_/i;

export const readLubeLogger: LayoutReader = (rows) => {
  if (!findSectionByHeaders(rows, HEADER_KEYS)) return null;

  const table = readSpreadsheet(rows);
  const dateIndex = table.columnRoles.indexOf('date');
  // Dates follow the server's locale, and a locale that writes "05.01.2024" puts the day first.
  const hasDottedDates = table.rows.every((row) => /^\d\d?\./.test(getCell(row, dateIndex)));
  return {
    ...table,
    layoutName: 'LubeLogger export',
    headers: table.headers.map((header) => header.replace(EXTRA_FIELD_PREFIX, '')),
    dateOrder: hasDottedDates ? 'dayFirst' : undefined,
  };
};
