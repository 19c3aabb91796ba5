import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { describeLastCheck, findLastCheckedStatus } from '@/domain/tire/pressureSummary';
import type { Tire } from '@/domain/tire/tire';
import { listTireStatuses } from '@/domain/tire/tireStatus';
import { describeRemoval, formatDotDate } from '@/domain/tire/tireText';
import { useGarage, useTextContext } from '@/hooks/useGarage';
import { useToday } from '@/hooks/useToday';
import { joinParts } from '@/utils/text';
import { TireRow } from './TireRow';

interface TireSectionProps {
  tires: Tire[];
}

export function InstalledTireSection({ tires }: TireSectionProps): ReactNode {
  const { pressureReadings } = useGarage('pressureReadings');
  const textContext = useTextContext();
  const today = useToday();
  const statuses = useMemo(
    () => listTireStatuses({ tires, pressureReadings }, today),
    [tires, pressureReadings, today],
  );
  const lastCheckedStatus = findLastCheckedStatus(statuses);
  if (!lastCheckedStatus) return null;
  const title = describeLastCheck(lastCheckedStatus, today, textContext);

  return (
    <Section title={title}>
      <Card>
        {statuses.map((status) => {
          const lastCheck = describeLastCheck(status, today, textContext);
          return (
            <TireRow
              key={status.tire.id}
              status={status}
              lastCheck={lastCheck === title ? null : lastCheck}
            />
          );
        })}
      </Card>
    </Section>
  );
}

export function RemovedTireSection({ tires }: TireSectionProps): ReactNode {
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
