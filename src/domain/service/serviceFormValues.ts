import * as z from 'zod';

import { calendarDateSchema, idSchema } from '@/domain/fieldSchemas';
import type { Garage } from '@/domain/garage';
import type { MeterKind, MeterReading } from '@/domain/meter/meterReading';
import { formatMeterInputs, type MeterInputs } from '@/domain/meter/readingForm';
import { getMeterDate, getMeterKinds, getRigMeters } from '@/domain/meter/rigMeters';
import { photoSchema } from '@/domain/photo/photo';
import type { Rig } from '@/domain/rig/rig';
import type { RigSystem } from '@/domain/rig/rigSystem';
import { type CalendarDate, countDaysBetween } from '@/utils/calendarDate';
import type { Formatter } from '@/utils/formatter';
import { type ServiceEntry, serviceEntrySchema } from './serviceEntry';
import { listLinkedTasks, listReceipts } from './serviceRecords';
import { suggestSystem } from './serviceSuggestions';

/** A reading of this age or older is offered instead of prefilled. */
const PREFILL_AGE_LIMIT_DAYS = 7;

/** The form's values as typed, which is also what a stored draft holds. */
export const serviceFormValuesSchema = serviceEntrySchema.omit({ costCents: true }).extend({
  odometer: z.string(),
  genHours: z.string(),
  cost: z.string(),
  shop: z.string(),
  notes: z.string(),
  photos: z.array(photoSchema),
  /** By task ID. `null` means that the task does not repeat; an absent key is unanswered. */
  nextDueDates: z.record(idSchema, calendarDateSchema.nullable()),
});

export type ServiceFormValues = z.infer<typeof serviceFormValuesSchema>;

interface ServicePrefill {
  taskIds?: string[];
  description?: string;
  system?: RigSystem | null;
}

interface ValuesContext {
  garage: Garage;
  rig: Rig;
  today: CalendarDate;
  formatter: Formatter;
}

function getRecentValue(
  readings: readonly MeterReading[],
  rig: Rig,
  meterKind: MeterKind,
  today: CalendarDate,
): number | null {
  const ageDays = countDaysBetween(getMeterDate(readings, rig, meterKind), today);
  const isPrefilled = getMeterKinds(rig).includes(meterKind) && ageDays < PREFILL_AGE_LIMIT_DAYS;
  return isPrefilled ? getRigMeters(readings, rig)[meterKind] : null;
}

function prefillMeters({ garage, rig, today, formatter }: ValuesContext): MeterInputs {
  const odometer = getRecentValue(garage.meterReadings, rig, 'odometer', today);
  const genHours = getRecentValue(garage.meterReadings, rig, 'genHours', today);
  return formatMeterInputs({ odometer, genHours }, formatter);
}

export function createNewServiceValues(
  id: string,
  context: ValuesContext,
  { taskIds = [], description = '', system }: ServicePrefill = {},
): ServiceFormValues {
  const { garage, rig, today } = context;
  const linkedTasks = listLinkedTasks(garage.tasks, { rigId: rig.id, taskIds });
  return {
    id,
    rigId: rig.id,
    taskIds: linkedTasks.map((task) => task.id),
    date: today,
    system: system ?? suggestSystem(linkedTasks[0]),
    ...prefillMeters(context),
    cost: '',
    currency: garage.settings.currency,
    photos: [],
    doneBy: 'self',
    shop: '',
    description,
    parts: '',
    notes: '',
    nextDueDates: {},
  };
}

export function createEditServiceValues(
  { costCents, ...entry }: ServiceEntry,
  { garage, formatter }: Pick<ValuesContext, 'garage' | 'formatter'>,
): ServiceFormValues {
  return {
    ...entry,
    ...formatMeterInputs(entry, formatter),
    cost: costCents === 0 ? '' : formatter.formatAmount(costCents),
    shop: entry.shop ?? '',
    photos: listReceipts(garage.receiptPhotos, entry.id),
    nextDueDates: {},
  };
}
