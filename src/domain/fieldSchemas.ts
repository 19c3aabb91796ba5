import * as z from 'zod';

const CANONICAL_TIMESTAMP_LENGTH = '2026-06-15T18:00:00.000Z'.length;

export const PHOTO_DIRECTORY = 'photos';

export const idSchema = z.string().min(1);
export const calendarDateSchema = z.iso.date();
export const nonNegativeSchema = z.number().nonnegative();
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

/** Accepts any ISO instant and normalizes it to UTC with milliseconds, so that strings sort. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((text) =>
    text.length === CANONICAL_TIMESTAMP_LENGTH ? text : new Date(text).toISOString(),
  );

/**
 * A file directly inside `PHOTO_DIRECTORY`. The path is relative to the document directory,
 * because iOS moves the app's container on update.
 */
export const photoPathSchema = z.string().regex(new RegExp(`^${PHOTO_DIRECTORY}/\\w[\\w.-]*$`));

/** Reads an absent field as `null`. */
export function allowMissing<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}
