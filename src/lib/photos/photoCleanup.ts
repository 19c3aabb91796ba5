import { type FileStore, toDocumentLocation } from '@/device/fileStore';
import { getPhotoPaths } from '@/domain/photo/photoPaths';
import type { Commit, GarageStore } from '@/lib/garageStore';
import { logError } from '@/utils/errors';

/** Deletes each file in `paths`. A failure is logged and does not stop the other deletions. */
export async function deletePhotoFiles(files: FileStore, paths: Iterable<string>): Promise<void> {
  for (const path of paths) await files.deleteFile(toDocumentLocation(path)).catch(logError);
}

/** Deletes the files that `previous` refers to and `next` does not. */
export async function deleteRemovedPhotos(
  files: FileStore,
  { previous, next }: Commit,
): Promise<void> {
  if (previous.rigs === next.rigs && previous.receiptPhotos === next.receiptPhotos) return;
  const nextPaths = getPhotoPaths(next);
  await deletePhotoFiles(
    files,
    [...getPhotoPaths(previous)].filter((path) => !nextPaths.has(path)),
  );
}

/** Deletes the files in `paths` that no record refers to once any save in progress has ended. */
export async function deleteUnsavedPhotos(
  files: FileStore,
  garageStore: GarageStore,
  paths: readonly string[],
): Promise<void> {
  if (paths.length === 0) return;
  await garageStore.waitForCommits();
  const savedPaths = getPhotoPaths(garageStore.getGarage());
  await deletePhotoFiles(
    files,
    paths.filter((path) => !savedPaths.has(path)),
  );
}
