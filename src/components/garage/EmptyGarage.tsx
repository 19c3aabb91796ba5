import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ScreenScrollView } from '@/components/common/Screen';

export function EmptyGarage(): ReactNode {
  return (
    <ScreenScrollView>
      <EmptyState
        icon="rv-truck"
        title="No rigs yet"
        message="Add your motorhome, trailer or tow vehicle. Your records stay on this phone."
      >
        <Button label="Add rig" icon="plus" onPress={() => router.navigate('/rigs/new')} />
        <Button
          label="Restore a backup"
          variant="link"
          onPress={() => router.navigate('/restore')}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
