import * as z from 'zod';

import type { IdGenerator } from '@/domain/garage';
import { createRequiredNumberSchema } from '@/domain/inputSchemas';
import { isTrailer, type Rig } from '@/domain/rig/rig';
import { convertDistance } from '@/domain/units';
import type { CalendarDate } from '@/utils/calendarDate';
import type { Formatter } from '@/utils/formatter';
import type { NumberSeparators } from '@/utils/parseNumber';
import { getById } from '@/utils/records';
import { METER_VALUE_RULES, type MeterReading, type MeterValues } from './meterReading';
import { createCurrentReading } from './readingChanges';
import type { ReadingInput } from './readingConflicts';
import { createMeterInputsSchema, type MeterInputs, parseMeterInput } from './readingForm';
import { addTripDistance } from './towedDistance';

const DISTANCE_MODES = ['trip', 'total'] as const;

/** Whether the odometer field holds a distance to add or the new total. */
type DistanceMode = (typeof DISTANCE_MODES)[number];

export interface MeterUpdateContext {
  rig: Rig;
  /** The trailers that name `rig` as their tow vehicle. */
  trailers: Rig[];
  /** The result of `getTripStart` for `rig`. */
  tripStart: number;
  meterReadings: MeterReading[];
  separators: NumberSeparators;
  formatter: Formatter;
}

export interface MeterUpdateValues extends MeterInputs {
  distanceMode: DistanceMode;
  /** `distance` is `null` until the owner edits it, and follows the odometer field until then. */
  trips: { trailerId: string; isTowed: boolean; distance: string | null }[];
}

export interface MeterUpdate extends MeterValues {
  distanceMode: DistanceMode;
  trips: ({ isTowed: false } | { isTowed: true; trailerId: string; distance: number })[];
}

export function createMeterUpdateValues({ rig, trailers }: MeterUpdateContext): MeterUpdateValues {
  return {
    odometer: '',
    genHours: '',
    distanceMode: isTrailer(rig) ? 'trip' : 'total',
    trips: trailers.map(({ id }) => ({ trailerId: id, isTowed: false, distance: null })),
  };
}

/** Returns the distance driven up to `odometerText` in the unit of `trailer`, or "" if unknown. */
export function suggestTripDistance(
  { rig, tripStart, separators, formatter }: MeterUpdateContext,
  trailer: Rig,
  odometerText: string,
): string {
  const odometer = parseMeterInput(odometerText, separators);
  if (odometer === null || odometer < tripStart) return '';
  return formatter.formatNumber(
    convertDistance(odometer - tripStart, rig.odoUnit, trailer.odoUnit),
  );
}

export function createMeterUpdateSchema(
  context: MeterUpdateContext,
): z.ZodType<MeterUpdate, MeterUpdateValues> {
  const { trailers, separators } = context;
  const tripSchema = z.discriminatedUnion('isTowed', [
    z.object({ isTowed: z.literal(false) }),
    z.object({
      isTowed: z.literal(true),
      trailerId: z.string(),
      distance: createRequiredNumberSchema(
        separators,
        METER_VALUE_RULES,
        'Enter the distance towed',
      ),
    }),
  ]);

  function applySuggestions(values: MeterUpdateValues): MeterUpdateValues {
    const trips = values.trips.map((trip) => ({
      ...trip,
      distance:
        trip.distance ??
        suggestTripDistance(context, getById(trailers, trip.trailerId), values.odometer),
    }));
    return { ...values, trips };
  }

  return z.preprocess(
    applySuggestions,
    createMeterInputsSchema(separators).and(
      z.object({ distanceMode: z.enum(DISTANCE_MODES), trips: z.array(tripSchema) }),
    ),
  );
}

/** Returns the rig's new reading, followed by one for each trailer that was towed. */
export function createUpdateReadings(
  { rig, trailers, meterReadings }: MeterUpdateContext,
  { odometer, genHours, distanceMode, trips }: MeterUpdate,
  today: CalendarDate,
  createId: IdGenerator,
): ReadingInput[] {
  const createReading = (readRig: Rig, values: MeterValues): ReadingInput =>
    createCurrentReading(meterReadings, readRig, { id: createId(), ...values }, today);

  const isTrip = distanceMode === 'trip' && odometer !== null;
  const total = isTrip ? addTripDistance(meterReadings, rig, odometer) : odometer;
  const trailerReadings = trips
    .filter((trip) => trip.isTowed)
    .map(({ trailerId, distance }) => {
      const trailer = getById(trailers, trailerId);
      const trailerTotal = addTripDistance(meterReadings, trailer, distance);
      return createReading(trailer, { odometer: trailerTotal, genHours: null });
    });
  return [createReading(rig, { odometer: total, genHours }), ...trailerReadings];
}
