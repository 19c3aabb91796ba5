import { type ReactNode, useMemo } from 'react';

import { CardContent } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { Figure } from '@/components/common/Figure';
import { Hint } from '@/components/common/Hint';
import { formatTotals } from '@/domain/cost/costText';
import { sumCostsByCurrency } from '@/domain/cost/costTotals';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import { formatEntryDateRange } from '@/domain/service/serviceText';
import { useTextContext } from '@/hooks/useGarage';
import { formatList } from '@/utils/text';

/** In points. A long total gets its own line instead of wrapping between digits. */
const FIGURE_CHARACTER_WIDTH = 15;

interface EntrySummaryProps {
  entries: readonly Pick<ServiceEntry, 'date' | 'costCents' | 'currency'>[];
}

/** The count, total and date range of `entries`, inside a `Card`. */
export function EntrySummary({ entries }: EntrySummaryProps): ReactNode {
  const textContext = useTextContext();
  const { formatter } = textContext;
  const dateRange = useMemo(() => formatEntryDateRange(entries, formatter), [entries, formatter]);
  const totals = useMemo(() => sumCostsByCurrency(entries), [entries]);
  const [mainTotal = '', ...otherTotals] = formatTotals(totals, textContext);

  return (
    <CardContent>
      <Columns minColumnWidth={mainTotal.length * FIGURE_CHARACTER_WIDTH}>
        <Figure label="Entries" value={formatter.formatNumber(entries.length)} />
        <Figure
          label="Total"
          value={mainTotal}
          note={otherTotals.length > 0 ? `plus ${formatList(otherTotals)}` : null}
        />
      </Columns>
      {dateRange ? <Hint>{dateRange}</Hint> : null}
    </CardContent>
  );
}
