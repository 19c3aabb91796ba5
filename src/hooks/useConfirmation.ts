import { useCallback } from 'react';

import { useAdapters } from './useServices';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Returns a function that shows a native dialog and resolves to whether the user confirmed. */
export function useConfirmation(): (request: ConfirmationRequest) => Promise<boolean> {
  const { dialogs } = useAdapters();

  return useCallback(
    async ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) => {
      const choice = { label: confirmLabel, value: true, isDestructive };
      return (
        (await dialogs.requestChoice({ title, message, cancelLabel, choices: [choice] })) ?? false
      );
    },
    [dialogs],
  );
}
