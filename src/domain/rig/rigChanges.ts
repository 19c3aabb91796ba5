import { COLLECTION_NAMES, type Garage } from '@/domain/garage';
import type { MeterKind, MeterValues } from '@/domain/meter/meterReading';
import type { RigMeters } from '@/domain/meter/rigMeters';
import { collectIds, findById, removeRecords, upsertRecord } from '@/utils/records';
import { isTrailer, type Rig } from './rig';
import { selectRigRecords } from './rigRecords';
import { unlinkTrailers } from './towing';

/** Adds or updates `rig`. An update keeps the stored meter values, which only a reading changes. */
export function saveRig(garage: Garage, rig: Rig): Garage {
  const { odometer, genHours } = findById(garage.rigs, rig.id) ?? rig;
  const rigs = upsertRecord(garage.rigs, { ...rig, odometer, genHours });
  return { ...garage, rigs: isTrailer(rig) ? unlinkTrailers(rigs, rig.id) : rigs };
}

/** Returns `values` with `null` for each meter that equals its value in `currentMeters`. */
export function selectChangedMeters(
  values: RigMeters,
  currentMeters: RigMeters | undefined,
): MeterValues {
  const getChangedValue = (meterKind: MeterKind): number | null =>
    values[meterKind] === currentMeters?.[meterKind] ? null : values[meterKind];
  return { odometer: getChangedValue('odometer'), genHours: getChangedValue('genHours') };
}

/** Deletes the rig and its records. A trailer that it towed loses only its `towVehicleId`. */
export function deleteRig(garage: Garage, rigId: string): Garage {
  const rigRecords = selectRigRecords(garage, rigId);
  return COLLECTION_NAMES.reduce(
    (result, name) => {
      const deletedIds = collectIds(rigRecords[name]);
      const records = removeRecords<{ id: string }>(result[name], ({ id }) => deletedIds.has(id));
      return { ...result, [name]: records };
    },
    { ...garage, rigs: unlinkTrailers(garage.rigs, rigId) },
  );
}
