import * as z from 'zod';

import {
  allowMissing,
  calendarDateSchema,
  idSchema,
  nonNegativeSchema,
  photoPathSchema,
} from '@/domain/fieldSchemas';
import { DISTANCE_UNITS } from '@/domain/units';

export const RIG_TYPES = [
  'motorhome',
  'fifth_wheel',
  'travel_trailer',
  'tow_vehicle',
  'towed_car',
  'other',
] as const;
export type RigType = (typeof RIG_TYPES)[number];

export const RIG_TYPE_LABELS: Record<RigType, string> = {
  motorhome: 'Motorhome',
  fifth_wheel: 'Fifth-wheel',
  travel_trailer: 'Travel trailer',
  tow_vehicle: 'Tow vehicle',
  towed_car: 'Towed car',
  other: 'Other',
};

export const rigSchema = z.object({
  id: idSchema,
  name: z.string(),
  type: z.enum(RIG_TYPES),
  make: z.string(),
  model: z.string(),
  year: allowMissing(z.int()),
  vin: allowMissing(z.string()),
  odoUnit: z.enum(DISTANCE_UNITS),
  /** Applies only while the rig has no odometer reading. Use `getRigMeters` for the current value. */
  odometer: nonNegativeSchema,
  hasGenerator: z.boolean(),
  /** Applies only while the rig has no generator reading. */
  genHours: allowMissing(nonNegativeSchema),
  photoUri: allowMissing(photoPathSchema),
  towVehicleId: allowMissing(idSchema),
  createdAt: calendarDateSchema,
});
export type Rig = z.infer<typeof rigSchema>;

/** A trailer has no odometer: its distance meter counts the distance towed. */
export function isTrailer(rig: Pick<Rig, 'type'>): boolean {
  return rig.type === 'fifth_wheel' || rig.type === 'travel_trailer';
}
