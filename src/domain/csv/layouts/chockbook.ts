import { toKey } from '../cells/textKeys';
import type { LayoutReader } from '../csvTable';
import { detectColumnRoles } from '../headerRoles';
import { EXPORT_HEADERS, unescapeFormula } from '../serviceLogCsv';
import { findSectionByHeaders } from './sections';

/** Expects cells as written, because an export must import back unchanged. */
export const readChockbook: LayoutReader = (rows) => {
  const section = findSectionByHeaders(rows, EXPORT_HEADERS.map(toKey));
  if (!section) return null;

  return {
    layoutName: 'Chockbook export',
    isVerbatim: true,
    headers: section.headers,
    // With no rows to sample, part numbers under "Parts" cannot be taken for amounts.
    columnRoles: detectColumnRoles(section.headers, []),
    rows: section.rows.map(({ rowNumber, cells }) => ({
      rowNumber,
      cells: cells.map(unescapeFormula),
      kind: 'service',
    })),
  };
};
