import type { GarageChange } from '@/domain/garage';
import { useCommitWithToast } from './useCommitWithToast';
import { type ConfirmationRequest, useConfirmation } from './useConfirmation';

interface ConfirmedCommitRequest extends ConfirmationRequest {
  change: GarageChange;
  successMessage: string;
}

/** Returns a function that commits `change` after a confirmation and resolves to whether it did. */
export function useConfirmedCommit(): (request: ConfirmedCommitRequest) => Promise<boolean> {
  const requestConfirmation = useConfirmation();
  const commitWithToast = useCommitWithToast();

  return async ({ change, successMessage, ...confirmation }) => {
    if (!(await requestConfirmation(confirmation))) return false;
    return commitWithToast(change, successMessage);
  };
}
