import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen, ScreenScrollView } from '@/components/common/Screen';
import { useServices } from '@/hooks/useServices';
import { getUserMessage } from '@/utils/errors';

export function LoadFailedScreen(): ReactNode {
  const { garageStore } = useServices();
  const error = useStore(garageStore.state, (state) =>
    state.status === 'failed' ? state.error : null,
  );

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          isError
          icon="database-alert-outline"
          title="Couldn’t open your records"
          message={getUserMessage(error, 'Nothing on this phone has been changed or deleted.')}
        >
          <Button label="Retry" icon="refresh" onPress={() => void garageStore.loadGarage()} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
