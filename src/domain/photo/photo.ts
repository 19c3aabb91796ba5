import * as z from 'zod';

import { idSchema, photoPathSchema } from '@/domain/fieldSchemas';

export const photoSchema = z.object({
  fileUri: photoPathSchema,
  width: z.int().positive(),
  height: z.int().positive(),
});
export type Photo = z.infer<typeof photoSchema>;

export const receiptPhotoSchema = z.object({
  id: idSchema,
  serviceId: idSchema,
  ...photoSchema.shape,
});
export type ReceiptPhoto = z.infer<typeof receiptPhotoSchema>;
