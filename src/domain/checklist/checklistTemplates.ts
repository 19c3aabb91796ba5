import * as z from 'zod';

import type { Garage, IdGenerator } from '@/domain/garage';
import { createRequiredTextSchema } from '@/domain/inputSchemas';
import { removeRecords, upsertRecord } from '@/utils/records';
import { CHECKLIST_KINDS, type ChecklistTemplate } from './checklist';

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

export function listOrderedItems(template: ChecklistTemplate): ChecklistTemplate['items'] {
  return [...template.items].sort((left, right) => left.order - right.order);
}

/** The form always has at least one item, at which the error for an empty list appears. */
export function createTemplateFormValues(template?: ChecklistTemplate): TemplateFormValues {
  if (!template) return { name: '', kind: 'winterize', items: [createFormItem()] };
  const { name, kind } = template;
  const items = listOrderedItems(template).map(({ id, text }) => ({ itemId: id, text }));
  return { name, kind, items: items.length > 0 ? items : [createFormItem()] };
}

/** Creates or replaces the template with `values.id`, omitting blank items. No run changes. */
export function saveTemplate(
  garage: Garage,
  values: TemplateFormValues & Pick<ChecklistTemplate, 'id' | 'rigId'>,
  createId: IdGenerator,
): Garage {
  const items = values.items
    .filter(({ text }) => text !== '')
    .map(({ itemId, text }, order) => ({ id: itemId ?? createId(), text, order }));
  const checklistTemplates = upsertRecord(garage.checklistTemplates, { ...values, items });
  return { ...garage, checklistTemplates };
}

/** Deletes the template with `templateId` and keeps its runs. */
export function deleteTemplate(garage: Garage, templateId: string): Garage {
  const checklistTemplates = removeRecords(
    garage.checklistTemplates,
    ({ id }) => id === templateId,
  );
  return { ...garage, checklistTemplates };
}
