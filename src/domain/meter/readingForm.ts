import * as z from 'zod';

import {
  createOptionalNumberSchema,
  createPastDateSchema,
  formatNumberInput,
} from '@/domain/inputSchemas';
import type { CalendarDate } from '@/utils/calendarDate';
import type { Formatter } from '@/utils/formatter';
import type { NumberSeparators } from '@/utils/parseNumber';
import {
  isEmptyReading,
  METER_VALUE_RULES,
  type MeterKind,
  type MeterValues,
} from './meterReading';

export type MeterInputs = Record<MeterKind, string>;

export function formatMeterInputs(values: MeterValues, formatter: Formatter): MeterInputs {
  return {
    odometer: formatNumberInput(values.odometer, formatter),
    genHours: formatNumberInput(values.genHours, formatter),
  };
}

/** Returns a schema for both meter fields, of which at least one needs a value. */
export function createMeterInputsSchema(
  separators: NumberSeparators,
): z.ZodType<MeterValues, MeterInputs> {
  const valueSchema = createOptionalNumberSchema(separators, METER_VALUE_RULES);
  return z
    .object({ odometer: valueSchema, genHours: valueSchema })
    .refine((values) => !isEmptyReading(values), {
      path: ['odometer'],
      message: 'Enter a reading',
    });
}

export function createReadingFormSchema(
  separators: NumberSeparators,
  today: CalendarDate,
): z.ZodType<MeterValues & { date: CalendarDate }, MeterInputs & { date: CalendarDate }> {
  const dateSchema = createPastDateSchema(today);
  return createMeterInputsSchema(separators).and(z.object({ date: dateSchema }));
}

/** Returns the value of a meter field for a preview, or `null` if `text` is blank or invalid. */
export function parseMeterInput(text: string, separators: NumberSeparators): number | null {
  return createOptionalNumberSchema(separators, METER_VALUE_RULES).safeParse(text).data ?? null;
}
