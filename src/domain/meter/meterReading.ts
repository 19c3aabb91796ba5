import * as z from 'zod';

import {
  allowMissing,
  calendarDateSchema,
  idSchema,
  nonNegativeSchema,
} from '@/domain/fieldSchemas';
import type { NumberRules } from '@/domain/inputSchemas';

export const METER_KINDS = ['odometer', 'genHours'] as const;
export type MeterKind = (typeof METER_KINDS)[number];

export const METER_VALUE_RULES: NumberRules = { maxFractionDigits: 1, maxValue: 9_999_999 };

export const meterReadingSchema = z.object({
  id: idSchema,
  rigId: idSchema,
  date: calendarDateSchema,
  odometer: allowMissing(nonNegativeSchema),
  genHours: allowMissing(nonNegativeSchema),
  /** The service entry that recorded this reading. */
  serviceId: allowMissing(idSchema),
  /** On the first reading of a replacement odometer: the final value of the old one. */
  replacedOdometer: allowMissing(nonNegativeSchema),
  /** On the first reading of a replacement hour meter: the final value of the old one. */
  replacedGenHours: allowMissing(nonNegativeSchema),
});
export type MeterReading = z.infer<typeof meterReadingSchema>;

export type MeterValues = Record<MeterKind, number | null>;

export function isEmptyReading(values: MeterValues): boolean {
  return METER_KINDS.every((meterKind) => values[meterKind] === null);
}
