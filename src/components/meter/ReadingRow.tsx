import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import type { MeterReading } from '@/domain/meter/meterReading';
import { describeRigMeters } from '@/domain/meter/meterText';
import { describeReplacements } from '@/domain/meter/readingText';
import type { Rig } from '@/domain/rig/rig';
import { useTextContext } from '@/hooks/useGarage';
import { joinParts } from '@/utils/text';

interface ReadingRowProps {
  reading: MeterReading;
  rig: Rig;
}

export function ReadingRow({ reading, rig }: ReadingRowProps): ReactNode {
  const textContext = useTextContext();
  const { formatter } = textContext;
  const replacementText = describeReplacements(reading, rig, formatter);

  return (
    <ListRow
      icon={reading.serviceId ? 'wrench-outline' : 'speedometer'}
      title={describeRigMeters(rig, reading, textContext)}
      status={replacementText ? { text: replacementText, color: 'accent' } : undefined}
      subtitle={joinParts([
        formatter.formatDate(reading.date),
        reading.serviceId && 'From a service',
      ])}
      hasChevron
      onPress={() => router.navigate(`/readings/${reading.id}`)}
    />
  );
}
