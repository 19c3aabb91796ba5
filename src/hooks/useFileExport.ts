import type { FileLocation } from '@/device/fileStore';
import type { JobContext } from '@/lib/job';
import { logError } from '@/utils/errors';
import { useFeedback } from './useFeedback';
import { type Job, useJob } from './useJob';
import { useAdapters } from './useServices';

interface FileExportOptions<WrittenFile> {
  mimeType: string;
  failureMessage: string;
  /** Writes a temporary file. */
  writeFile: (jobContext: JobContext) => Promise<WrittenFile>;
  /** Not called if the user is known to have cancelled. */
  onExported?: (file: WrittenFile) => void;
}

export interface FileExport {
  job: Job;
  startShare: () => void;
  /** `null` on a platform without a directory picker. */
  startSave: (() => void) | null;
}

/** Writes a file as a job, then opens the share sheet or the directory picker for it. */
export function useFileExport<WrittenFile extends { location: FileLocation }>({
  mimeType,
  failureMessage,
  writeFile,
  onExported,
}: FileExportOptions<WrittenFile>): FileExport {
  const { fileExchange, files } = useAdapters();
  const { showSuccess } = useFeedback();
  const job = useJob();

  function startExport(deliverFile: (location: FileLocation) => Promise<boolean>): void {
    job.startJob(async (jobContext) => {
      const file = await writeFile(jobContext);
      if (await deliverFile(file.location)) onExported?.(file);
    }, failureMessage);
  }

  async function shareFile(location: FileLocation): Promise<boolean> {
    await fileExchange.shareFile(location, mimeType);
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
    startShare: () => startExport(shareFile),
    startSave: fileExchange.saveToDirectory && (() => startExport(saveFile)),
  };
}
