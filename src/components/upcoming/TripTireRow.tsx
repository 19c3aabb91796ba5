import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import type { ColorName } from '@/constants/theme';
import type { Tire } from '@/domain/tire/tire';
import { hasCriticalWarning } from '@/domain/tire/tireStatus';
import type { TripTireItem } from '@/domain/trip/tripPlan';
import { describeTripTire } from '@/domain/trip/tripText';
import { useTextContext } from '@/hooks/useGarage';
import { useToday } from '@/hooks/useToday';
import { toCalendarDate } from '@/utils/calendarDate';
import { joinParts } from '@/utils/text';

interface TripTireRowProps {
  item: TripTireItem;
}

interface TripTireRowContentProps {
  tire: Tire;
  statusText: string;
  statusColor: ColorName;
  subtitle: string;
}

/** Memoized by value, because each keystroke in the trip's fields creates new items. */
const TripTireRowContent = memo(function TripTireRowContent({
  tire,
  statusText,
  statusColor,
  subtitle,
}: TripTireRowContentProps): ReactNode {
  return (
    <ListRow
      icon="tire"
      title={tire.position}
      status={{ text: statusText, color: statusColor }}
      subtitle={subtitle}
      hasChevron
      onPress={() => router.navigate(`/tires/${tire.id}`)}
    />
  );
});

function getStatusColor({ outcome, tireStatus }: TripTireItem): ColorName {
  if (outcome === 'undetermined') return 'statusNotStarted';
  return hasCriticalWarning(tireStatus) ? 'statusOverdue' : 'statusDueSoon';
}

export function TripTireRow({ item }: TripTireRowProps): ReactNode {
  const { tire, decidingReading } = item.tireStatus;
  const textContext = useTextContext();
  const today = useToday();
  const readingDateText =
    decidingReading &&
    textContext.formatter.formatShortDate(toCalendarDate(decidingReading.date), today);

  return (
    <TripTireRowContent
      tire={tire}
      statusText={describeTripTire(item, textContext)}
      statusColor={getStatusColor(item)}
      subtitle={joinParts([item.rig.name, readingDateText && `checked ${readingDateText}`])}
    />
  );
}
