import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { RIG_TYPE_ICONS } from '@/constants/icons';
import type { TripRigItem } from '@/domain/trip/tripPlan';

const TAB_PATHS: Record<TripRigItem['collection'], string> = { tasks: '', tires: '/tires' };

interface TripRigRowProps {
  item: TripRigItem;
}

export function TripRigRow({ item: { rig, collection } }: TripRigRowProps): ReactNode {
  return (
    <ListRow
      icon={RIG_TYPE_ICONS[rig.type]}
      title={rig.name}
      status={{ text: `No ${collection} added yet`, color: 'statusNotStarted' }}
      hasChevron
      onPress={() => router.navigate(`/rigs/${rig.id}${TAB_PATHS[collection]}`)}
    />
  );
}
