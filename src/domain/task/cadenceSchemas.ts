import * as z from 'zod';

import { calendarDateSchema } from '@/domain/fieldSchemas';
import {
  addFieldIssue,
  createOptionalNumberSchema,
  createRequiredNumberSchema,
  type NumberRules,
} from '@/domain/inputSchemas';
import { METER_KINDS, METER_VALUE_RULES, type MeterKind } from '@/domain/meter/meterReading';
import {
  getShortestGapDays,
  type Season,
  SEASONS,
  type SeasonStartMonths,
} from '@/domain/season/season';
import type { CalendarDate } from '@/utils/calendarDate';
import type { NumberSeparators } from '@/utils/parseNumber';
import { formatCount } from '@/utils/text';
import { DATE_UNITS, type DateUnit, MAX_DATE_UNIT_COUNT, type Task } from './task';

export interface MeterCadenceValues {
  meterKind: MeterKind;
  meterInterval: string;
  meterLead: string;
  lastDoneMeter: string;
}

export interface DateCadenceValues {
  dateInterval: string;
  dateUnit: DateUnit;
  fixedDueDate: CalendarDate | null;
  dateLeadDays: string;
}

export interface SeasonCadenceValues {
  seasons: Season[];
  seasonLeadDays: string;
}

/** Parses the form values of one cadence into the task fields with the same names. */
type CadenceSchema<Values> = z.ZodType<Pick<Task, keyof Values & keyof Task>, Values>;

const DATE_COUNT_RULES: NumberRules = { maxFractionDigits: 0, maxValue: MAX_DATE_UNIT_COUNT };

/** The element at index n is the fewest days that n consecutive months can have. */
const SHORTEST_MONTH_SPANS = [0, 28, 59, 89, 120, 150, 181, 212, 242, 273, 303, 334];
const SHORTEST_YEAR_SPAN = 365;

function getShortestSpanDays(interval: number, unit: DateUnit): number {
  if (unit === 'day') return interval;
  if (unit === 'year') return interval * SHORTEST_YEAR_SPAN;
  const yearCount = Math.floor(interval / 12);
  return yearCount * SHORTEST_YEAR_SPAN + (SHORTEST_MONTH_SPANS[interval % 12] ?? 0);
}

export function createMeterCadenceSchema(
  separators: NumberSeparators,
): CadenceSchema<MeterCadenceValues> {
  const intervalRules = { ...METER_VALUE_RULES, isPositive: true };
  return z
    .object({
      meterKind: z.enum(METER_KINDS),
      meterInterval: createRequiredNumberSchema(separators, intervalRules, 'Enter the interval'),
      meterLead: createOptionalNumberSchema(separators, METER_VALUE_RULES),
      lastDoneMeter: createOptionalNumberSchema(separators, METER_VALUE_RULES),
    })
    .superRefine(({ meterInterval, meterLead }, context) => {
      if (meterLead !== null && meterLead >= meterInterval) {
        addFieldIssue(context, 'meterLead', 'Enter less than the interval');
      }
    });
}

export function createDateCadenceSchema(
  separators: NumberSeparators,
): CadenceSchema<DateCadenceValues> {
  const intervalRules = { ...DATE_COUNT_RULES, isPositive: true };
  return z
    .object({
      dateInterval: createOptionalNumberSchema(separators, intervalRules),
      dateUnit: z.enum(DATE_UNITS),
      fixedDueDate: calendarDateSchema.nullable(),
      dateLeadDays: createOptionalNumberSchema(separators, DATE_COUNT_RULES),
    })
    .superRefine(({ dateInterval, dateUnit, fixedDueDate, dateLeadDays }, context) => {
      if (dateInterval === null && fixedDueDate === null) {
        addFieldIssue(context, 'dateInterval', 'Enter an interval or a due date');
      }
      if (dateInterval === null || dateLeadDays === null) return;
      const spanDays = getShortestSpanDays(dateInterval, dateUnit);
      if (dateLeadDays >= spanDays) {
        const message = `Enter less than the interval (${formatCount(spanDays, 'day')})`;
        addFieldIssue(context, 'dateLeadDays', message);
      }
    })
    .transform((fields) => (fields.dateInterval === null ? { ...fields, dateUnit: null } : fields));
}

export function createSeasonCadenceSchema(
  separators: NumberSeparators,
  startMonths: SeasonStartMonths,
): CadenceSchema<SeasonCadenceValues> {
  return z
    .object({
      seasons: z.array(z.enum(SEASONS)).min(1, 'Choose at least one season'),
      seasonLeadDays: createOptionalNumberSchema(separators, DATE_COUNT_RULES),
    })
    .superRefine(({ seasons, seasonLeadDays }, context) => {
      const gapDays = getShortestGapDays(seasons, startMonths);
      if (seasonLeadDays !== null && seasonLeadDays >= gapDays) {
        const message = `Enter less than the ${gapDays} days between due dates`;
        addFieldIssue(context, 'seasonLeadDays', message);
      }
    });
}
