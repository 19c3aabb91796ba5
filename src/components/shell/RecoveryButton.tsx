import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import type { Backup } from '@/domain/backup/backup';
import { SAVE_FAILED_MESSAGE } from '@/hooks/useCommitWithToast';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import { toCalendarDate } from '@/utils/calendarDate';

const RESET_TEXT = {
  label: 'Start with an empty garage',
  message:
    'The records that couldn’t be opened will be erased. If you have a backup file, you can restore it next.',
  confirmLabel: 'Erase',
};

function getRecoveryText(dateText: string): typeof RESET_TEXT {
  return {
    label: `Recover records from ${dateText}`,
    message:
      'Chockbook’s automatic copy will replace the records that couldn’t be opened. Anything entered after the copy was made will be missing.',
    confirmLabel: 'Recover',
  };
}

interface RecoveryButtonProps {
  /** If `null`, the button offers an empty garage, from which a backup can be restored. */
  snapshot: Backup | null;
}

export function RecoveryButton({ snapshot }: RecoveryButtonProps): ReactNode {
  const { formatter, garageStore } = useServices();
  const requestConfirmation = useConfirmation();
  const { showError } = useFeedback();
  const { label, ...dialogText } = snapshot
    ? getRecoveryText(formatter.formatDate(toCalendarDate(snapshot.exportedAt)))
    : RESET_TEXT;

  async function confirmAndRecover(): Promise<void> {
    const request = { ...dialogText, title: `${label}?`, isDestructive: snapshot === null };
    if (!(await requestConfirmation(request))) return;
    await garageStore.recoverGarage().catch(() => showError(SAVE_FAILED_MESSAGE));
  }

  return (
    <Button
      label={label}
      variant={snapshot ? 'outline' : 'link'}
      onPress={() => void confirmAndRecover()}
    />
  );
}
