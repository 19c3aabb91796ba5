import * as z from 'zod';

import { createRequiredTextSchema } from '@/domain/inputSchemas';
import { CHECKLIST_KINDS, type ChecklistTemplate, listOrderedItems } from './checklist';

export const templateFormSchema = z.object({
  name: createRequiredTextSchema('Enter a name'),
  kind: z.enum(CHECKLIST_KINDS),
  items: z
    .array(z.object({ itemId: z.string().nullable(), text: z.string().trim() }))
    .refine((items) => items.some(({ text }) => text !== ''), {
      message: 'Enter at least one step',
      path: [0, 'text'],
    }),
});

export type TemplateFormValues = z.infer<typeof templateFormSchema>;

type TemplateFormItem = TemplateFormValues['items'][number];

/** Returns an item that gets its ID when the template is saved. */
export function createFormItem(text = ''): TemplateFormItem {
  return { itemId: null, text };
}

/** The form always has at least one item, at which the error for an empty list appears. */
export function createTemplateFormValues(template?: ChecklistTemplate): TemplateFormValues {
  if (!template) return { name: '', kind: 'winterize', items: [createFormItem()] };
  const { name, kind } = template;
  const items = listOrderedItems(template).map(({ id, text }) => ({ itemId: id, text }));
  return { name, kind, items: items.length > 0 ? items : [createFormItem()] };
}
