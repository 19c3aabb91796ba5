import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { RIG_TYPE_ICONS } from '@/constants/icons';
import type { TripRigItem } from '@/domain/trip/tripPlan';

const TAB_PATHS: Record<TripRigItem['collection'], string> = { tasks: '', tires: '/tires' };

type TripRigRowProps = Pick<TripRigItem, 'rig' | 'collection'>;

export const TripRigRow = memo(function TripRigRow({
  rig,
  collection,
}: TripRigRowProps): ReactNode {
  return (
    <ListRow
      icon={RIG_TYPE_ICONS[rig.type]}
      title={rig.name}
      status={{ text: `No ${collection} added yet`, color: 'statusNotStarted' }}
      hasChevron
      onPress={() => router.navigate(`/rigs/${rig.id}${TAB_PATHS[collection]}`)}
    />
  );
});
