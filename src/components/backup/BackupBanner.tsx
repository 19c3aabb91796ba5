import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useServices } from '@/hooks/useServices';
import { useBackupStatus } from './useBackupStatus';

export function BackupBanner(): ReactNode {
  const { backupStatusStore } = useServices();
  const { isPromptDue } = useBackupStatus();

  if (!isPromptDue) return null;
  return (
    <Banner
      icon="archive-arrow-up-outline"
      message="Some of your changes have gone a month or more without a backup."
    >
      <Button
        label="Back up"
        variant="secondary"
        isSmall
        onPress={() => router.navigate('/backup')}
      />
      <Button label="Not now" variant="link" isSmall onPress={backupStatusStore.postponePrompt} />
    </Banner>
  );
}
