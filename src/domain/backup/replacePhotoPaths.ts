import type { Garage } from '@/domain/garage';

/** Replaces each photo path of `garage` that is a key of `newPaths` with its value. */
export function replacePhotoPaths(garage: Garage, newPaths: ReadonlyMap<string, string>): Garage {
  const getPath = (path: string): string => newPaths.get(path) ?? path;
  return {
    ...garage,
    rigs: garage.rigs.map((rig) => ({ ...rig, photoUri: rig.photoUri && getPath(rig.photoUri) })),
    receiptPhotos: garage.receiptPhotos.map((photo) => ({
      ...photo,
      fileUri: getPath(photo.fileUri),
    })),
  };
}
