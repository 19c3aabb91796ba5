import { formatList } from '@/utils/text';
import type { Rig } from './rig';
import { listLinkedTrailers } from './towing';

function formatTrailerNames(rigs: readonly Rig[], towVehicleId: string): string {
  return formatList(listLinkedTrailers(rigs, towVehicleId).map((trailer) => trailer.name));
}

/** Describes `unlinkTrailers`. Returns an empty string if the vehicle has no trailer. */
export function describeTrailerUnlink(rigs: readonly Rig[], towVehicleId: string): string {
  const names = formatTrailerNames(rigs, towVehicleId);
  return names && `${names} will no longer have a tow vehicle.`;
}

/** States that correcting a vehicle's reading changes no trailer. Empty if it has no trailer. */
export function describeUnchangedTrailers(rigs: readonly Rig[], towVehicleId: string): string {
  const names = formatTrailerNames(rigs, towVehicleId);
  return names && `Distance already added to ${names} doesn’t change.`;
}
