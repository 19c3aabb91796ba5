import type * as z from 'zod';

import type { Garage } from '@/domain/garage';
import {
  addFieldIssue,
  createOptionalNumberSchema,
  FUTURE_DATE_MESSAGE,
} from '@/domain/inputSchemas';
import { METER_VALUE_RULES } from '@/domain/meter/meterReading';
import { getMeterKinds } from '@/domain/meter/rigMeters';
import { hasMeterCadence } from '@/domain/task/task';
import type { CalendarDate } from '@/utils/calendarDate';
import { toCents } from '@/utils/numbers';
import type { NumberSeparators } from '@/utils/parseNumber';
import { findById, getById } from '@/utils/records';
import type { ServiceInput } from './serviceChanges';
import { COST_RULES } from './serviceEntry';
import { type ServiceFormValues, serviceFormValuesSchema } from './serviceFormValues';
import { listLinkedTasks } from './serviceRecords';
import { joinTaskTitles } from './serviceText';
import { getTaskEffect, needsNextDueDate } from './taskEffects';

type NumberFieldName = 'odometer' | 'genHours' | 'cost';
type ParsedValues = Omit<ServiceFormValues, NumberFieldName> &
  Record<NumberFieldName, number | null>;

function validateValues(
  values: ParsedValues,
  garage: Garage,
  today: CalendarDate,
  addError: (fieldName: keyof ServiceFormValues, message: string) => void,
): void {
  const { date, nextDueDates } = values;
  const original = findById(garage.serviceEntries, values.id);
  const change = { service: values, original, nextDueDates };
  const meterKinds = getMeterKinds(getById(garage.rigs, values.rigId));
  const linkedTasks = listLinkedTasks(garage.tasks, values);

  // A stored date can be ahead of `today` after a change of time zone.
  if (date > today && date !== original?.date) addError('date', FUTURE_DATE_MESSAGE);
  if (values.description.trim() === '' && linkedTasks.length === 0) {
    addError('description', 'Say what was done');
  }
  for (const task of linkedTasks) {
    if (getTaskEffect(task, change) === 'none') continue;
    if (
      hasMeterCadence(task) &&
      meterKinds.includes(task.meterKind) &&
      values[task.meterKind] === null
    ) {
      addError(task.meterKind, `“${task.title}” needs this reading`);
    }
    if (!needsNextDueDate(task, change)) continue;
    const nextDueDate = nextDueDates[task.id];
    if (nextDueDate === undefined) {
      addError('nextDueDates', `Choose when “${task.title}” is next due, or “Doesn’t repeat”`);
    } else if (nextDueDate !== null && nextDueDate <= date) {
      addError('nextDueDates', `“${task.title}” must next be due after this service`);
    }
  }
}

function toServiceInput(values: ParsedValues, garage: Garage): ServiceInput {
  const { cost, photos, nextDueDates, ...fields } = values;
  const entry = {
    ...fields,
    shop: fields.doneBy === 'shop' ? fields.shop.trim() || null : null,
    // Storing the titles keeps the entry readable after its tasks are deleted.
    description: fields.description.trim() || joinTaskTitles(listLinkedTasks(garage.tasks, fields)),
    parts: fields.parts.trim(),
    notes: fields.notes.trim(),
    costCents: toCents(cost ?? 0),
  };
  return { entry, photos, nextDueDates };
}

export function createServiceFormSchema(
  garage: Garage,
  separators: NumberSeparators,
  today: CalendarDate,
): z.ZodType<ServiceInput, ServiceFormValues> {
  const meterSchema = createOptionalNumberSchema(separators, METER_VALUE_RULES);
  const costSchema = createOptionalNumberSchema(separators, COST_RULES);
  return serviceFormValuesSchema
    .extend({ odometer: meterSchema, genHours: meterSchema, cost: costSchema })
    .superRefine(
      (values, context) =>
        validateValues(values, garage, today, (fieldName, message) =>
          addFieldIssue(context, fieldName, message),
        ),
      // Also runs after an invalid number, so that the form shows every error together.
      { when: () => true },
    )
    .transform((values) => toServiceInput(values, garage));
}
