import { toKey } from '../cells/textKeys';
import { getCell, type LayoutReader, replaceCell, type RowKind, toTableRow } from '../csvTable';
import { findColumnIndex, findSectionByHeaders, mapColumnRoles } from './sections';

/** Returns "Engine oil, oil filter" for "engine_oil,oil_filter". */
function formatIdentifiers(identifiers: string): string {
  const text = identifiers.replaceAll('_', ' ').replace(/, */g, ', ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function getKind(serviceType: string): RowKind {
  const key = toKey(serviceType);
  return key === 'service' || key === 'expense' ? key : 'other';
}

export const readFuelly: LayoutReader = (rows) => {
  const section = findSectionByHeaders(rows, ['servicetype', 'subservicetypes']);
  if (!section) return null;

  const typeIndex = findColumnIndex(section, 'servicetype');
  const workIndex = findColumnIndex(section, 'subservicetypes');
  return {
    layoutName: 'Fuelly export',
    headers: section.headers,
    columnRoles: mapColumnRoles(section, {
      carname: 'vehicle',
      odometer: 'odometer',
      price: 'cost',
      servicedate: 'date',
      tags: 'labeledNote',
      subservicetypes: 'description',
      notes: 'notes',
    }),
    rows: section.rows.map((row) =>
      toTableRow(
        replaceCell(row, workIndex, formatIdentifiers(getCell(row, workIndex))),
        getKind(getCell(row, typeIndex)),
      ),
    ),
  };
};
