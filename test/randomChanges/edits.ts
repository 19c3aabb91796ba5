import {
  discardRun,
  finishRun,
  setRunItemNote,
  toggleRunItem,
} from '@/domain/checklist/checklistRuns';
import { deleteTemplate } from '@/domain/checklist/checklistTemplates';
import type { CollectionName, Garage } from '@/domain/garage';
import { deleteReading, saveReading } from '@/domain/meter/readingChanges';
import { deleteRig, saveRig } from '@/domain/rig/rigChanges';
import { convertRigDistances } from '@/domain/rig/unitConversion';
import { deleteServiceEntries, updateServiceEntry } from '@/domain/service/serviceChanges';
import { DEFAULT_START_MONTHS } from '@/domain/settings/settings';
import { updateSettings } from '@/domain/settings/settingsChanges';
import { deleteTask, setTaskArchived, skipSeason } from '@/domain/task/taskChanges';
import { correctPressureReading, deletePressureReading } from '@/domain/tire/pressureChanges';
import { deleteTire, replaceTire, restoreTire } from '@/domain/tire/tireChanges';
import { toLocalDate } from '@/utils/calendarDate';
import { bindRecord, type RandomChange } from './changeInput';

function bindRecordId(name: CollectionName, change: (garage: Garage, id: string) => Garage) {
  return bindRecord(name, (garage, record) => change(garage, record.id));
}

export const EDITS: Record<string, RandomChange> = {
  changeHemisphere(garage, { isEnabled }) {
    const hemisphere = isEnabled ? 'south' : 'north';
    return updateSettings(garage, {
      hemisphere,
      seasonStartMonths: DEFAULT_START_MONTHS[hemisphere],
    });
  },
  editRig: bindRecord('rigs', (garage, rig, { rigType, isEnabled }) =>
    saveRig(garage, { ...rig, type: rigType, hasGenerator: isEnabled }),
  ),
  convertDistances: bindRecord('rigs', (garage, rig) =>
    convertRigDistances(garage, rig.id, rig.odoUnit === 'mi' ? 'km' : 'mi'),
  ),
  editReading: bindRecord('meterReadings', (garage, reading, { amount, decreaseCauses }) =>
    saveReading(garage, { ...reading, odometer: amount }, decreaseCauses),
  ),
  editService: bindRecord('serviceEntries', (garage, original, input) => {
    const { createId, date, amount, isEnabled, decreaseCauses } = input;
    const entry = { ...original, date, odometer: isEnabled ? amount : null };
    return updateServiceEntry(
      garage,
      { entry, photos: [], nextDueDates: {}, decreaseCauses },
      createId,
    );
  }),
  skipSeason: bindRecord('tasks', (garage, task, { date }) => skipSeason(garage, task.id, date)),
  archiveTask: bindRecord('tasks', (garage, task) =>
    setTaskArchived(garage, task.id, !task.archived),
  ),
  replaceTire: bindRecord('tires', (garage, tire, { createId, date }) =>
    replaceTire(garage, tire.id, { ...tire, id: createId() }, date),
  ),
  editPressure: bindRecord('pressureReadings', (garage, reading, { date, amount }) =>
    correctPressureReading(garage, reading, { date, cold: true, psi: amount }, toLocalDate(date)),
  ),
  editRunItem: bindRecord('checklistRuns', (garage, run, { text }) => {
    const itemKey = { runId: run.id, itemIndex: 0 };
    return setRunItemNote(toggleRunItem(garage, itemKey), itemKey, text);
  }),
  finishRun: bindRecord('checklistRuns', (garage, run, { date }) =>
    finishRun(garage, run.id, toLocalDate(date).toISOString()),
  ),
  restoreTire: bindRecordId('tires', restoreTire),
  deleteRig: bindRecordId('rigs', deleteRig),
  deleteReading: bindRecordId('meterReadings', deleteReading),
  deleteTask: bindRecordId('tasks', deleteTask),
  deleteService: bindRecordId('serviceEntries', (garage, id) => deleteServiceEntries(garage, [id])),
  deleteTire: bindRecordId('tires', deleteTire),
  deletePressure: bindRecordId('pressureReadings', deletePressureReading),
  deleteTemplate: bindRecordId('checklistTemplates', deleteTemplate),
  discardRun: bindRecordId('checklistRuns', discardRun),
};
