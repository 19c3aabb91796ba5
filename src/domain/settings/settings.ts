import * as z from 'zod';

import { currencySchema } from '@/domain/fieldSchemas';
import { areStartMonthsInOrder, SEASONS, type SeasonStartMonths } from '@/domain/season/season';
import { DISTANCE_UNITS, PRESSURE_UNITS } from '@/domain/units';
import type { Locale } from '@/utils/formatter';

const HEMISPHERES = ['north', 'south'] as const;
export type Hemisphere = (typeof HEMISPHERES)[number];

export const HEMISPHERE_LABELS: Record<Hemisphere, string> = {
  north: 'Northern',
  south: 'Southern',
};

export const DEFAULT_START_MONTHS: Record<Hemisphere, SeasonStartMonths> = {
  north: { spring: 3, summer: 6, fall: 9, winter: 12 },
  south: { spring: 9, summer: 12, fall: 3, winter: 6 },
};

const MILE_REGIONS = ['US', 'GB', 'PR', 'LR', 'MM'];
const PSI_REGIONS = [...MILE_REGIONS, 'CA', 'MX', 'AU', 'NZ', 'IE'];
const SOUTHERN_REGIONS = 'AR AU BO BR BW CL LS MG MZ NA NZ PE PY SZ UY ZA ZM ZW'.split(' ');

export const settingsSchema = z.object({
  hemisphere: z.enum(HEMISPHERES),
  seasonStartMonths: z
    .record(z.enum(SEASONS), z.int().min(1).max(12))
    .refine(areStartMonthsInOrder, 'Give each season a different month, in order around the year'),
  reminderHour: z.int().min(0).max(23),
  currency: currencySchema,
  distanceUnit: z.enum(DISTANCE_UNITS),
  pressureUnit: z.enum(PRESSURE_UNITS),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Returns the first-run settings for the region of `locale`. */
export function createDefaultSettings(locale: Locale): Settings {
  const regionCode = locale.regionCode ?? 'US';
  const hemisphere = SOUTHERN_REGIONS.includes(regionCode) ? 'south' : 'north';
  return {
    hemisphere,
    seasonStartMonths: DEFAULT_START_MONTHS[hemisphere],
    reminderHour: 9,
    currency: locale.currencyCode ?? 'USD',
    distanceUnit: MILE_REGIONS.includes(regionCode) ? 'mi' : 'km',
    pressureUnit: PSI_REGIONS.includes(regionCode) ? 'psi' : 'kpa',
  };
}
