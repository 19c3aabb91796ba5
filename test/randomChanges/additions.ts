import { exportRig, importRig } from '@/domain/backup/rigHandOver';
import { startRun } from '@/domain/checklist/checklistRuns';
import { saveTemplate } from '@/domain/checklist/checklistTemplates';
import { createFormItem } from '@/domain/checklist/templateForm';
import { addImportedEntries } from '@/domain/csv/importChanges';
import { saveReading } from '@/domain/meter/readingChanges';
import { createPhotoPath } from '@/domain/photo/photoPaths';
import { saveRig } from '@/domain/rig/rigChanges';
import { listTowVehicles } from '@/domain/rig/towing';
import { selectRigRecords } from '@/domain/rig/rigRecords';
import { copyToRig } from '@/domain/rigCopy/copyToRig';
import { createServiceEntry } from '@/domain/service/serviceChanges';
import { saveTask } from '@/domain/task/taskChanges';
import { addPressureReadings } from '@/domain/tire/pressureChanges';
import { addTire } from '@/domain/tire/tireChanges';
import { toLocalDate } from '@/utils/calendarDate';
import { buildMeterReading, buildRig, buildServiceEntry, buildTask, buildTire } from '../builders';
import { bindRecord, type RandomChange } from './changeInput';

export const ADDITIONS: Record<string, RandomChange> = {
  addRig(garage, { createId, text, rigType, isEnabled }) {
    const rig = buildRig({
      id: createId(),
      name: text,
      type: rigType,
      hasGenerator: isEnabled,
      photoUri: isEnabled ? createPhotoPath(createId) : null,
      towVehicleId: listTowVehicles(garage.rigs, undefined)[0]?.id,
    });
    return saveRig(garage, rig);
  },

  addReading: bindRecord('rigs', (garage, rig, { createId, date, amount, decreaseCauses }) => {
    const reading = buildMeterReading({ id: createId(), rigId: rig.id, date, odometer: amount });
    return saveReading(garage, reading, decreaseCauses);
  }),

  addTask: bindRecord('rigs', (garage, rig, { createId, text, date, amount, isEnabled }) => {
    const task = buildTask({
      id: createId(),
      rigId: rig.id,
      title: text,
      meterInterval: amount,
      lastDoneMeter: amount,
      dateInterval: 6,
      fixedDueDate: isEnabled ? date : null,
      seasons: ['fall'],
    });
    return saveTask(garage, task, task);
  }),

  addService: bindRecord('rigs', (garage, rig, input) => {
    const { createId, text, date, amount, decreaseCauses } = input;
    const entry = buildServiceEntry({
      id: createId(),
      rigId: rig.id,
      date,
      taskIds: selectRigRecords(garage, rig.id).tasks.map((task) => task.id),
      odometer: amount,
      genHours: rig.hasGenerator ? amount : null,
      notes: text,
      costCents: Math.round(amount * 100),
    });
    const photos = [{ fileUri: createPhotoPath(createId), width: 1500, height: 2000 }];
    return createServiceEntry(
      garage,
      { entry, photos, nextDueDates: {}, decreaseCauses },
      createId,
    );
  }),

  importEntries: bindRecord('rigs', (garage, rig, { createId, text }) =>
    addImportedEntries(garage, [buildServiceEntry({ id: createId(), rigId: rig.id, shop: text })]),
  ),

  addTire: bindRecord('rigs', (garage, rig, { createId, text }) =>
    addTire(garage, buildTire({ id: createId(), rigId: rig.id, position: text })),
  ),

  addPressure: bindRecord('tires', (garage, tire, { createId, date, amount, isEnabled }) => {
    const check = { date, cold: isEnabled, measurements: [{ tireId: tire.id, psi: amount / 7 }] };
    return addPressureReadings(garage, check, toLocalDate(date), createId);
  }),

  addTemplate: bindRecord('rigs', (garage, rig, { createId, text }) => {
    const items = [createFormItem('Stow chocks'), createFormItem(text)];
    const values = { id: createId(), rigId: rig.id, kind: 'other' as const, name: text, items };
    return saveTemplate(garage, values, createId);
  }),

  startRun: bindRecord('checklistTemplates', (garage, template, { createId, date }) => {
    const startedAt = toLocalDate(date).toISOString();
    return startRun(garage, { id: createId(), templateId: template.id, startedAt });
  }),

  copyToRig: bindRecord('rigs', (garage, sourceRig, { createId, date }) => {
    const options = { sourceRig, targetRig: garage.rigs.at(-1)!, today: date, createId };
    return copyToRig(garage, selectRigRecords(garage, sourceRig.id), options);
  }),

  importRig: bindRecord('rigs', (garage, rig, { createId, isEnabled }) =>
    importRig(garage, exportRig(garage, rig.id, { includesCosts: isEnabled }), createId),
  ),
};
