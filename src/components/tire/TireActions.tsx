import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Columns } from '@/components/common/Columns';
import { DeleteButton } from '@/components/common/DeleteButton';
import type { Tire } from '@/domain/tire/tire';
import { deleteTire, removeTire, restoreTire } from '@/domain/tire/tireChanges';
import { describeTireDeletion } from '@/domain/tire/tireText';
import { useCommitWithToast } from '@/hooks/useCommitWithToast';
import { useToday } from '@/hooks/useToday';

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
        getDialogMessage={() => describeTireDeletion(readingCount)}
        change={(garage) => deleteTire(garage, tire.id)}
        successMessage="Tire deleted"
      />
    </Columns>
  );
}
