import * as z from 'zod';

import type { Backup } from '@/domain/backup/backup';
import { createDamagedBackupError, createPhotoPathError } from '@/domain/backup/backupErrors';
import { checkIntegrity } from '@/domain/backup/checkIntegrity';
import { parseBackup } from '@/domain/backup/parseBackup';
import { photoPathSchema } from '@/domain/fieldSchemas';
import { checkLimit } from './backupLimits';
import { createBackupStreamParser } from './backupStreamParser';

const CHUNK_BYTE_COUNT = 512 * 1024;

const fileEntrySchema = z.object({ path: z.string(), base64: z.string().refine(isBase64) });
type FileEntry = z.infer<typeof fileEntrySchema>;

export interface ByteSource {
  byteCount: number;
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
}

/** Android's decoder skips invalid characters. `atob` is native; a regular expression is not. */
function isBase64(text: string): boolean {
  try {
    atob(text);
    return text.length % 4 === 0;
  } catch {
    return false;
  }
}

function parseFileEntry(value: unknown, previousPaths: ReadonlySet<string>): FileEntry | Error {
  const subject = `photo ${previousPaths.size + 1}`;
  const entry = fileEntrySchema.safeParse(value).data;
  if (!entry) return createDamagedBackupError(`${subject} can’t be read`);
  if (!photoPathSchema.safeParse(entry.path).success) return createPhotoPathError(subject);
  return previousPaths.has(entry.path)
    ? createDamagedBackupError(`${subject} has a duplicate path`)
    : entry;
}

/**
 * Reads and validates a whole backup, holding one photo in memory at a time. Rejects with a
 * `UserFacingError` that names the cause, possibly after calls of `onPhoto`.
 */
export async function readBackup(
  source: ByteSource,
  onPhoto?: (entry: FileEntry) => Promise<void>,
): Promise<Backup> {
  checkLimit('fileByteCount', source.byteCount);
  const parser = createBackupStreamParser();
  const photoPaths = new Set<string>();
  let photoError: Error | undefined;
  let bufferedByteCount = 0;

  for (let offset = 0; offset < source.byteCount; offset += CHUNK_BYTE_COUNT) {
    const chunk = await source.readBytes(offset, CHUNK_BYTE_COUNT);
    bufferedByteCount += chunk.length;
    for (const value of parser.parseChunk(chunk)) {
      const entry = parseFileEntry(value, photoPaths);
      if (entry instanceof Error) {
        photoError ??= entry;
        break;
      }
      photoPaths.add(entry.path);
      bufferedByteCount -= entry.base64.length;
      if (!photoError) await onPhoto?.(entry);
    }
    checkLimit('bufferedByteCount', bufferedByteCount);
  }

  // `format` and `version` may follow `files`, and they explain an unexpected entry better.
  const backup = parseBackup(parser.getFields());
  if (photoError) throw photoError;
  checkIntegrity(backup.garage);
  return backup;
}
