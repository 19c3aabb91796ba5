import { useState } from 'react';

import { BACKUP_MIME_TYPE } from '@/domain/backup/backup';
import { useFeedback } from '@/hooks/useFeedback';
import { type Job, useJob } from '@/hooks/useJob';
import { useServices } from '@/hooks/useServices';
import { type BackupContents, writeBackup } from '@/lib/backup/writeBackup';
import type { FileLocation } from '@/device/fileStore';
import { logError } from '@/utils/errors';

const FAILURE_MESSAGE = 'Couldn’t export the file. Check that there’s free storage and try again.';

interface BackupExport {
  job: Job;
  /** The number of photos that the latest export left out because their file does not exist. */
  missingPhotoCount: number;
  shareBackup: () => void;
  /** `null` on a platform without a directory picker. */
  saveBackup: (() => void) | null;
}

export function useBackupExport(contents: BackupContents): BackupExport {
  const { adapters, backupStatusStore } = useServices();
  const { fileExchange, files } = adapters;
  const { showSuccess } = useFeedback();
  const job = useJob();
  const [missingPhotoCount, setMissingPhotoCount] = useState(0);

  /** `deliverFile` resolves to `false` if the user is known to have cancelled. */
  function startExport(deliverFile: (location: FileLocation) => Promise<boolean>): void {
    job.startJob(async (jobContext) => {
      const written = await writeBackup(adapters, contents, jobContext);
      if (!(await deliverFile(written.location))) return;
      setMissingPhotoCount(written.missingPhotoCount);
      if (contents.scope === 'garage') backupStatusStore.recordExport();
    }, FAILURE_MESSAGE);
  }

  async function shareFile(location: FileLocation): Promise<boolean> {
    await fileExchange.shareFile(location, BACKUP_MIME_TYPE);
    return true;
  }

  async function saveFile(location: FileLocation): Promise<boolean> {
    try {
      if (!(await fileExchange.saveToDirectory?.(location))) return false;
      showSuccess('File saved');
      return true;
    } finally {
      await files.deleteFile(location).catch(logError);
    }
  }

  return {
    job,
    missingPhotoCount,
    shareBackup: () => startExport(shareFile),
    saveBackup: fileExchange.saveToDirectory && (() => startExport(saveFile)),
  };
}
