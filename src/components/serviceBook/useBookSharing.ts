import { useState } from 'react';

import type { BookOptions } from '@/domain/serviceBook/bookOptions';
import { createServiceBook } from '@/domain/serviceBook/serviceBook';
import { useTextContext } from '@/hooks/useGarage';
import { type Job, useJob } from '@/hooks/useJob';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { type JobContext, reportProgress } from '@/lib/job';
import { printServiceBook } from '@/lib/serviceBook/printServiceBook';

const FAILURE_MESSAGE =
  'Couldn’t make the service book. Check that your phone has free space, then try again.';

interface BookSharing {
  job: Job;
  /** The number of photos that the most recent book lacks. */
  omittedPhotoCount: number;
  shareBook: () => void;
}

export function useBookSharing(rigId: string, options: BookOptions): BookSharing {
  const { adapters, garageStore } = useServices();
  const textContext = useTextContext();
  const today = useToday();
  const job = useJob();
  const [omittedPhotoCount, setOmittedPhotoCount] = useState(0);

  async function printAndShare(jobContext: JobContext): Promise<void> {
    setOmittedPhotoCount(0);
    const book = createServiceBook(garageStore.getGarage(), rigId, options, today);
    const printedBook = await printServiceBook(adapters, book, textContext, jobContext);
    setOmittedPhotoCount(printedBook.omittedPhotoCount);
    await reportProgress(jobContext, { label: 'Opening the share sheet', fraction: 1 });
    await adapters.fileExchange.shareFile(printedBook.file, 'application/pdf');
  }

  return { job, omittedPhotoCount, shareBook: () => job.startJob(printAndShare, FAILURE_MESSAGE) };
}
