import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { Card, CardContent } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Hint } from '@/components/common/Hint';
import { ScreenFooter, ScreenScrollView } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { LogServiceButton } from '@/components/service/LogServiceButton';
import { createLogHref } from '@/components/service/serviceNavigation';
import { listSystemBars } from '@/domain/cost/costBreakdown';
import { listRigEntries } from '@/domain/service/serviceLog';
import { useGarage } from '@/hooks/useGarage';
import { useAdapters } from '@/hooks/useServices';
import { useTabRig } from '@/hooks/useTabRig';
import { CostSummaryCard } from './CostSummaryCard';
import { SystemCostRow } from './SystemCostRow';
import { useCostSummary } from './useCostSummary';

export function CostsTab(): ReactNode {
  const rigId = useTabRig().id;
  const { createId } = useAdapters();
  const { serviceEntries } = useGarage('serviceEntries');
  const entries = useMemo(() => listRigEntries(serviceEntries, rigId), [serviceEntries, rigId]);
  const summary = useCostSummary(entries);

  if (!summary) {
    return (
      <>
        <ScreenScrollView>
          <EmptyState
            icon="chart-bar"
            title="No costs yet"
            message="Enter a cost when you log a service to see totals by year and by system."
          />
        </ScreenScrollView>
        <ScreenFooter>
          <LogServiceButton rigId={rigId} />
        </ScreenFooter>
      </>
    );
  }

  const systemBars = listSystemBars(entries, summary.year, summary.currency);
  return (
    <ScreenScrollView>
      <CostSummaryCard summary={summary} />
      <Section title={`${summary.year ?? 'All years'} by system`}>
        <Card>
          {systemBars.length === 0 && (
            <CardContent>
              <Hint>No costs were logged in {summary.year}.</Hint>
            </CardContent>
          )}
          {systemBars.map((bar) => (
            <SystemCostRow
              key={bar.key}
              bar={bar}
              onPress={() =>
                router.navigate(
                  createLogHref(rigId, createId, { system: bar.key, year: summary.year }),
                )
              }
            />
          ))}
        </Card>
      </Section>
    </ScreenScrollView>
  );
}
