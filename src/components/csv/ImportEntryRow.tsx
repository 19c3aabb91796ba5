import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { RIG_SYSTEM_ICONS } from '@/constants/icons';
import { formatCost } from '@/domain/cost/costText';
import type { ImportEntry } from '@/domain/csv/importUnits';
import { formatMeterValue } from '@/domain/meter/meterText';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import { getServiceTitle } from '@/domain/service/serviceText';
import { useTextContext } from '@/hooks/useGarage';
import { joinParts } from '@/utils/text';

interface ImportEntryRowProps {
  entry: ImportEntry;
  /** The matching entry in the log, if its cost differs. */
  conflictingEntry?: ServiceEntry;
}

export function ImportEntryRow({ entry, conflictingEntry }: ImportEntryRowProps): ReactNode {
  const textContext = useTextContext();
  const { formatter } = textContext;

  return (
    <ListRow
      icon={RIG_SYSTEM_ICONS[entry.system]}
      title={getServiceTitle(entry)}
      status={
        conflictingEntry && {
          text: `${formatCost(entry, textContext)} in the file. The log keeps ${formatCost(conflictingEntry, textContext)}`,
          color: 'statusDueSoon',
        }
      }
      subtitle={joinParts([
        formatter.formatDate(entry.date),
        entry.odometer !== null && formatMeterValue(entry.odometer, entry.distanceUnit, formatter),
        entry.genHours !== null && formatMeterValue(entry.genHours, 'h', formatter),
        entry.shop,
      ])}
      value={conflictingEntry ? undefined : formatCost(entry, textContext)}
    />
  );
}
