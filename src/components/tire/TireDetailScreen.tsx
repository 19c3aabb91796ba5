import { router } from 'expo-router';
import { type ReactNode, useCallback, useMemo } from 'react';

import { Button } from '@/components/common/Button';
import { GroupedList } from '@/components/common/GroupedList';
import { IconButton } from '@/components/common/IconButton';
import { getRecordKey } from '@/components/common/listSections';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { listTireReadings } from '@/domain/tire/pressureHistory';
import type { PressureReading, Tire } from '@/domain/tire/tire';
import { listTireStatuses } from '@/domain/tire/tireStatus';
import { useGarage } from '@/hooks/useGarage';
import { useToday } from '@/hooks/useToday';
import { LogPressureFooter } from './LogPressureFooter';
import { PressureChartSection } from './PressureChartSection';
import { PressureReadingRow } from './PressureReadingRow';
import { TireActions } from './TireActions';
import { TireSummary } from './TireSummary';

interface TireDetailScreenProps {
  tire: Tire;
}

export function TireDetailScreen({ tire }: TireDetailScreenProps): ReactNode {
  const { pressureReadings } = useGarage('pressureReadings');
  const today = useToday();
  const readings = useMemo(
    () => listTireReadings(pressureReadings, tire.id),
    [pressureReadings, tire.id],
  );
  const sections = useMemo(
    () => [{ title: 'Readings · tap to correct', items: [...readings].reverse() }],
    [readings],
  );
  const renderRow = useCallback(
    (reading: PressureReading) => (
      <PressureReadingRow reading={reading} targetPsi={tire.targetPsi} />
    ),
    [tire.targetPsi],
  );
  const [status] = listTireStatuses({ tires: [tire], pressureReadings: readings }, today);

  return (
    <Screen>
      <ScreenHeader title={tire.position}>
        <IconButton
          icon="pencil-outline"
          label="Edit tire"
          onPress={() => router.navigate(`/tires/${tire.id}/edit`)}
        />
      </ScreenHeader>
      <GroupedList
        sections={sections}
        getKey={getRecordKey}
        renderRow={renderRow}
        header={
          <>
            {status && <TireSummary status={status} />}
            <PressureChartSection tire={tire} readings={readings} />
            <TireActions tire={tire} readingCount={readings.length} />
          </>
        }
      />
      {!tire.removed && (
        <LogPressureFooter rigId={tire.rigId} tireId={tire.id}>
          <Button
            label="Replace"
            accessibilityLabel="Replace tire"
            icon="swap-horizontal"
            variant="secondary"
            onPress={() => router.navigate(`/tires/${tire.id}/replace`)}
          />
        </LogPressureFooter>
      )}
    </Screen>
  );
}
