import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import type { Duplicate } from '@/domain/csv/duplicates';
import type { RowError } from '@/domain/csv/rowReader';
import { ImportEntryRow } from './ImportEntryRow';

export type OmittedRow = RowError | Duplicate;

export function getOmittedRowKey(row: OmittedRow): string {
  return String('entry' in row ? row.entry.rowNumber : row.rowNumber);
}

export function renderOmittedRow(row: OmittedRow): ReactNode {
  if ('message' in row) {
    return (
      <ListRow title={`Row ${row.rowNumber}`} status={{ text: row.message, color: 'danger' }} />
    );
  }
  const conflictingEntry = row.hasDifferentCost ? row.existingEntry : undefined;
  return <ImportEntryRow entry={row.entry} conflictingEntry={conflictingEntry} />;
}
