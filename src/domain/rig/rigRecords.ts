import type { GarageRecords } from '@/domain/garage';
import { collectIds } from '@/utils/records';

/** Returns the rig with `rigId` and every record that belongs to it. */
export function selectRigRecords(records: GarageRecords, rigId: string): GarageRecords {
  const belongsToRig = (record: { rigId: string }): boolean => record.rigId === rigId;
  const serviceEntries = records.serviceEntries.filter(belongsToRig);
  const tires = records.tires.filter(belongsToRig);
  const serviceIds = collectIds(serviceEntries);
  const tireIds = collectIds(tires);

  return {
    rigs: records.rigs.filter((rig) => rig.id === rigId),
    meterReadings: records.meterReadings.filter(belongsToRig),
    tasks: records.tasks.filter(belongsToRig),
    serviceEntries,
    receiptPhotos: records.receiptPhotos.filter((photo) => serviceIds.has(photo.serviceId)),
    tires,
    pressureReadings: records.pressureReadings.filter((reading) => tireIds.has(reading.tireId)),
    checklistTemplates: records.checklistTemplates.filter(belongsToRig),
    checklistRuns: records.checklistRuns.filter(belongsToRig),
  };
}
