import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { RIG_SYSTEM_ICONS } from '@/constants/icons';
import type { Duplicate } from '@/domain/csv/duplicates';
import type { ImportEntry } from '@/domain/csv/importUnits';
import type { RowError } from '@/domain/csv/rowReader';
import { formatMeterValue } from '@/domain/meter/meterText';
import { RIG_SYSTEM_LABELS } from '@/domain/rig/rigSystem';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import { useTextContext } from '@/hooks/useGarage';
import { joinParts } from '@/utils/text';

interface ImportEntryRowProps {
  entry: ImportEntry;
  /** The matching entry in the log, if its cost differs. */
  conflictingEntry?: ServiceEntry;
}

export function ImportEntryRow({ entry, conflictingEntry }: ImportEntryRowProps): ReactNode {
  const { formatter, settings } = useTextContext();
  const formatCost = ({ costCents, currency }: ImportEntry | ServiceEntry): string =>
    formatter.formatMoney(costCents, currency, settings.currency);

  return (
    <ListRow
      icon={RIG_SYSTEM_ICONS[entry.system]}
      title={entry.description || RIG_SYSTEM_LABELS[entry.system]}
      status={
        conflictingEntry && {
          text: `${formatCost(entry)} in the file. The log keeps ${formatCost(conflictingEntry)}`,
          color: 'statusDueSoon',
        }
      }
      subtitle={joinParts([
        formatter.formatDate(entry.date),
        entry.odometer !== null && formatMeterValue(entry.odometer, entry.distanceUnit, formatter),
        entry.genHours !== null && formatMeterValue(entry.genHours, 'h', formatter),
        entry.shop,
      ])}
      value={conflictingEntry ? undefined : formatCost(entry)}
    />
  );
}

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
