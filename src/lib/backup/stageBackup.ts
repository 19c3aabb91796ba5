import type { DeviceAdapters } from '@/device/deviceAdapters';
import type { PickedFile } from '@/device/fileExchange';
import type { FileLocation, FileStore } from '@/device/fileStore';
import type { Backup } from '@/domain/backup/backup';
import { getPhotoPaths } from '@/domain/photo/photoPaths';
import { type JobContext, reportProgress } from '@/lib/job';
import { createTemporaryLocation } from '@/lib/temporaryFiles';
import { logError } from '@/utils/errors';
import { checkDiskSpace } from './backupLimits';
import { createProgressReporter } from './progressReporter';
import { type ByteSource, readBackup } from './readBackup';

const PROGRESS_LABEL = 'Checking the file';
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

/** A validated backup whose photos are decoded into a temporary `directory`. */
export interface StagedBackup extends Backup {
  directory: FileLocation;
  /** The decoded files, by their path in the backup. */
  photoLocations: Map<string, FileLocation>;
  /** The number of photos that a record refers to and the backup does not contain. */
  missingPhotoCount: number;
}

function createFileSource(files: FileStore, file: PickedFile, job: JobContext): ByteSource {
  const reportFraction = createProgressReporter(job, PROGRESS_LABEL);
  return {
    byteCount: file.byteCount,
    async readBytes(offset, byteCount) {
      await reportFraction(offset / file.byteCount);
      return files.readBytes(file.location, offset, byteCount);
    },
  };
}

/** Reads, validates and then deletes `file`. Writes only to the temporary directory. */
export async function stageBackup(
  { files, createId }: Pick<DeviceAdapters, 'files' | 'createId'>,
  file: PickedFile,
  job: JobContext,
): Promise<StagedBackup> {
  const directory = createTemporaryLocation(createId, 'staged');
  const photoLocations = new Map<string, FileLocation>();
  try {
    checkDiskSpace(files, file.byteCount * BYTES_PER_BASE64_CHARACTER);
    const backup = await readBackup(createFileSource(files, file, job), ({ path, base64 }) => {
      const location = { ...directory, path: `${directory.path}/${photoLocations.size}` };
      photoLocations.set(path, location);
      return files.writeBase64(location, base64);
    });
    await reportProgress(job, { label: PROGRESS_LABEL, fraction: 1 });
    const missingPaths = [...getPhotoPaths(backup.garage)].filter(
      (path) => !photoLocations.has(path),
    );
    return { ...backup, directory, photoLocations, missingPhotoCount: missingPaths.length };
  } catch (error) {
    await files.deleteDirectory(directory).catch(logError);
    throw error;
  } finally {
    await files.deleteFile(file.location).catch(logError);
  }
}
