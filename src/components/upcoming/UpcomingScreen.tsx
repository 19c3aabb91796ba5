import { type ReactNode, useState } from 'react';

import { Card } from '@/components/common/Card';
import { GroupedList } from '@/components/common/GroupedList';
import { Hint } from '@/components/common/Hint';
import { areSectionsEmpty } from '@/components/common/listSections';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SwitchRow } from '@/components/input/SwitchRow';
import { TripFields } from './TripFields';
import { UpcomingEmptyState } from './UpcomingEmptyState';
import { UpcomingRow } from './UpcomingRow';
import { useTripForm } from './useTripForm';
import { type UpcomingItem, useUpcomingSections } from './useUpcomingSections';

function getItemKey(item: UpcomingItem): string {
  if (!('kind' in item)) return item.task.id;
  if (item.kind === 'task') return `task/${item.taskStatus.task.id}`;
  if (item.kind === 'tire') return `tire/${item.tireStatus.tire.id}`;
  return `rig/${item.rig.id}/${item.collection}`;
}

function renderRow(item: UpcomingItem): ReactNode {
  return <UpcomingRow item={item} />;
}

export function UpcomingScreen(): ReactNode {
  const [isPlanning, setIsPlanning] = useState(false);
  const { control, trip } = useTripForm();
  const plannedTrip = isPlanning ? trip : null;
  const sections = useUpcomingSections(plannedTrip);
  const isEmpty = areSectionsEmpty(sections);

  return (
    <Screen>
      <ScreenHeader title="Upcoming" />
      <GroupedList
        sections={sections}
        getKey={getItemKey}
        renderRow={renderRow}
        header={
          <Card>
            <SwitchRow
              icon="map-marker-distance"
              label="Planning a trip"
              value={isPlanning}
              onChange={setIsPlanning}
            />
            {isPlanning && <TripFields control={control} />}
          </Card>
        }
        footer={
          <>
            {isEmpty && <UpcomingEmptyState trip={plannedTrip} />}
            {plannedTrip && (
              <Hint align="center">
                Counted from your latest readings and only from what you’ve entered. This isn’t an
                inspection.
              </Hint>
            )}
          </>
        }
      />
    </Screen>
  );
}
