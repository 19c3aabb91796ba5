import {
  type ChecklistRun,
  checklistRunSchema,
  type ChecklistTemplate,
  checklistTemplateSchema,
} from '@/domain/checklist/checklist';
import { createEmptyGarage, type Garage } from '@/domain/garage';
import { type MeterReading, meterReadingSchema } from '@/domain/meter/meterReading';
import { type ReceiptPhoto, receiptPhotoSchema } from '@/domain/photo/photo';
import { type Rig, rigSchema } from '@/domain/rig/rig';
import { type ServiceEntry, serviceEntrySchema } from '@/domain/service/serviceEntry';
import { createDefaultSettings, type Settings } from '@/domain/settings/settings';
import { type Task, taskSchema } from '@/domain/task/task';
import type { TextContext } from '@/domain/textContext';
import {
  type PressureReading,
  pressureReadingSchema,
  type Tire,
  tireSchema,
} from '@/domain/tire/tire';
import type { JobContext } from '@/lib/job';
import { createFormatter } from '@/utils/formatter';
import { US_LOCALE } from './locales';

/** The date at which the fake clock starts. */
export const TODAY = '2026-06-15';

export function buildSettings(fields: Partial<Settings> = {}): Settings {
  return { ...createDefaultSettings(US_LOCALE), ...fields };
}

export function buildTextContext(settings: Partial<Settings> = {}): TextContext {
  return { formatter: createFormatter(US_LOCALE), settings: buildSettings(settings) };
}

export function buildJobContext(fields: Partial<JobContext> = {}): JobContext {
  return { signal: new AbortController().signal, onProgress: () => {}, ...fields };
}

/** Returns a garage with the rig "rig-1", to which every other builder's record belongs. */
export function buildGarage(fields: Partial<Garage> = {}): Garage {
  return { ...createEmptyGarage(buildSettings()), rigs: [buildRig()], ...fields };
}

export function buildRig(fields: Partial<Rig> = {}): Rig {
  return rigSchema.parse({
    id: 'rig-1',
    name: 'Big Blue',
    type: 'motorhome',
    make: '',
    model: '',
    odoUnit: 'mi',
    odometer: 42_000,
    hasGenerator: false,
    createdAt: '2025-01-10',
    ...fields,
  });
}

export function buildMeterReading(fields: Partial<MeterReading> = {}): MeterReading {
  return meterReadingSchema.parse({ id: 'reading-1', rigId: 'rig-1', date: TODAY, ...fields });
}

/** Returns a task that has only the cadences in `fields`. */
export function buildTask(fields: Partial<Task> = {}): Task {
  return taskSchema.parse({
    id: 'task-1',
    rigId: 'rig-1',
    title: 'Oil and filter',
    system: 'engine',
    notes: '',
    meterKind: fields.meterInterval ? 'odometer' : null,
    dateUnit: fields.dateInterval ? 'month' : null,
    seasons: [],
    archived: false,
    createdAt: TODAY,
    ...fields,
  });
}

export function buildServiceEntry(fields: Partial<ServiceEntry> = {}): ServiceEntry {
  return serviceEntrySchema.parse({
    id: 'service-1',
    rigId: 'rig-1',
    date: TODAY,
    system: 'engine',
    taskIds: [],
    doneBy: 'self',
    description: 'Oil and filter',
    parts: '',
    costCents: 0,
    currency: 'USD',
    ...fields,
  });
}

export function buildReceiptPhoto(fields: Partial<ReceiptPhoto> = {}): ReceiptPhoto {
  return receiptPhotoSchema.parse({
    id: 'photo-1',
    serviceId: 'service-1',
    fileUri: `photos/${fields.id ?? 'photo-1'}.jpg`,
    width: 1500,
    height: 2000,
    ...fields,
  });
}

export function buildTire(fields: Partial<Tire> = {}): Tire {
  return tireSchema.parse({
    id: 'tire-1',
    rigId: 'rig-1',
    position: 'Front left',
    brand: '',
    size: '',
    dotCode: '1221',
    mfgWeek: 12,
    mfgYear: 2021,
    targetPsi: 80,
    removed: false,
    ...fields,
  });
}

export function buildPressureReading(fields: Partial<PressureReading> = {}): PressureReading {
  return pressureReadingSchema.parse({
    id: 'pressure-1',
    tireId: 'tire-1',
    date: '2026-06-10T14:00:00.000Z',
    psi: 80,
    cold: true,
    ...fields,
  });
}

export function buildTemplateItems(texts: readonly string[]): ChecklistTemplate['items'] {
  return texts.map((text, order) => ({ id: `item-${order + 1}`, text, order }));
}

export function buildChecklistTemplate(fields: Partial<ChecklistTemplate> = {}): ChecklistTemplate {
  return checklistTemplateSchema.parse({
    id: 'template-1',
    rigId: 'rig-1',
    kind: 'winterize',
    name: 'Winterize',
    items: [{ id: 'item-1', text: 'Drain water heater', order: 0 }],
    ...fields,
  });
}

export function buildChecklistRun(fields: Partial<ChecklistRun> = {}): ChecklistRun {
  return checklistRunSchema.parse({
    id: 'run-1',
    templateId: 'template-1',
    rigId: 'rig-1',
    kind: 'winterize',
    name: 'Winterize',
    startedAt: '2025-10-18T16:00:00.000Z',
    items: [{ text: 'Drain water heater', done: false, note: '' }],
    ...fields,
  });
}
