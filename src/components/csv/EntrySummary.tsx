import { type ReactNode, useMemo } from 'react';

import { CardContent } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { Figure } from '@/components/common/Figure';
import { Hint } from '@/components/common/Hint';
import { formatTotals } from '@/domain/cost/costText';
import { sumCostsByCurrency } from '@/domain/cost/costTotals';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import { useTextContext } from '@/hooks/useGarage';
import type { Formatter } from '@/utils/formatter';
import { formatList } from '@/utils/text';

/** In points. A long total gets its own line instead of wrapping between digits. */
const FIGURE_CHARACTER_WIDTH = 15;

interface EntrySummaryProps {
  entries: readonly Pick<ServiceEntry, 'date' | 'costCents' | 'currency'>[];
}

function formatDateRange(entries: EntrySummaryProps['entries'], formatter: Formatter): string {
  if (!entries[0]) return '';
  let firstDate = entries[0].date;
  let lastDate = firstDate;
  for (const { date } of entries) {
    if (date < firstDate) firstDate = date;
    if (date > lastDate) lastDate = date;
  }
  return [...new Set([firstDate, lastDate])].map(formatter.formatDate).join(' to ');
}

/** The count, total and date range of `entries`, inside a `Card`. */
export function EntrySummary({ entries }: EntrySummaryProps): ReactNode {
  const context = useTextContext();
  const { formatter } = context;
  const dateRange = useMemo(() => formatDateRange(entries, formatter), [entries, formatter]);
  const totals = useMemo(() => sumCostsByCurrency(entries), [entries]);
  const [mainTotal = '', ...otherTotals] = formatTotals(totals, context);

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
