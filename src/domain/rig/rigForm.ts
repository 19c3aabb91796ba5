import * as z from 'zod';

import {
  createOptionalNumberSchema,
  createRequiredNumberSchema,
  createRequiredTextSchema,
} from '@/domain/inputSchemas';
import { METER_VALUE_RULES } from '@/domain/meter/meterReading';
import { formatMeterInputs } from '@/domain/meter/readingForm';
import type { RigMeters } from '@/domain/meter/rigMeters';
import type { DistanceUnit } from '@/domain/units';
import { type CalendarDate, getYear } from '@/utils/calendarDate';
import type { Formatter } from '@/utils/formatter';
import type { NumberSeparators } from '@/utils/parseNumber';
import { isTrailer, type Rig, rigSchema } from './rig';

const MIN_MODEL_YEAR = 1900;
/** A model goes on sale well before its model year starts. */
const MAX_YEARS_AHEAD = 2;

export type RigInput = Omit<Rig, 'id' | 'createdAt'>;

type TypedField = 'year' | 'vin' | 'odometer' | 'genHours';
export type RigFormValues = Omit<RigInput, TypedField> & Record<TypedField, string>;

function createYearSchema(today: CalendarDate): z.ZodType<number | null, string> {
  const maxYear = getYear(today) + MAX_YEARS_AHEAD;
  const isModelYear = (text: string): boolean =>
    /^\d{4}$/.test(text) && Number(text) >= MIN_MODEL_YEAR && Number(text) <= maxYear;
  return z
    .string()
    .trim()
    .refine(
      (text) => text === '' || isModelYear(text),
      `Enter a year from ${MIN_MODEL_YEAR} to ${maxYear}`,
    )
    .transform((text) => (text === '' ? null : Number(text)));
}

/** Clears the fields that the form hides, and starts a trailer with no distance at 0. */
function normalizeValues(values: RigFormValues): RigFormValues {
  return {
    ...values,
    odometer: isTrailer(values) ? values.odometer.trim() || '0' : values.odometer,
    genHours: values.hasGenerator ? values.genHours : '',
    towVehicleId: isTrailer(values) ? values.towVehicleId : null,
  };
}

export function createRigFormSchema(
  separators: NumberSeparators,
  today: CalendarDate,
): z.ZodType<RigInput, RigFormValues> {
  return z.preprocess(
    normalizeValues,
    rigSchema.omit({ id: true, createdAt: true }).extend({
      name: createRequiredTextSchema('Enter a name'),
      make: z.string().trim(),
      model: z.string().trim(),
      year: createYearSchema(today),
      vin: z.string().transform((text) => text.trim().toUpperCase() || null),
      odometer: createRequiredNumberSchema(
        separators,
        METER_VALUE_RULES,
        'Enter the current reading',
      ),
      genHours: createOptionalNumberSchema(separators, METER_VALUE_RULES),
    }),
  );
}

export function createNewRigFormValues(odoUnit: DistanceUnit): RigFormValues {
  return {
    name: '',
    type: 'motorhome',
    make: '',
    model: '',
    year: '',
    vin: '',
    odoUnit,
    odometer: '',
    hasGenerator: false,
    genHours: '',
    photoUri: null,
    towVehicleId: null,
  };
}

export function createRigFormValues(
  { id, createdAt, ...rig }: Rig,
  meters: RigMeters,
  formatter: Formatter,
): RigFormValues {
  return {
    ...rig,
    ...formatMeterInputs(meters, formatter),
    year: String(rig.year ?? ''),
    vin: rig.vin ?? '',
  };
}
