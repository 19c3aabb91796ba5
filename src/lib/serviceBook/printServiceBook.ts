import type { DeviceAdapters } from '@/device/deviceAdapters';
import type { FileLocation } from '@/device/fileStore';
import { PrintTimeoutError } from '@/device/pdfPrinter';
import { getPaperSize } from '@/domain/serviceBook/paperSize';
import type { ServiceBook } from '@/domain/serviceBook/serviceBook';
import type { TextContext } from '@/domain/textContext';
import { UserFacingError } from '@/utils/errors';
import { sanitizeFileName } from '@/utils/fileName';
import { JobCancelledError, type JobContext, reportProgress } from '../job';
import { createTemporaryLocation } from '../temporaryFiles';
import { encodeBookPhotos } from './bookPhotos';
import { renderBookHtml } from './html/bookHtml';

export const FOOTER_TEXT = 'This record is owner-entered and has not been independently verified.';

const TIMEOUT_MESSAGE =
  'The service book took too long. Try again, with fewer dates or without receipts if it repeats.';

/** The part of the progress bar that the photos fill. */
const PHOTO_PROGRESS_FRACTION = 0.8;

interface PrintedBook {
  file: FileLocation;
  omittedPhotoCount: number;
}

/** A native print job cannot be stopped, so cancellation only stops waiting for it. */
function waitUnlessCancelled(printJob: Promise<void>, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => reject(new JobCancelledError('signal was aborted.')));
    printJob.then(resolve, reject);
  });
}

/** Writes `book` to a temporary PDF file. */
export async function printServiceBook(
  adapters: DeviceAdapters,
  book: ServiceBook,
  textContext: TextContext,
  job: JobContext,
): Promise<PrintedBook> {
  const { base64ByPath, omittedCount } = await encodeBookPhotos(adapters, book, {
    signal: job.signal,
    onProgress: ({ label, fraction }) =>
      job.onProgress({ label, fraction: fraction * PHOTO_PROGRESS_FRACTION }),
  });

  await reportProgress(job, { label: 'Laying out the pages', fraction: PHOTO_PROGRESS_FRACTION });
  const fileName = `${sanitizeFileName(book.rig.name)} service book ${book.today}.pdf`;
  const file = createTemporaryLocation(adapters.createId, fileName);
  const printJob = adapters.pdfPrinter.printPdf({
    html: renderBookHtml(book, { ...textContext, base64ByPath }),
    paperSize: getPaperSize(adapters.locale),
    footerText: FOOTER_TEXT,
    destination: file,
  });
  await waitUnlessCancelled(printJob, job.signal).catch((error: unknown) => {
    throw error instanceof PrintTimeoutError ? new UserFacingError(TIMEOUT_MESSAGE) : error;
  });
  return { file, omittedPhotoCount: omittedCount };
}
