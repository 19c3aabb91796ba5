import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { describeRecordReplacement } from '@/domain/backup/recordCounts';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useFeedback } from '@/hooks/useFeedback';
import { type Job, useJob } from '@/hooks/useJob';
import { useServices } from '@/hooks/useServices';
import { restoreBackup } from '@/lib/backup/restoreBackup';
import { stageBackup, type StagedBackup } from '@/lib/backup/stageBackup';
import type { JobContext } from '@/lib/job';
import { createTemporaryLocation } from '@/lib/temporaryFiles';
import { logError } from '@/utils/errors';

const READ_FAILED_MESSAGE =
  'Couldn’t read that file. Check that your phone has free storage and try again.';
const RESTORE_FAILED_MESSAGE =
  'Couldn’t restore, so nothing was changed. Check that your phone has free storage and choose the file again.';

interface RestoreState {
  job: Job;
  /** The validated file that awaits the user's decision. */
  stagedBackup: StagedBackup | null;
  chooseFile: () => void;
  startRestore: (backup: StagedBackup) => void;
}

export function useRestore(): RestoreState {
  const services = useServices();
  const { adapters, backupStatusStore, formatter, garageStore, reminders } = services;
  const requestConfirmation = useConfirmation();
  const { showSuccess } = useFeedback();
  const job = useJob();
  const [stagedBackup, setStagedBackup] = useState<StagedBackup | null>(null);

  useEffect(() => {
    if (!stagedBackup) return;
    return () => void adapters.files.deleteDirectory(stagedBackup.directory).catch(logError);
  }, [adapters, stagedBackup]);

  async function pickAndStageFile(jobContext: JobContext): Promise<void> {
    const destination = createTemporaryLocation(adapters.createId, 'backup.json');
    const file = await adapters.fileExchange.pickFile(destination);
    if (!file) return;
    setStagedBackup(null);
    setStagedBackup(await stageBackup(adapters, file, jobContext));
  }

  async function confirmReplacement({ scope }: StagedBackup): Promise<boolean> {
    const garage = garageStore.getGarage();
    if (scope === 'rig' || garage.rigs.length === 0) return true;
    return requestConfirmation({
      title: 'Replace your records?',
      message: describeRecordReplacement(garage, formatter),
      confirmLabel: 'Replace',
      isDestructive: true,
    });
  }

  async function confirmAndRestore(backup: StagedBackup, jobContext: JobContext): Promise<void> {
    if (!(await confirmReplacement(backup))) return;
    try {
      await restoreBackup(services, backup, jobContext);
    } finally {
      setStagedBackup(null);
    }
    if (backup.scope === 'garage') backupStatusStore.recordRestore();
    router.dismissTo('/');
    showSuccess(backup.scope === 'garage' ? 'Backup restored' : 'Rig added');
    if (garageStore.getGarage().tasks.length > 0) reminders.requestPermission();
  }

  return {
    job,
    stagedBackup,
    chooseFile: () => job.startJob(pickAndStageFile, READ_FAILED_MESSAGE),
    startRestore: (backup) =>
      job.startJob((jobContext) => confirmAndRestore(backup, jobContext), RESTORE_FAILED_MESSAGE),
  };
}
