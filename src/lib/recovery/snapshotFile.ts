import { type FileLocation, type FileStore, toDocumentLocation } from '@/device/fileStore';
import { type Backup, serializeBackup } from '@/domain/backup/backup';
import { parseBackup } from '@/domain/backup/parseBackup';
import type { Garage } from '@/domain/garage';

const SNAPSHOT_DIRECTORY = 'snapshots';
const SNAPSHOT_NAME_PATTERN = /^\d+\.json$/;
const PARTIAL_LOCATION = toDocumentLocation(`${SNAPSHOT_DIRECTORY}/partial`);

function getSnapshotLocation(revision: number): FileLocation {
  return toDocumentLocation(`${SNAPSHOT_DIRECTORY}/${revision}.json`);
}

/** Returns the revisions on disk, newest first. An interrupted write can leave more than one. */
async function listRevisions(files: FileStore): Promise<number[]> {
  const fileNames = await files.listFileNames(toDocumentLocation(SNAPSHOT_DIRECTORY));
  return fileNames
    .filter((fileName) => SNAPSHOT_NAME_PATTERN.test(fileName))
    .map((fileName) => Number.parseInt(fileName, 10))
    .sort((left, right) => right - left);
}

export async function hasSnapshot(files: FileStore): Promise<boolean> {
  return (await listRevisions(files)).length > 0;
}

/** Resolves to the newest snapshot, or to `null` if there is none. Rejects if it is unreadable. */
export async function readSnapshot(files: FileStore): Promise<Backup | null> {
  const [revision] = await listRevisions(files);
  if (revision === undefined) return null;
  return parseBackup(JSON.parse(await files.readText(getSnapshotLocation(revision))));
}

/** A file write is not atomic, so the previous snapshot stays until the new one is complete. */
export async function writeSnapshot(files: FileStore, garage: Garage, now: Date): Promise<void> {
  const oldRevisions = await listRevisions(files);
  const text = serializeBackup({ scope: 'garage', exportedAt: now.toISOString(), garage });
  await files.writeText(PARTIAL_LOCATION, text);
  await files.moveFile(PARTIAL_LOCATION, getSnapshotLocation((oldRevisions[0] ?? 0) + 1));
  for (const revision of oldRevisions) await files.deleteFile(getSnapshotLocation(revision));
}
