import type { ReactNode } from 'react';

import { Card, CardContent } from '@/components/common/Card';
import { Hint } from '@/components/common/Hint';
import { ListRow } from '@/components/common/ListRow';
import type { Rig } from '@/domain/rig/rig';
import { getPaperSize, PAPER_SIZE_LABELS } from '@/domain/serviceBook/paperSize';
import { useServices } from '@/hooks/useServices';
import { joinParts } from '@/utils/text';

interface BookSummaryProps {
  rig: Rig;
  entryCount: number;
}

export function BookSummary({ rig, entryCount }: BookSummaryProps): ReactNode {
  const { adapters, formatter } = useServices();
  const subtitle = joinParts([
    formatter.formatGroupedCount(entryCount, 'service entry', 'service entries'),
    `${PAPER_SIZE_LABELS[getPaperSize(adapters.locale)]} PDF`,
  ]);
  return (
    <Card>
      <ListRow icon="book-open-page-variant-outline" title={rig.name} subtitle={subtitle} />
      <CardContent>
        <Hint>
          {entryCount > 0
            ? 'For a buyer, a shop or a warranty claim: meters, when each task was last done, services by system, tires and checklists.'
            : 'No services are logged for these dates. The book will still show the meters and any tasks, tires and checklists.'}
        </Hint>
      </CardContent>
    </Card>
  );
}
