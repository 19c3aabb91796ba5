import * as z from 'zod';

import { checklistRunSchema, type ChecklistTemplate } from '@/domain/checklist/checklist';
import { timestampSchema } from '@/domain/fieldSchemas';
import {
  COLLECTION_NAMES,
  type CollectionName,
  createEmptyGarage,
  garageSchema,
} from '@/domain/garage';
import { settingsSchema } from '@/domain/settings/settings';
import { UserFacingError } from '@/utils/errors';
import { type Backup, BACKUP_FORMAT, BACKUP_SCOPES, BACKUP_VERSION } from './backup';
import {
  createDamagedBackupError,
  createForeignFileError,
  createPhotoPathError,
  describeRecord,
} from './backupErrors';

/** The unvalidated top-level values of a backup file. */
export type BackupFields = Record<string, unknown>;

const PHOTO_PATH_FIELDS = ['photoUri', 'fileUri'];

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  scope: z.enum(BACKUP_SCOPES).default('garage'),
  exportedAt: timestampSchema,
  settings: settingsSchema,
});

export const BACKUP_FIELD_NAMES = [...headerSchema.keyof().options, ...COLLECTION_NAMES];

/** Throws a `UserFacingError` if `format` is foreign or `version` is newer than the app's. */
export function checkFormat({ format, version }: BackupFields): void {
  if (format !== BACKUP_FORMAT) throw createForeignFileError();
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    throw new UserFacingError(
      'This backup was made by a newer version of Chockbook. Update the app to restore it.',
    );
  }
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, subject: string): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const fieldName = issue?.path.join('.');
  if (!fieldName) throw createDamagedBackupError(`${subject} can’t be read`);
  throw issue?.code === 'invalid_format' && PHOTO_PATH_FIELDS.includes(fieldName)
    ? createPhotoPathError(subject)
    : createDamagedBackupError(`${subject} has a missing or invalid “${fieldName}”`);
}

/** Returns a schema in which a run's `rigId`, `kind` and `name` default to its template's. */
function createRunSchema(templates: ChecklistTemplate[]): z.ZodType {
  const templatesById = new Map<unknown, ChecklistTemplate>(
    templates.map((template) => [template.id, template]),
  );
  return z
    .looseObject({})
    .transform((run): unknown => {
      const template = templatesById.get(run.templateId);
      return {
        ...run,
        rigId: run.rigId ?? template?.rigId,
        kind: run.kind ?? template?.kind,
        name: run.name ?? template?.name,
      };
    })
    .pipe(checklistRunSchema);
}

/** Parses one record at a time, so that a large invalid list fails at its first record. */
function parseCollection(name: CollectionName, value: unknown, schema: z.ZodType): unknown[] {
  if (!Array.isArray(value)) throw createDamagedBackupError(`its “${name}” list is missing`);
  return value.map((record, index) => parseValue(schema, record, describeRecord(name, index)));
}

/** Validates `fields` and applies defaults. Throws a `UserFacingError` that names the cause. */
export function parseBackup(fields: BackupFields): Backup {
  checkFormat(fields);
  const { scope, exportedAt, settings } = parseValue(headerSchema, fields, 'the file');
  const garage = createEmptyGarage(settings);
  // COLLECTION_NAMES lists checklistTemplates before checklistRuns.
  for (const name of COLLECTION_NAMES) {
    const schema =
      name === 'checklistRuns'
        ? createRunSchema(garage.checklistTemplates)
        : garageSchema.shape[name].element;
    Object.assign(garage, { [name]: parseCollection(name, fields[name], schema) });
  }
  if (scope === 'rig' && garage.rigs.length !== 1) {
    throw createDamagedBackupError('a hand-over file must hold exactly one rig');
  }
  return { scope, exportedAt, garage };
}
