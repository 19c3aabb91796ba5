import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { getPressureLevel } from '@/domain/tire/pressure';
import { deletePressureReading } from '@/domain/tire/pressureChanges';
import type { PressureReading } from '@/domain/tire/tire';
import { describeDeficit, formatPressure, getTemperatureLabel } from '@/domain/tire/tireText';
import { useConfirmedCommit } from '@/hooks/useConfirmedCommit';
import { useTextContext } from '@/hooks/useGarage';
import { toCalendarDate } from '@/utils/calendarDate';
import { PRESSURE_COLORS } from './pressureColors';

interface PressureReadingRowProps {
  reading: PressureReading;
  targetPsi: number;
}

export function PressureReadingRow({ reading, targetPsi }: PressureReadingRowProps): ReactNode {
  const textContext = useTextContext();
  const confirmAndCommit = useConfirmedCommit();
  const title = `${formatPressure(reading.psi, textContext)} ${getTemperatureLabel(reading)}`;
  const date = textContext.formatter.formatDate(toCalendarDate(reading.date));
  const deficit = describeDeficit(reading.psi, targetPsi, textContext);
  const color = PRESSURE_COLORS[getPressureLevel(reading.psi, targetPsi)];

  async function confirmDeletion(): Promise<void> {
    await confirmAndCommit({
      title: 'Delete this reading?',
      message: `${title} on ${date} will be deleted.`,
      confirmLabel: 'Delete',
      isDestructive: true,
      change: (garage) => deletePressureReading(garage, reading.id),
      successMessage: 'Reading deleted',
    });
  }

  return (
    <ListRow
      title={title}
      status={deficit && color ? { text: deficit, color } : undefined}
      subtitle={date}
      onPress={() => router.navigate(`/pressure-readings/${reading.id}`)}
      action={
        <IconButton
          icon="trash-can-outline"
          color="secondaryText"
          label={`Delete ${title}, ${date}`}
          onPress={() => void confirmDeletion()}
        />
      }
    />
  );
}
