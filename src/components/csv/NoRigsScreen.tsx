import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen, ScreenScrollView } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';

interface NoRigsScreenProps {
  title: string;
  message: string;
}

export function NoRigsScreen({ title, message }: NoRigsScreenProps): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScrollView>
        <EmptyState icon="rv-truck" title="Add a rig first" message={message}>
          <Button label="Add rig" icon="plus" onPress={() => router.navigate('/rigs/new')} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
