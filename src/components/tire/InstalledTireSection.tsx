import { type ReactNode, useMemo } from 'react';

import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { describeLastCheck, findLastCheckedStatus } from '@/domain/tire/pressureSummary';
import type { Tire } from '@/domain/tire/tire';
import { listTireStatuses } from '@/domain/tire/tireStatus';
import { useGarage, useTextContext } from '@/hooks/useGarage';
import { useToday } from '@/hooks/useToday';
import { TireRow } from './TireRow';

interface InstalledTireSectionProps {
  tires: Tire[];
}

export function InstalledTireSection({ tires }: InstalledTireSectionProps): ReactNode {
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
