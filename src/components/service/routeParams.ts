import * as z from 'zod';

import { RIG_SYSTEMS } from '@/domain/rig/rigSystem';

const systemSchema = z.enum(RIG_SYSTEMS).nullable().catch(null);
const idListSchema = z
  .string()
  .catch('')
  .transform((text) => text.split(',').filter(Boolean));

export const logParamsSchema = z.object({
  linkId: z.string().catch(''),
  system: systemSchema,
  year: z.coerce.number().int().positive().nullable().catch(null),
});

export const newServiceParamsSchema = z.object({
  taskIds: idListSchema,
  suggestedTaskIds: idListSchema,
  description: z.string().catch(''),
  system: systemSchema,
});

export type NewServiceParams = z.infer<typeof newServiceParamsSchema>;

export const taskReviewParamsSchema = z.object({ taskIds: idListSchema });
