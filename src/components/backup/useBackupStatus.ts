import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';

interface BackupStatusSummary {
  lastExportText: string;
  isPromptDue: boolean;
}

export function useBackupStatus(): BackupStatusSummary {
  const { backupStatusStore, formatter } = useServices();
  const { lastExportDate, promptDate } = useStore(backupStatusStore.state);
  const today = useToday();
  return {
    lastExportText: lastExportDate
      ? `Last exported ${formatter.formatDate(lastExportDate)}`
      : 'No backup exported yet',
    isPromptDue: promptDate !== null && promptDate <= today,
  };
}
