import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { RIG_SYSTEM_ICONS } from '@/constants/icons';
import { formatCost } from '@/domain/cost/costText';
import type { Rig } from '@/domain/rig/rig';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import { listReceipts } from '@/domain/service/serviceRecords';
import {
  describeDoneBy,
  formatPrimaryReading,
  getServiceTitle,
} from '@/domain/service/serviceText';
import { useGarage, useTextContext } from '@/hooks/useGarage';
import { formatCount, joinParts } from '@/utils/text';

interface ServiceRowProps {
  entry: ServiceEntry;
  rig: Rig;
  /** For a list whose section titles show the year. */
  isYearHidden?: boolean;
}

export function ServiceRow({ entry, rig, isYearHidden }: ServiceRowProps): ReactNode {
  const textContext = useTextContext();
  const { formatter } = textContext;
  const { receiptPhotos } = useGarage('receiptPhotos');
  const receiptCount = listReceipts(receiptPhotos, entry.id).length;
  // `formatShortDate` omits the year of its reference date.
  const dateText = isYearHidden
    ? formatter.formatShortDate(entry.date, entry.date)
    : formatter.formatDate(entry.date);

  return (
    <ListRow
      icon={RIG_SYSTEM_ICONS[entry.system]}
      title={getServiceTitle(entry)}
      subtitle={joinParts([
        dateText,
        formatPrimaryReading(entry, rig, formatter),
        receiptCount > 0 ? formatCount(receiptCount, 'receipt') : describeDoneBy(entry),
      ])}
      value={entry.costCents > 0 ? formatCost(entry, textContext) : undefined}
      onPress={() => router.navigate(`/services/${entry.id}`)}
    />
  );
}
