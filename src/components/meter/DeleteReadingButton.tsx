import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import type { MeterReading } from '@/domain/meter/meterReading';
import { deleteReading } from '@/domain/meter/readingChanges';
import { describeReadingDeletion } from '@/domain/meter/readingText';
import type { Rig } from '@/domain/rig/rig';
import { closeScreen } from '@/hooks/navigation';
import { useCommitWithToast } from '@/hooks/useCommitWithToast';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useServices } from '@/hooks/useServices';

interface DeleteReadingButtonProps {
  reading: MeterReading;
  rig: Rig;
}

export function DeleteReadingButton({ reading, rig }: DeleteReadingButtonProps): ReactNode {
  const { garageStore, formatter } = useServices();
  const requestConfirmation = useConfirmation();
  const commitWithToast = useCommitWithToast();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this reading?',
      message: describeReadingDeletion(garageStore.getGarage(), reading, rig, formatter),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isDeleted = await commitWithToast(
      (garage) => deleteReading(garage, reading.id),
      'Reading deleted',
    );
    if (isDeleted) closeScreen();
  }

  return (
    <Button
      label="Delete reading"
      icon="trash-can-outline"
      variant="danger"
      onPress={() => void confirmDeletion()}
    />
  );
}
