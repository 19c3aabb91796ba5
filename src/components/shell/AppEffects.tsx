import { useHibernationPrompt } from '@/components/reminder/useHibernationPrompt';
import { useReminderTaps } from '@/components/reminder/useReminderTaps';

/** Runs the hooks that need the navigator and a loaded garage but belong to no screen. */
export function AppEffects(): null {
  useReminderTaps();
  useHibernationPrompt();
  return null;
}
