import { memo, type ReactNode } from 'react';

import { Section } from '@/components/common/Section';
import { buildCostColumns } from '@/domain/cost/costTable';
import type { YearTotal } from '@/domain/cost/costTotals';
import { useCompactLayout } from '@/hooks/useCompactLayout';
import { useGarage } from '@/hooks/useGarage';
import { CostList } from './CostList';
import { CostTable } from './CostTable';

interface RigYearCostsProps {
  yearTotals: YearTotal[];
}

/** Memoized, so that selecting a year in the chart does not render every cell again. */
export const RigYearCosts = memo(function RigYearCosts({
  yearTotals,
}: RigYearCostsProps): ReactNode {
  const { rigs } = useGarage('rigs');
  const isCompact = useCompactLayout();
  const columns = buildCostColumns(rigs, yearTotals);

  if (isCompact) return <CostList columns={columns} />;
  return (
    <Section title="By rig and year">
      <CostTable columns={columns} />
    </Section>
  );
});
