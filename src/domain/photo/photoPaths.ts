import { PHOTO_DIRECTORY } from '@/domain/fieldSchemas';
import type { GarageRecords, IdGenerator } from '@/domain/garage';

export function createPhotoPath(createId: IdGenerator): string {
  return `${PHOTO_DIRECTORY}/${createId()}.jpg`;
}

/** Returns the path of every photo file that a record refers to. */
export function getPhotoPaths(records: Pick<GarageRecords, 'rigs' | 'receiptPhotos'>): Set<string> {
  return new Set([
    ...records.rigs.flatMap((rig) => rig.photoUri ?? []),
    ...records.receiptPhotos.map((photo) => photo.fileUri),
  ]);
}
