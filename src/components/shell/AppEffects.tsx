import { useHibernationPrompt } from '@/components/reminder/useHibernationPrompt';
import { useReminderTaps } from '@/components/reminder/useReminderTaps';
import { useServiceDraftRecovery } from '@/components/service/useServiceDraftRecovery';

/** Runs the hooks that need the navigator and a loaded garage but belong to no screen. */
export function AppEffects(): null {
  useReminderTaps();
  useHibernationPrompt();
  useServiceDraftRecovery();
  return null;
}
