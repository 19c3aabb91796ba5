import * as z from 'zod';

import {
  allowMissing,
  calendarDateSchema,
  currencySchema,
  idSchema,
  nonNegativeSchema,
} from '@/domain/fieldSchemas';
import { RIG_SYSTEMS } from '@/domain/rig/rigSystem';
import type { NumberRules } from '@/domain/inputSchemas';

export const COST_RULES: NumberRules = { maxFractionDigits: 2, maxValue: 999_999_999 };

export const serviceEntrySchema = z.object({
  id: idSchema,
  rigId: idSchema,
  date: calendarDateSchema,
  system: z.enum(RIG_SYSTEMS),
  taskIds: z.array(idSchema),
  odometer: allowMissing(nonNegativeSchema),
  genHours: allowMissing(nonNegativeSchema),
  doneBy: z.enum(['self', 'shop']),
  shop: allowMissing(z.string()),
  description: z.string(),
  parts: z.string(),
  notes: z.string().default(''),
  /** Hundredths of `currency`, so that totals are exact. */
  costCents: z.int().nonnegative(),
  currency: currencySchema,
});
export type ServiceEntry = z.infer<typeof serviceEntrySchema>;
