import type { GarageRecords } from '@/domain/garage';
import type { ServiceEntry } from '@/domain/service/serviceEntry';

type TextTransform = (text: string) => string;

export const REDACTED_TEXT = '[left out]';

export function transformEntryText(entry: ServiceEntry, transform: TextTransform): ServiceEntry {
  return {
    ...entry,
    shop: entry.shop && transform(entry.shop),
    description: transform(entry.description),
    parts: transform(entry.parts),
    notes: transform(entry.notes),
  };
}

/** Applies `transform` to every free-text field of a service book or a hand-over file. */
export function transformFreeText(records: GarageRecords, transform: TextTransform): GarageRecords {
  return {
    ...records,
    rigs: records.rigs.map((rig) => ({
      ...rig,
      name: transform(rig.name),
      make: transform(rig.make),
      model: transform(rig.model),
    })),
    serviceEntries: records.serviceEntries.map((entry) => transformEntryText(entry, transform)),
    tasks: records.tasks.map((task) => ({
      ...task,
      title: transform(task.title),
      notes: transform(task.notes),
    })),
    tires: records.tires.map((tire) => ({
      ...tire,
      position: transform(tire.position),
      brand: transform(tire.brand),
      size: transform(tire.size),
    })),
    checklistTemplates: records.checklistTemplates.map((template) => ({
      ...template,
      name: transform(template.name),
      items: template.items.map((item) => ({ ...item, text: transform(item.text) })),
    })),
    checklistRuns: records.checklistRuns.map((run) => ({
      ...run,
      name: transform(run.name),
      items: run.items.map((item) => ({
        ...item,
        text: transform(item.text),
        note: transform(item.note),
      })),
    })),
  };
}
