import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import type { Tire } from '@/domain/tire/tire';
import { deleteTire, removeTire, restoreTire } from '@/domain/tire/tireChanges';
import { closeScreen } from '@/hooks/navigation';
import { useCommitWithToast } from '@/hooks/useCommitWithToast';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useToday } from '@/hooks/useToday';
import { formatCount } from '@/utils/text';

interface TireActionsProps {
  tire: Tire;
  readingCount: number;
}

export function TireActions({ tire, readingCount }: TireActionsProps): ReactNode {
  const commitWithToast = useCommitWithToast();
  const requestConfirmation = useConfirmation();
  const today = useToday();

  function toggleRemoved(): Promise<boolean> {
    return tire.removed
      ? commitWithToast((garage) => restoreTire(garage, tire.id), 'Tire put back')
      : commitWithToast((garage) => removeTire(garage, tire.id, today), 'Tire moved to Removed');
  }

  async function confirmDeletion(): Promise<void> {
    const readingsText =
      readingCount > 0 ? ` and its ${formatCount(readingCount, 'pressure reading')}` : '';
    const isConfirmed = await requestConfirmation({
      title: `Delete ${tire.position}?`,
      message: `This deletes the tire${readingsText}. It can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isDeleted = await commitWithToast(
      (garage) => deleteTire(garage, tire.id),
      'Tire deleted',
    );
    if (isDeleted) closeScreen();
  }

  return (
    <Columns>
      <Button
        label={tire.removed ? 'Put back on rig' : 'Remove from rig'}
        variant="outline"
        isSmall
        onPress={() => void toggleRemoved()}
      />
      <Button label="Delete tire" variant="danger" isSmall onPress={() => void confirmDeletion()} />
    </Columns>
  );
}
