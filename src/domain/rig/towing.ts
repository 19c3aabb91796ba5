import { mapRecords } from '@/utils/records';
import { isTrailer, type Rig } from './rig';

/** Returns the rigs that can be named as the tow vehicle of the rig with `trailerId`. */
export function listTowVehicles(rigs: readonly Rig[], trailerId: string | undefined): Rig[] {
  return rigs.filter((rig) => rig.id !== trailerId && !isTrailer(rig));
}

export function listLinkedTrailers(rigs: readonly Rig[], towVehicleId: string): Rig[] {
  return rigs.filter((rig) => rig.towVehicleId === towVehicleId && isTrailer(rig));
}

export function unlinkTrailers(rigs: Rig[], towVehicleId: string): Rig[] {
  return mapRecords(rigs, (rig) =>
    rig.towVehicleId === towVehicleId ? { ...rig, towVehicleId: null } : rig,
  );
}
