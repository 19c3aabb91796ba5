import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { DeleteButton } from '@/components/common/DeleteButton';
import type { Tire } from '@/domain/tire/tire';
import { deleteTire, removeTire, restoreTire } from '@/domain/tire/tireChanges';
import { useCommitWithToast } from '@/hooks/useCommitWithToast';
import { useToday } from '@/hooks/useToday';
import { formatCount } from '@/utils/text';

const MIN_BUTTON_WIDTH = 156;

interface TireActionsProps {
  tire: Tire;
  readingCount: number;
}

export function TireActions({ tire, readingCount }: TireActionsProps): ReactNode {
  const commitWithToast = useCommitWithToast();
  const today = useToday();

  function toggleRemoved(): Promise<boolean> {
    return tire.removed
      ? commitWithToast((garage) => restoreTire(garage, tire.id), 'Tire put back')
      : commitWithToast((garage) => removeTire(garage, tire.id, today), 'Tire moved to Removed');
  }

  function getDeletionMessage(): string {
    const readingsText =
      readingCount > 0 ? ` and its ${formatCount(readingCount, 'pressure reading')}` : '';
    return `This deletes the tire${readingsText}. It can’t be undone.`;
  }

  return (
    <Columns minColumnWidth={MIN_BUTTON_WIDTH}>
      <Button
        label={tire.removed ? 'Put back on rig' : 'Remove from rig'}
        variant="outline"
        onPress={() => void toggleRemoved()}
      />
      <DeleteButton
        label="Delete tire"
        dialogTitle={`Delete ${tire.position}?`}
        getDialogMessage={getDeletionMessage}
        change={(garage) => deleteTire(garage, tire.id)}
        successMessage="Tire deleted"
      />
    </Columns>
  );
}
