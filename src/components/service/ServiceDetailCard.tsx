import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card, CardContent } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { DetailRow } from '@/components/common/DetailRow';
import { Figure } from '@/components/common/Figure';
import { Pill } from '@/components/common/Pill';
import { RIG_SYSTEM_ICONS } from '@/constants/icons';
import { formatCost } from '@/domain/cost/costText';
import { formatMeterWithConversion, getMeterLabel, getMeterUnit } from '@/domain/meter/meterText';
import { getMeterKinds } from '@/domain/meter/rigMeters';
import type { Rig } from '@/domain/rig/rig';
import { RIG_SYSTEM_LABELS } from '@/domain/rig/rigSystem';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import { describeDoneBy, getServiceTitle } from '@/domain/service/serviceText';
import { useTextContext } from '@/hooks/useGarage';

interface ServiceDetailCardProps {
  entry: ServiceEntry;
  rig: Rig;
}

export function ServiceDetailCard({ entry, rig }: ServiceDetailCardProps): ReactNode {
  const textContext = useTextContext();
  const meterRows = getMeterKinds(rig).map((meterKind) => {
    const value = entry[meterKind];
    if (value === null) return null;
    const valueText = formatMeterWithConversion(value, getMeterUnit(rig, meterKind), textContext);
    return <DetailRow key={meterKind} label={getMeterLabel(rig, meterKind)} value={valueText} />;
  });

  return (
    <Card>
      <CardContent>
        <AppText role="heading" variant="title" selectable>
          {getServiceTitle(entry)}
        </AppText>
        <Pill
          icon={RIG_SYSTEM_ICONS[entry.system]}
          color="accent"
          label={RIG_SYSTEM_LABELS[entry.system]}
        />
        <Columns>
          <Figure label="Date" value={textContext.formatter.formatDate(entry.date)} />
          {entry.costCents > 0 && <Figure label="Cost" value={formatCost(entry, textContext)} />}
        </Columns>
      </CardContent>
      {meterRows}
      <DetailRow label="Done by" value={describeDoneBy(entry)} />
      {entry.parts !== '' && <DetailRow label="Parts" value={entry.parts} />}
      {entry.notes !== '' && <DetailRow label="Notes" value={entry.notes} />}
    </Card>
  );
}
