import type { DeviceAdapters } from '@/device/deviceAdapters';
import { type FileLocation, type FileStore, toDocumentLocation } from '@/device/fileStore';
import { type Backup, serializeBackup } from '@/domain/backup/backup';
import { getPhotoPaths } from '@/domain/photo/photoPaths';
import { type JobContext, reportProgress } from '@/lib/job';
import { createTemporaryLocation } from '@/lib/temporaryFiles';
import { toCalendarDate } from '@/utils/calendarDate';
import { logError } from '@/utils/errors';
import { sanitizeFileName } from '@/utils/fileName';
import { checkDiskSpace, checkLimit } from './backupLimits';
import { createProgressReporter } from './progressReporter';

export type BackupContents = Pick<Backup, 'scope' | 'garage'>;

interface WrittenBackup {
  location: FileLocation;
  /** The number of photos that were left out because their file does not exist. */
  missingPhotoCount: number;
}

interface PhotoFile {
  path: string;
  /** The size of the photo's element in `files`. */
  entryByteCount: number;
}

function getFileName({ scope, exportedAt, garage }: Backup): string {
  const [rig] = garage.rigs;
  const title =
    scope === 'rig' && rig ? `${sanitizeFileName(rig.name)} hand-over` : 'Chockbook backup';
  return `${title} ${toCalendarDate(exportedAt)}.json`;
}

/** `base64` needs no escaping, so it bypasses the scan of `JSON.stringify`. */
function serializeFileEntry(path: string, base64: string): string {
  return `{"path":${JSON.stringify(path)},"base64":"${base64}"}`;
}

async function listExistingPhotos(files: FileStore, paths: Set<string>): Promise<PhotoFile[]> {
  const photos: PhotoFile[] = [];
  for (const path of paths) {
    const byteCount = await files.getByteCount(toDocumentLocation(path));
    if (byteCount === null) continue;
    const base64Length = Math.ceil(byteCount / 3) * 4;
    photos.push({ path, entryByteCount: `,${serializeFileEntry(path, '')}`.length + base64Length });
  }
  return photos;
}

/** Applies the reader's size limits, so that the app writes no file that it would reject. */
function checkSize(files: FileStore, recordsText: string, photos: PhotoFile[]): void {
  const recordsByteCount = new TextEncoder().encode(recordsText).length;
  const entryByteCounts = photos.map((photo) => photo.entryByteCount);
  const fileByteCount = entryByteCounts.reduce((sum, count) => sum + count, recordsByteCount);
  checkLimit('bufferedByteCount', recordsByteCount + Math.max(0, ...entryByteCounts));
  checkLimit('fileByteCount', fileByteCount);
  checkDiskSpace(files, fileByteCount);
}

/** Writes `contents` to a temporary file, holding one photo in memory at a time. */
export async function writeBackup(
  { files, clock, createId }: Pick<DeviceAdapters, 'files' | 'clock' | 'createId'>,
  contents: BackupContents,
  job: JobContext,
): Promise<WrittenBackup> {
  await reportProgress(job, { label: 'Writing records', fraction: 0 });
  const backup = { ...contents, exportedAt: clock.getNow().toISOString() };
  const location = createTemporaryLocation(createId, getFileName(backup));
  const recordsText = serializeBackup(backup);
  const photoPaths = getPhotoPaths(backup.garage);
  const photos = await listExistingPhotos(files, photoPaths);
  checkSize(files, recordsText, photos);

  const reportFraction = createProgressReporter(job, 'Adding photos');
  try {
    await files.writeText(location, `${recordsText.slice(0, -'}'.length)},"files":[`);
    for (const [index, { path }] of photos.entries()) {
      await reportFraction(index / photos.length);
      const entry = serializeFileEntry(path, await files.readBase64(toDocumentLocation(path)));
      await files.appendText(location, index === 0 ? entry : `,${entry}`);
    }
    await files.appendText(location, ']}');
    await reportProgress(job, { label: 'Finishing', fraction: 1 });
  } catch (error) {
    await files.deleteFile(location).catch(logError);
    throw error;
  }
  return { location, missingPhotoCount: photoPaths.size - photos.length };
}
