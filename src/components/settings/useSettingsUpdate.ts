import type { Settings } from '@/domain/settings/settings';
import { updateSettings } from '@/domain/settings/settingsChanges';
import { useCommitWithToast } from '@/hooks/useCommitWithToast';

/** Returns a function that saves the given settings at once. */
export function useSettingsUpdate(): (fields: Partial<Settings>) => void {
  const commitWithToast = useCommitWithToast();
  return (fields) => void commitWithToast((garage) => updateSettings(garage, fields));
}
