import * as z from 'zod';

import { checklistRunSchema, checklistTemplateSchema } from './checklist/checklist';
import { meterReadingSchema } from './meter/meterReading';
import { receiptPhotoSchema } from './photo/photo';
import { rigSchema } from './rig/rig';
import { serviceEntrySchema } from './service/serviceEntry';
import { type Settings, settingsSchema } from './settings/settings';
import { taskSchema } from './task/task';
import { pressureReadingSchema, tireSchema } from './tire/tire';

const garageRecordsSchema = z.object({
  rigs: z.array(rigSchema),
  meterReadings: z.array(meterReadingSchema),
  tasks: z.array(taskSchema),
  serviceEntries: z.array(serviceEntrySchema),
  receiptPhotos: z.array(receiptPhotoSchema),
  tires: z.array(tireSchema),
  pressureReadings: z.array(pressureReadingSchema),
  checklistTemplates: z.array(checklistTemplateSchema),
  checklistRuns: z.array(checklistRunSchema),
});
export type GarageRecords = z.infer<typeof garageRecordsSchema>;
export type CollectionName = keyof GarageRecords;
export const COLLECTION_NAMES = garageRecordsSchema.keyof().options;

export const garageSchema = z.object({ settings: settingsSchema, ...garageRecordsSchema.shape });

/** Everything that the owner has recorded. Treated as immutable. */
export type Garage = z.infer<typeof garageSchema>;

/** A pure update. It keeps the identity of each collection that it does not change. */
export type GarageChange = (garage: Garage) => Garage;

export type IdGenerator = () => string;

export function createEmptyGarage(settings: Settings): Garage {
  return {
    settings,
    rigs: [],
    meterReadings: [],
    tasks: [],
    serviceEntries: [],
    receiptPhotos: [],
    tires: [],
    pressureReadings: [],
    checklistTemplates: [],
    checklistRuns: [],
  };
}
