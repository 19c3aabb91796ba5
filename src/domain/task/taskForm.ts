import * as z from 'zod';

import {
  createPastDateSchema,
  createRequiredTextSchema,
  formatNumberInput,
} from '@/domain/inputSchemas';
import { RIG_SYSTEMS } from '@/domain/rig/rigSystem';
import type { SeasonStartMonths } from '@/domain/season/season';
import type { CalendarDate } from '@/utils/calendarDate';
import type { Formatter } from '@/utils/formatter';
import type { NumberSeparators } from '@/utils/parseNumber';
import {
  createDateCadenceSchema,
  createMeterCadenceSchema,
  createSeasonCadenceSchema,
  type DateCadenceValues,
  type MeterCadenceValues,
  type SeasonCadenceValues,
} from './cadenceSchemas';
import { hasDateCadence, hasMeterCadence, hasSeasonCadence, type Task } from './task';
import type { TaskInput } from './taskChanges';

type Switchable<Values> = Values & { isEnabled: boolean };

export interface TaskFormValues extends Pick<Task, 'title' | 'system' | 'notes' | 'lastDoneDate'> {
  cadences: {
    meter: Switchable<MeterCadenceValues>;
    date: Switchable<DateCadenceValues>;
    season: Switchable<SeasonCadenceValues>;
  };
}

export type TaskFormSchema = z.ZodType<TaskInput, TaskFormValues>;

const DISABLED_CADENCE_FIELDS = {
  meterKind: null,
  meterInterval: null,
  meterLead: null,
  lastDoneMeter: null,
  dateInterval: null,
  dateUnit: null,
  fixedDueDate: null,
  dateLeadDays: null,
  seasons: [],
  seasonLeadDays: null,
};

/** Parses a disabled cadence as `null`, so that its hidden fields cannot block a save. */
function allowDisabled<Fields, Values>(
  schema: z.ZodType<Fields, Values>,
): z.ZodType<Fields | null, Switchable<Values>> {
  return z.preprocess(
    (values: Switchable<Values>) => (values.isEnabled ? values : null),
    schema.nullable(),
  );
}

export function createTaskFormSchema(
  separators: NumberSeparators,
  startMonths: SeasonStartMonths,
  today: CalendarDate,
): TaskFormSchema {
  const cadencesSchema = z
    .object({
      meter: allowDisabled(createMeterCadenceSchema(separators)),
      date: allowDisabled(createDateCadenceSchema(separators)),
      season: allowDisabled(createSeasonCadenceSchema(separators, startMonths)),
    })
    .refine(
      (cadences) => Object.values(cadences).some(Boolean),
      'Turn on at least one way for this task to come due',
    );

  return z
    .object({
      title: createRequiredTextSchema('Enter a title'),
      system: z.enum(RIG_SYSTEMS),
      notes: z.string().trim(),
      cadences: cadencesSchema,
      lastDoneDate: createPastDateSchema(today).nullable(),
    })
    .transform(({ cadences, ...fields }) => ({
      ...fields,
      ...DISABLED_CADENCE_FIELDS,
      ...cadences.meter,
      ...cadences.date,
      ...cadences.season,
    }));
}

export function createTaskFormValues(task: Task, formatter: Formatter): TaskFormValues {
  return {
    title: task.title,
    system: task.system,
    notes: task.notes,
    lastDoneDate: task.lastDoneDate,
    cadences: {
      meter: {
        isEnabled: hasMeterCadence(task),
        meterKind: task.meterKind ?? 'odometer',
        meterInterval: formatNumberInput(task.meterInterval, formatter),
        meterLead: formatNumberInput(task.meterLead, formatter),
        lastDoneMeter: formatNumberInput(task.lastDoneMeter, formatter),
      },
      date: {
        isEnabled: hasDateCadence(task),
        dateInterval: formatNumberInput(task.dateInterval, formatter),
        dateUnit: task.dateUnit ?? 'month',
        fixedDueDate: task.fixedDueDate,
        dateLeadDays: formatNumberInput(task.dateLeadDays, formatter),
      },
      season: {
        isEnabled: hasSeasonCadence(task),
        seasons: task.seasons,
        seasonLeadDays: formatNumberInput(task.seasonLeadDays, formatter),
      },
    },
  };
}
