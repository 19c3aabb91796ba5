import type { ReactNode } from 'react';

import { Card, CardContent } from '@/components/common/Card';
import { Hint } from '@/components/common/Hint';
import { WrapRow } from '@/components/common/WrapRow';
import { Chip } from '@/components/input/Chip';
import { CostFigures } from './CostFigures';
import type { CostSummary } from './useCostSummary';
import { YearBars } from './YearBars';

interface CostSummaryCardProps {
  summary: CostSummary;
}

export function CostSummaryCard({ summary }: CostSummaryCardProps): ReactNode {
  return (
    <Card>
      <CostFigures summary={summary} />
      <YearBars bars={summary.yearBars} selectedYear={summary.year} onSelect={summary.selectYear} />
      {summary.allTimeTotals.length > 1 && (
        <CardContent>
          <WrapRow role="radiogroup" aria-label="Chart currency">
            <Hint>Bars show</Hint>
            {summary.allTimeTotals.map(({ currency }) => (
              <Chip
                key={currency}
                role="radio"
                label={currency}
                isSelected={currency === summary.currency}
                onPress={() => summary.selectCurrency(currency)}
              />
            ))}
          </WrapRow>
        </CardContent>
      )}
    </Card>
  );
}
