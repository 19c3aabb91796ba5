import type { DeviceAdapters } from '@/device/deviceAdapters';
import { toDocumentLocation } from '@/device/fileStore';
import { PHOTO_DIRECTORY } from '@/domain/fieldSchemas';
import type { GarageStore } from '@/lib/garageStore';
import { deleteUnsavedPhotos } from '@/lib/photos/photoCleanup';
import { readDraftPhotoPaths } from '@/lib/serviceDraft';

/**
 * Deletes the photo files that a crash left without a record. Call it while the first `loadGarage`
 * is pending: no screen is open then, so the listing has no file that a form or restore is using.
 */
export async function deleteOrphanedPhotos(
  { files, storage }: Pick<DeviceAdapters, 'files' | 'storage'>,
  garageStore: GarageStore,
): Promise<void> {
  const [fileNames, draftPaths] = await Promise.all([
    files.listFileNames(toDocumentLocation(PHOTO_DIRECTORY)),
    readDraftPhotoPaths(storage),
    garageStore.waitForCommits(),
  ]);
  const state = garageStore.state.getState();
  // An empty garage may be a damaged store, whose photos are all that remains of it.
  if (state.status !== 'loaded' || state.garage.rigs.length === 0) return;

  const candidatePaths = fileNames
    .map((fileName) => `${PHOTO_DIRECTORY}/${fileName}`)
    .filter((path) => !draftPaths.includes(path));
  await deleteUnsavedPhotos(files, garageStore, candidatePaths);
}
