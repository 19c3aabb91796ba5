import { useEffect } from 'react';
import * as z from 'zod';

import { useGarage } from '@/hooks/useGarage';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useAdapters } from '@/hooks/useServices';
import { createStoredValue } from '@/lib/storage/storedValue';
import { logError } from '@/utils/errors';
import { useHibernationDialog } from './useHibernationDialog';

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
