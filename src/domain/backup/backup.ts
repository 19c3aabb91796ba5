import type { Garage } from '@/domain/garage';
import type { Timestamp } from '@/utils/calendarDate';

export const BACKUP_FORMAT = 'chockbook-backup';
export const BACKUP_VERSION = 1;
export const BACKUP_MIME_TYPE = 'application/json';

/** A `garage` file replaces the reader's records. A `rig` file adds one rig to them. */
export const BACKUP_SCOPES = ['garage', 'rig'] as const;
type BackupScope = (typeof BACKUP_SCOPES)[number];

/** The contents of a backup file, except for its photos. */
export interface Backup {
  scope: BackupScope;
  exportedAt: Timestamp;
  garage: Garage;
}

/** Returns the top-level JSON object of `backup`, without the `files` key. */
export function serializeBackup({ scope, exportedAt, garage }: Backup): string {
  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, scope, exportedAt };
  return JSON.stringify({ ...header, ...garage });
}
