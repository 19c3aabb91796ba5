import { type FileLocation, type FileStore, toCacheLocation } from '@/device/fileStore';
import type { IdGenerator } from '@/domain/garage';

const TEMPORARY_DIRECTORY = 'temporary';

/** Returns an unused location named `fileName`, for a file to share, a picked file or a thumbnail. */
export function createTemporaryLocation(createId: IdGenerator, fileName: string): FileLocation {
  return toCacheLocation(`${TEMPORARY_DIRECTORY}/${createId()}/${fileName}`);
}

/** Runs at app start, because the receiver of a share may read the file after the sheet closes. */
export function deleteTemporaryFiles(files: FileStore): Promise<void> {
  return files.deleteDirectory(toCacheLocation(TEMPORARY_DIRECTORY));
}
