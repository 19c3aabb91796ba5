import * as z from 'zod';

import { calendarDateSchema, idSchema } from '@/domain/fieldSchemas';
import { createOptionalNumberSchema } from '@/domain/inputSchemas';
import { METER_VALUE_RULES } from '@/domain/meter/meterReading';
import type { CalendarDate } from '@/utils/calendarDate';
import type { NumberSeparators } from '@/utils/parseNumber';

/** A trip that is being planned. It is never stored. A `null` field has not been entered. */
export interface Trip {
  rigIds: string[];
  returnDate: CalendarDate | null;
  /** In the distance unit of Settings. */
  distance: number | null;
  genHours: number | null;
}

export interface TripFormValues extends Pick<Trip, 'rigIds' | 'returnDate'> {
  distance: string;
  genHours: string;
}

type TripFormSchema = z.ZodObject<{
  [Field in keyof Trip]: z.ZodType<Trip[Field], TripFormValues[Field]>;
}>;

export function createTripFormSchema(
  separators: NumberSeparators,
  today: CalendarDate,
): TripFormSchema {
  const usageSchema = createOptionalNumberSchema(separators, METER_VALUE_RULES);
  return z.object({
    rigIds: z.array(idSchema),
    returnDate: calendarDateSchema
      .refine((date) => date >= today, 'This can’t be in the past')
      .nullable(),
    distance: usageSchema,
    genHours: usageSchema,
  });
}

/** Reads an invalid field as blank, so that the valid fields still produce a plan. */
export function parseTrip({ shape }: TripFormSchema, values: TripFormValues): Trip {
  return {
    rigIds: values.rigIds,
    returnDate: shape.returnDate.safeParse(values.returnDate).data ?? null,
    distance: shape.distance.safeParse(values.distance).data ?? null,
    genHours: shape.genHours.safeParse(values.genHours).data ?? null,
  };
}
