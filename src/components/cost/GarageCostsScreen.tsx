import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen, ScreenScrollView } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useGarage } from '@/hooks/useGarage';
import { CostSummaryCard } from './CostSummaryCard';
import { RigYearCosts } from './RigYearCosts';
import { useCostSummary } from './useCostSummary';

export function GarageCostsScreen(): ReactNode {
  const { serviceEntries } = useGarage('serviceEntries');
  const summary = useCostSummary(serviceEntries);

  return (
    <Screen>
      <ScreenHeader title="Garage costs" />
      <ScreenScrollView>
        {summary ? (
          <>
            <CostSummaryCard summary={summary} />
            <RigYearCosts yearTotals={summary.yearTotals} />
          </>
        ) : (
          <EmptyState
            icon="chart-bar"
            title="No costs yet"
            message="Enter a cost when you log a service to compare your rigs year by year."
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
