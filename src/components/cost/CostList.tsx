import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { Section } from '@/components/common/Section';
import type { CostColumns } from '@/domain/cost/costTable';
import { formatTotals } from '@/domain/cost/costText';
import { useTextContext } from '@/hooks/useGarage';

interface CostListProps {
  columns: CostColumns;
}

/** The cost table as one card per year, for text too large for side-by-side columns. */
export function CostList({ columns }: CostListProps): ReactNode {
  const textContext = useTextContext();
  return columns.map(({ label, cells }) => (
    <Section key={label} title={label}>
      <Card>
        {cells
          .filter(({ totals }) => totals.length > 0)
          .map(({ rigId, rowLabel, totals }) => (
            <DetailRow
              key={rigId}
              label={rowLabel}
              value={formatTotals(totals, textContext).join('\n')}
            />
          ))}
      </Card>
    </Section>
  ));
}
