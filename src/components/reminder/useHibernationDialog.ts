import { useCallback } from 'react';

import { useConfirmation } from '@/hooks/useConfirmation';
import { useAdapters } from '@/hooks/useServices';
import { logError } from '@/utils/errors';

/** Returns a function that explains Android's unused-app switch and opens the page that has it. */
export function useHibernationDialog(): () => Promise<void> {
  const { reminderScheduler } = useAdapters();
  const requestConfirmation = useConfirmation();

  return useCallback(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Keep reminders through the off-season',
      message:
        'Android stops reminders from an app you haven’t opened for a few months. On the next screen, turn off “Pause app activity if unused”. Some phones call it “Manage app if unused”.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await reminderScheduler.openSettings().catch(logError);
  }, [reminderScheduler, requestConfirmation]);
}
