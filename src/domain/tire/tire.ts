import * as z from 'zod';

import {
  allowMissing,
  calendarDateSchema,
  idSchema,
  nonNegativeSchema,
  timestampSchema,
} from '@/domain/fieldSchemas';

export const tireSchema = z.object({
  id: idSchema,
  rigId: idSchema,
  position: z.string(),
  brand: z.string(),
  size: z.string(),
  dotCode: z.string(),
  mfgWeek: z.int().min(1).max(53),
  mfgYear: z.int().min(2000).max(2099),
  targetPsi: z.number().positive(),
  maxAgeYears: allowMissing(z.number().positive()),
  removed: z.boolean(),
  removedDate: allowMissing(calendarDateSchema),
});
export type Tire = z.infer<typeof tireSchema>;

export const pressureReadingSchema = z.object({
  id: idSchema,
  tireId: idSchema,
  date: timestampSchema,
  /** Unrounded, so that a value entered in kPa reads back unchanged. */
  psi: nonNegativeSchema,
  cold: z.boolean(),
});
export type PressureReading = z.infer<typeof pressureReadingSchema>;
