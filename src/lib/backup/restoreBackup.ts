import type { DeviceAdapters } from '@/device/deviceAdapters';
import { toDocumentLocation } from '@/device/fileStore';
import { replacePhotoPaths } from '@/domain/backup/replacePhotoPaths';
import { importRig } from '@/domain/backup/rigHandOver';
import { createPhotoPath, getPhotoPaths } from '@/domain/photo/photoPaths';
import type { GarageStore } from '@/lib/garageStore';
import { type JobContext, reportProgress } from '@/lib/job';
import { deletePhotoFiles } from '@/lib/photos/photoCleanup';
import { createProgressReporter } from './progressReporter';
import type { StagedBackup } from './stageBackup';

interface RestoreServices {
  adapters: Pick<DeviceAdapters, 'files' | 'createId'>;
  garageStore: Pick<GarageStore, 'commitChange'>;
}

/**
 * Maps each photo path of `staged` to one that overwrites no file. Scope `garage` keeps the path of
 * a photo that the backup lacks, because a present file with that path may be its only copy.
 */
async function assignPhotoPaths(
  { files, createId }: RestoreServices['adapters'],
  staged: StagedBackup,
): Promise<Map<string, string>> {
  const newPaths = new Map<string, string>();
  for (const path of getPhotoPaths(staged.garage)) {
    const keepsPath =
      staged.scope === 'garage' &&
      (!staged.photoLocations.has(path) ||
        (await files.getByteCount(toDocumentLocation(path))) === null);
    newPaths.set(path, keepsPath ? path : createPhotoPath(createId));
  }
  return newPaths;
}

/**
 * Moves the photos of `staged` to unused paths, then commits its records in one step. A rejection
 * leaves the present records and photos unchanged. Either way, `staged` cannot be used again.
 */
export async function restoreBackup(
  { adapters, garageStore }: RestoreServices,
  staged: StagedBackup,
  job: JobContext,
): Promise<void> {
  const { files, createId } = adapters;
  const reportFraction = createProgressReporter(job, 'Adding photos');
  const newPaths = await assignPhotoPaths(adapters, staged);
  const restored = replacePhotoPaths(staged.garage, newPaths);
  const movedPaths: string[] = [];

  try {
    for (const [path, newPath] of newPaths) {
      const source = staged.photoLocations.get(path);
      if (!source) continue;
      await reportFraction(movedPaths.length / newPaths.size);
      await files.moveFile(source, toDocumentLocation(newPath));
      movedPaths.push(newPath);
    }
    await reportProgress(job, { label: 'Saving records', fraction: 1 });
    await garageStore.commitChange(
      (garage) => (staged.scope === 'rig' ? importRig(garage, restored, createId) : restored),
      'import',
    );
  } catch (error) {
    await deletePhotoFiles(files, movedPaths);
    throw error;
  }
}
