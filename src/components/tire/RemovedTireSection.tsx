import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import type { Tire } from '@/domain/tire/tire';
import { describeRemoval, formatDotDate } from '@/domain/tire/tireText';
import { useTextContext } from '@/hooks/useGarage';
import { joinParts } from '@/utils/text';

/** One set of motorhome tires. */
const COLLAPSED_TIRE_COUNT = 6;

interface RemovedTireSectionProps {
  tires: Tire[];
}

export function RemovedTireSection({ tires }: RemovedTireSectionProps): ReactNode {
  const textContext = useTextContext();
  const [isExpanded, setIsExpanded] = useState(false);
  if (tires.length === 0) return null;
  const visibleTires = isExpanded ? tires : tires.slice(0, COLLAPSED_TIRE_COUNT);

  return (
    <Section title="Removed">
      <Card>
        {visibleTires.map((tire) => (
          <ListRow
            key={tire.id}
            icon="archive-outline"
            title={tire.position}
            subtitle={joinParts([formatDotDate(tire), describeRemoval(tire, textContext)])}
            hasChevron
            onPress={() => router.navigate(`/tires/${tire.id}`)}
          />
        ))}
        {visibleTires.length < tires.length && (
          <Button
            label={`Show all ${tires.length}`}
            variant="link"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </Section>
  );
}
