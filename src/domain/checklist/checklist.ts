import * as z from 'zod';

import { allowMissing, idSchema, timestampSchema } from '@/domain/fieldSchemas';
import type { RigSystem } from '@/domain/rig/rigSystem';

export const CHECKLIST_KINDS = ['winterize', 'dewinterize', 'other'] as const;
export type ChecklistKind = (typeof CHECKLIST_KINDS)[number];

export const CHECKLIST_KIND_LABELS: Record<ChecklistKind, string> = {
  winterize: 'Winterize',
  dewinterize: 'De-winterize',
  other: 'Other',
};

/** The system under which a finished run can be logged as a service; `null` if none is offered. */
export const CHECKLIST_SERVICE_SYSTEMS: Record<ChecklistKind, RigSystem | null> = {
  winterize: 'water_plumbing',
  dewinterize: 'water_plumbing',
  other: null,
};

export const checklistTemplateSchema = z.object({
  id: idSchema,
  rigId: idSchema,
  kind: z.enum(CHECKLIST_KINDS),
  name: z.string(),
  items: z.array(z.object({ id: idSchema, text: z.string(), order: z.int() })),
});
export type ChecklistTemplate = z.infer<typeof checklistTemplateSchema>;

/** A run copies `rigId`, `kind` and `name`, so it remains valid after its template is deleted. */
export const checklistRunSchema = z.object({
  id: idSchema,
  templateId: idSchema,
  rigId: idSchema,
  kind: z.enum(CHECKLIST_KINDS),
  name: z.string(),
  startedAt: timestampSchema,
  finishedAt: allowMissing(timestampSchema),
  items: z.array(z.object({ text: z.string(), done: z.boolean(), note: z.string() })),
});
export type ChecklistRun = z.infer<typeof checklistRunSchema>;

export function listOrderedItems(template: ChecklistTemplate): ChecklistTemplate['items'] {
  return [...template.items].sort((left, right) => left.order - right.order);
}
