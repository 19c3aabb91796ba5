import { router } from 'expo-router';
import { type ReactNode, useCallback, useMemo } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { GroupedList } from '@/components/common/GroupedList';
import { createYearSections, getRecordKey } from '@/components/common/listSections';
import { Screen, ScreenFooter, ScreenScrollView } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { MeterReading } from '@/domain/meter/meterReading';
import { groupReadingsByYear } from '@/domain/meter/readingHistory';
import type { Rig } from '@/domain/rig/rig';
import { useGarage } from '@/hooks/useGarage';
import { ReadingRow } from './ReadingRow';

interface ReadingsScreenProps {
  rig: Rig;
}

export function ReadingsScreen({ rig }: ReadingsScreenProps): ReactNode {
  const { meterReadings } = useGarage('meterReadings');
  const sections = useMemo(
    () => createYearSections(groupReadingsByYear(meterReadings, rig)),
    [meterReadings, rig],
  );
  const renderRow = useCallback(
    (reading: MeterReading) => <ReadingRow reading={reading} rig={rig} />,
    [rig],
  );

  return (
    <Screen>
      <ScreenHeader title={`Readings · ${rig.name}`} />
      {sections.length > 0 ? (
        <GroupedList sections={sections} getKey={getRecordKey} renderRow={renderRow} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon="speedometer"
            title="No readings yet"
            message="Update the meters or log a service, and the reading is listed here."
          />
        </ScreenScrollView>
      )}
      <ScreenFooter>
        <Button label="Update meters" onPress={() => router.navigate(`/meters/${rig.id}`)} />
      </ScreenFooter>
    </Screen>
  );
}
