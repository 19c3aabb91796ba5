import { JSONParser, TokenType } from '@streamparser/json';

import { BACKUP_FORMAT } from '@/domain/backup/backup';
import { createDamagedBackupError, createForeignFileError } from '@/domain/backup/backupErrors';
import { BACKUP_FIELD_NAMES, type BackupFields, checkFormat } from '@/domain/backup/parseBackup';
import { UserFacingError } from '@/utils/errors';
import { checkLimit } from './backupLimits';

const JSON_PATHS = [...BACKUP_FIELD_NAMES.map((name) => `$.${name}`), '$.files.*'];

/** Both methods throw a `UserFacingError` on input that is not a complete backup. */
interface BackupStreamParser {
  /** Returns the elements of `files` that `chunk` completes. The parser does not retain them. */
  parseChunk(chunk: Uint8Array): unknown[];
  /** Returns the other top-level values, after the last chunk. */
  getFields(): BackupFields;
}

export function createBackupStreamParser(): BackupStreamParser {
  const parser = new JSONParser({ paths: JSON_PATHS, keepStack: false });
  const fields: BackupFields = {};
  const fileEntries: unknown[] = [];
  let depth = 0;
  let valueCount = 0;

  parser.onToken = ({ token }) => {
    if (token === TokenType.COMMA) checkLimit('valueCount', ++valueCount);
    else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth--;
    else if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) {
      checkLimit('depth', ++depth);
    }
  };

  parser.onValue = ({ key, value, stack }) => {
    if (stack.length > 1) fileEntries.push(value);
    else fields[String(key)] = value;
    if ('format' in fields) checkFormat(fields);
  };

  /** Key order is arbitrary, so invalid JSON can precede `format`. `rigs` then identifies the file. */
  const isRecognized = (): boolean => fields.format === BACKUP_FORMAT || 'rigs' in fields;

  return {
    parseChunk(chunk) {
      try {
        parser.write(chunk);
      } catch (error) {
        if (error instanceof UserFacingError) throw error;
        if (!isRecognized()) throw createForeignFileError();
        throw createDamagedBackupError('part of the file isn’t valid JSON');
      }
      return fileEntries.splice(0);
    },

    getFields() {
      if (parser.isEnded) return fields;
      if (!isRecognized()) throw createForeignFileError();
      throw new UserFacingError(
        'This backup is incomplete: the file is cut off. Copy or download it again.',
      );
    },
  };
}
