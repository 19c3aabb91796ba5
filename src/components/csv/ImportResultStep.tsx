import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { JobFooter } from '@/components/common/JobFooter';
import { ScreenScrollView } from '@/components/common/Screen';
import { createLogHref } from '@/components/service/serviceNavigation';
import { useServices } from '@/hooks/useServices';
import { EntrySummary } from './EntrySummary';
import type { ImportStepProps } from './useCsvImport';

export function ImportResultStep({ csvImport, draft }: ImportStepProps): ReactNode {
  const { adapters, formatter } = useServices();
  const { rig, preview } = draft;
  const { vehicleNames, vehicleName } = preview.selection;
  const nextVehicleName =
    vehicleNames[vehicleNames.indexOf(vehicleName) + 1] ?? vehicleNames[0] ?? '';
  const title = `Imported ${formatter.formatGroupedCount(preview.newEntries.length, 'entry', 'entries')}`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  function openLog(): void {
    router.dismissTo(createLogHref(rig.id, adapters.createId));
  }

  return (
    <>
      <ScreenScrollView>
        <EmptyState
          icon="check"
          title={title}
          message={`${rig.name}’s log and costs are updated. You can undo this until you leave this screen.`}
        >
          <Button
            label="Undo import"
            icon="undo"
            variant="outline"
            onPress={csvImport.undoImport}
          />
        </EmptyState>
        <Card>
          <EntrySummary entries={preview.newEntries} />
        </Card>
      </ScreenScrollView>
      <JobFooter job={csvImport.job}>
        {vehicleNames.length > 1 && (
          <Button
            label="Import the next vehicle"
            variant="secondary"
            onPress={() => csvImport.selectVehicle(nextVehicleName)}
          />
        )}
        <Button label="View log" onPress={openLog} />
      </JobFooter>
    </>
  );
}
