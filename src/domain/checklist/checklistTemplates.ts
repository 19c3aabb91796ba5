import type { Garage, IdGenerator } from '@/domain/garage';
import { removeRecords, upsertRecord } from '@/utils/records';
import type { ChecklistTemplate } from './checklist';
import type { TemplateFormValues } from './templateForm';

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
