import { useCallback } from 'react';

import type { GarageChange } from '@/domain/garage';
import { getUserMessage } from '@/utils/errors';
import { useFeedback } from './useFeedback';
import { useCommitChange } from './useGarage';

export const SAVE_FAILED_MESSAGE =
  'Couldn’t save, so nothing was changed. Check that your phone has free storage and try again.';

/** Commits a change made outside a form, reports a failure, and resolves to whether it was saved. */
export function useCommitWithToast(): (
  change: GarageChange,
  successMessage?: string,
) => Promise<boolean> {
  const commitChange = useCommitChange();
  const { showSuccess, showError } = useFeedback();

  return useCallback(
    async (change, successMessage) => {
      try {
        await commitChange(change);
      } catch (error) {
        showError(getUserMessage(error, SAVE_FAILED_MESSAGE));
        return false;
      }
      if (successMessage) showSuccess(successMessage);
      return true;
    },
    [commitChange, showSuccess, showError],
  );
}
