import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { useBackupStatus } from './useBackupStatus';

export function BackupRow(): ReactNode {
  const { lastExportText } = useBackupStatus();
  return (
    <ListRow
      icon="archive-arrow-up-outline"
      title="Back up"
      subtitle={lastExportText}
      hasChevron
      onPress={() => router.navigate('/backup')}
    />
  );
}
