import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen, ScreenScrollView } from '@/components/common/Screen';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import { getUserMessage, UserFacingError } from '@/utils/errors';
import { RecoveryButton } from './RecoveryButton';

export function LoadFailedScreen(): ReactNode {
  const { garageStore } = useServices();
  const { showError } = useFeedback();
  const state = useStore(garageStore.state);

  async function retryLoad(): Promise<void> {
    await garageStore.loadGarage();
    if (garageStore.state.getState().status === 'failed') showError('That didn’t work');
  }

  if (state.status !== 'failed') return null;
  // Such an error names its own remedy, an app update, and recovery would overwrite intact records.
  const isStoreIntact = state.error instanceof UserFacingError;

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          isError
          icon="database-alert-outline"
          title="Couldn’t open your records"
          message={getUserMessage(state.error, 'Chockbook hasn’t changed or deleted anything.')}
        >
          <Button label="Retry" icon="refresh" onPress={() => void retryLoad()} />
          {!isStoreIntact && <RecoveryButton snapshot={state.snapshot} />}
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
