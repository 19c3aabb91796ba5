import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen, ScreenScrollView } from '@/components/common/Screen';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          isError
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Your saved records haven’t been changed."
        >
          <Button label="Retry" icon="refresh" onPress={() => void retry()} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
