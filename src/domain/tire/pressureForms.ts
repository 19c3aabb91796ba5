import * as z from 'zod';

import {
  createOptionalNumberSchema,
  createPastDateSchema,
  createRequiredNumberSchema,
} from '@/domain/inputSchemas';
import type { CalendarDate } from '@/utils/calendarDate';
import { convertToPsi, getPressureRules, resolveEditedPsi } from './pressure';
import type { PressureCheck, PressureCorrection } from './pressureChanges';
import type { TireFormContext } from './tireForm';

export interface PressureCheckFormValues {
  date: CalendarDate;
  cold: boolean;
  rows: { tireId: string; pressure: string }[];
}

interface PressureCorrectionFormValues {
  date: CalendarDate;
  cold: boolean;
  pressure: string;
}

/** The output omits each row whose pressure is blank. */
export function createPressureCheckSchema({
  separators,
  unit,
  today,
}: TireFormContext): z.ZodType<PressureCheck, PressureCheckFormValues> {
  const pressureSchema = createOptionalNumberSchema(separators, getPressureRules(unit));
  return z
    .object({
      date: createPastDateSchema(today),
      cold: z.boolean(),
      rows: z.array(z.object({ tireId: z.string(), pressure: pressureSchema })),
    })
    .transform(({ rows, ...fields }) => ({
      ...fields,
      measurements: rows.flatMap(({ tireId, pressure }) =>
        pressure === null ? [] : [{ tireId, psi: convertToPsi(pressure, unit) }],
      ),
    }));
}

export function createPressureCorrectionSchema(
  { separators, unit, today }: TireFormContext,
  storedPsi: number,
): z.ZodType<PressureCorrection, PressureCorrectionFormValues> {
  return z
    .object({
      date: createPastDateSchema(today),
      cold: z.boolean(),
      pressure: createRequiredNumberSchema(
        separators,
        getPressureRules(unit),
        'Enter the pressure',
      ),
    })
    .transform(({ pressure, ...fields }) => ({
      ...fields,
      psi: resolveEditedPsi(pressure, unit, storedPsi),
    }));
}
