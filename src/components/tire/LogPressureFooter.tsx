import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { ScreenFooter } from '@/components/common/Screen';
import { useNarrowLayout } from '@/hooks/useNarrowLayout';

interface LogPressureFooterProps {
  rigId: string;
  /** The tire whose field gets the focus. */
  tireId?: string;
  /** A secondary button. */
  children: ReactNode;
}

export function LogPressureFooter({ rigId, tireId, children }: LogPressureFooterProps): ReactNode {
  const isNarrow = useNarrowLayout();

  function openPressureForm(): void {
    router.navigate({ pathname: `/rigs/${rigId}/pressure`, params: { tireId } });
  }

  return (
    <ScreenFooter>
      <Columns>
        {children}
        <Button
          label="Log pressure"
          icon={isNarrow ? undefined : 'gauge'}
          onPress={openPressureForm}
        />
      </Columns>
    </ScreenFooter>
  );
}
