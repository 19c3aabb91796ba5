import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ScreenFooter, ScreenScrollView } from '@/components/common/Screen';
import { listInstalledTires, listRemovedTires } from '@/domain/tire/rigTires';
import { useCompactLayout } from '@/hooks/useCompactLayout';
import { useGarage } from '@/hooks/useGarage';
import { useTabRig } from '@/hooks/useTabRig';
import { InstalledTireSection } from './InstalledTireSection';
import { LogPressureFooter } from './LogPressureFooter';
import { RemovedTireSection } from './RemovedTireSection';

export function TiresTab(): ReactNode {
  const rigId = useTabRig().id;
  const { tires } = useGarage('tires');
  const isCompact = useCompactLayout();
  const installedTires = useMemo(() => listInstalledTires(tires, rigId), [tires, rigId]);
  const removedSection = <RemovedTireSection tires={listRemovedTires(tires, rigId)} />;
  const openTireForm = (): void => router.navigate({ pathname: '/tires/new', params: { rigId } });

  if (installedTires.length === 0) {
    return (
      <>
        <ScreenScrollView>
          <EmptyState
            icon="tire"
            title="No tires on this rig"
            message="Add each tire with the DOT code on its sidewall to track its age and pressure."
          />
          {removedSection}
        </ScreenScrollView>
        <ScreenFooter>
          <Button label="Add tire" icon="plus" onPress={openTireForm} />
        </ScreenFooter>
      </>
    );
  }

  // With large text, two stacked footer buttons would leave little height for the list.
  const addButton = (
    <Button label="Add tire" icon="plus" variant="secondary" onPress={openTireForm} />
  );
  return (
    <>
      <ScreenScrollView>
        <InstalledTireSection tires={installedTires} />
        {isCompact && addButton}
        {removedSection}
      </ScreenScrollView>
      <LogPressureFooter rigId={rigId}>{!isCompact && addButton}</LogPressureFooter>
    </>
  );
}
