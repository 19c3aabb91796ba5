import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import type { Tire } from '@/domain/tire/tire';
import { describeRemoval, formatDotDate } from '@/domain/tire/tireText';
import { useTextContext } from '@/hooks/useGarage';
import { joinParts } from '@/utils/text';

interface RemovedTireSectionProps {
  tires: Tire[];
}

export function RemovedTireSection({ tires }: RemovedTireSectionProps): ReactNode {
  const textContext = useTextContext();
  if (tires.length === 0) return null;

  return (
    <Section title="Removed">
      <Card>
        {tires.map((tire) => (
          <ListRow
            key={tire.id}
            icon="archive-outline"
            title={tire.position}
            subtitle={joinParts([formatDotDate(tire), describeRemoval(tire, textContext)])}
            hasChevron
            onPress={() => router.navigate(`/tires/${tire.id}`)}
          />
        ))}
      </Card>
    </Section>
  );
}
