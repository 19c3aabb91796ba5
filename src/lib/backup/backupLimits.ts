import type { FileStore } from '@/device/fileStore';
import { UserFacingError } from '@/utils/errors';

const MEGABYTE = 1_000_000;
/** Space for the store's next revision and for the snapshot. */
const RESERVED_BYTE_COUNT = 20 * MEGABYTE;

/** These limits bound the reader's memory. A 20-year garage has about 6 MB of records. */
const BACKUP_LIMITS = {
  fileByteCount: { maximum: 8000 * MEGABYTE, cause: 'it’s larger than 8 GB' },
  bufferedByteCount: {
    maximum: 64 * MEGABYTE,
    cause: 'its records, or one of its photos, take more than 64 MB',
  },
  valueCount: { maximum: 5_000_000, cause: 'it holds more than 5 million values' },
  depth: { maximum: 16, cause: 'it’s nested more than 16 levels deep' },
};

export function checkLimit(limitName: keyof typeof BACKUP_LIMITS, value: number): void {
  const { maximum, cause } = BACKUP_LIMITS[limitName];
  if (value > maximum) {
    throw new UserFacingError(`This file is past the limits of a backup: ${cause}.`);
  }
}

/** Throws a `UserFacingError` unless the disk has space for `byteCount` more bytes. */
export function checkDiskSpace(files: FileStore, byteCount: number): void {
  const missingByteCount = byteCount + RESERVED_BYTE_COUNT - files.getAvailableByteCount();
  if (missingByteCount <= 0) return;
  const megabyteCount = Math.ceil(missingByteCount / MEGABYTE);
  throw new UserFacingError(
    `There isn’t enough storage space on this phone. Free up ${megabyteCount} MB and try again.`,
  );
}
