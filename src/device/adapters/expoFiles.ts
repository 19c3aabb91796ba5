import { Directory, File, Paths } from 'expo-file-system';

import type { FileLocation } from '../fileStore';

export function toExpoFile({ root, path }: FileLocation): File {
  return new File(Paths[root], path);
}

export function toExpoDirectory({ root, path }: FileLocation): Directory {
  return new Directory(Paths[root], path);
}

/** Moves `source` to `destination`, creating its directory. Rejects if `destination` exists. */
export async function moveExpoFile(source: File, destination: FileLocation): Promise<void> {
  const destinationFile = toExpoFile(destination);
  destinationFile.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destinationFile);
}
