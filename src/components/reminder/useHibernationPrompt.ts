import { useCallback, useEffect } from 'react';
import * as z from 'zod';

import { useConfirmation } from '@/hooks/useConfirmation';
import { useGarage } from '@/hooks/useGarage';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useAdapters } from '@/hooks/useServices';
import { createStoredValue } from '@/lib/storage/storedValue';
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

/** Shows the hibernation dialog once, as soon as there is both a task and the permission. */
export function useHibernationPrompt(): void {
  const { reminderScheduler, storage } = useAdapters();
  const { permission } = useNotificationPermission();
  const { tasks } = useGarage('tasks');
  const showDialog = useHibernationDialog();
  const isRelevant =
    reminderScheduler.hibernatesUnusedApps && permission === 'granted' && tasks.length > 0;

  useEffect(() => {
    async function showDialogOnce(): Promise<void> {
      const wasShown = createStoredValue(storage, 'hibernationPromptShown', z.boolean());
      if (await wasShown.readValue()) return;
      await wasShown.writeValue(true);
      await showDialog();
    }
    if (isRelevant) showDialogOnce().catch(logError);
  }, [isRelevant, showDialog, storage]);
}
