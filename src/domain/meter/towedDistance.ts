import type { Rig } from '@/domain/rig/rig';
import { roundToTenths } from '@/utils/numbers';
import type { MeterReading } from './meterReading';
import { listRigReadings } from './readingHistory';
import { getRigMeters } from './rigMeters';

/**
 * Returns the odometer value from which the distance offered to a trailer is measured: the latest
 * reading that is not a service's, because logging a service offers none. If the odometer was
 * replaced since then, the result is on the new odometer's scale and can be negative.
 */
export function getTripStart(readings: readonly MeterReading[], towVehicle: Rig): number {
  let tripStart = towVehicle.odometer;
  for (const { odometer, replacedOdometer, serviceId } of listRigReadings(
    readings,
    towVehicle.id,
  )) {
    if (odometer === null) continue;
    if (serviceId === null) tripStart = odometer;
    else if (replacedOdometer !== null) tripStart += odometer - replacedOdometer;
  }
  return tripStart;
}

/** Returns the distance towed of `trailer` after a trip of `tripDistance`. */
export function addTripDistance(
  readings: readonly MeterReading[],
  trailer: Rig,
  tripDistance: number,
): number {
  return roundToTenths(getRigMeters(readings, trailer).odometer + tripDistance);
}
