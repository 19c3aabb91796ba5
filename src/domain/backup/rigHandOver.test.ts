import { FULL_GARAGE } from '@test/backupHarness';
import {
  buildChecklistRun,
  buildChecklistTemplate,
  buildGarage,
  buildServiceEntry,
  buildSettings,
  buildTask,
  TODAY,
} from '@test/builders';
import { createFakeDevice } from '@test/fakes/fakeDevice';
import { createEmptyGarage } from '@/domain/garage';
import { selectRigRecords } from '@/domain/rig/rigRecords';
import { DEFAULT_START_MONTHS } from '@/domain/settings/settings';
import { listTaskStatuses } from '@/domain/task/taskStatus';
import { checkIntegrity } from './checkIntegrity';
import { exportRig, importRig } from './rigHandOver';

const { createId } = createFakeDevice();
const rigGarage = exportRig(FULL_GARAGE, 'rig-1', { includesCosts: true });
const emptyGarage = createEmptyGarage(FULL_GARAGE.settings);

describe('exportRig', () => {
  it('contains nothing of another rig, including the tow vehicle’s ID', () => {
    expect(JSON.stringify(rigGarage)).not.toMatch(/rig-2|Truck|Fuel filter|98000|8050/);
  });

  it('keeps costs and receipts if includesCosts is true', () => {
    expect(rigGarage).toMatchObject({
      serviceEntries: [{ costCents: 48_765 }],
      receiptPhotos: [{ id: 'photo-1' }],
    });
  });

  it('removes only costs and receipts if includesCosts is false', () => {
    expect(exportRig(FULL_GARAGE, 'rig-1', { includesCosts: false })).toEqual({
      ...rigGarage,
      serviceEntries: [{ ...rigGarage.serviceEntries[0], costCents: 0 }],
      receiptPhotos: [],
    });
  });

  it('redacts a price in free text if includesCosts is false', () => {
    const text = 'Filter $12.99';
    const garage = buildGarage({
      serviceEntries: [buildServiceEntry({ parts: text, notes: 'Labor: 87.50' })],
      tasks: [buildTask({ notes: text })],
      checklistTemplates: [buildChecklistTemplate({ items: [{ id: 'item-1', text, order: 0 }] })],
      checklistRuns: [buildChecklistRun({ items: [{ text, done: true, note: text }] })],
    });

    const exported = exportRig(garage, 'rig-1', { includesCosts: false });

    expect(JSON.stringify(exported)).not.toMatch(/12\.99|87\.50/);
  });
});

describe('importRig', () => {
  it('keeps the records and settings of a buyer whose IDs equal the seller’s', () => {
    const buyerGarage = { ...FULL_GARAGE, settings: buildSettings() };

    const garage = importRig(buyerGarage, rigGarage, createId);

    expect(() => checkIntegrity(garage)).not.toThrow();
    expect(garage.settings).toBe(buyerGarage.settings);
    expect(selectRigRecords(garage, 'rig-1')).toEqual(selectRigRecords(buyerGarage, 'rig-1'));
  });

  it('replaces every ID, including references to deleted records', () => {
    const garage = importRig(emptyGarage, rigGarage, createId);

    expect(JSON.stringify(garage)).not.toMatch(/"(?!id-)[a-z]+-\d"|"deleted-/);
  });

  it('clears a towVehicleId in the file, which could match a rig of the buyer', () => {
    const rigs = [{ ...rigGarage.rigs[0], towVehicleId: 'rig-1' }];

    const garage = importRig(emptyGarage, { ...rigGarage, rigs }, createId);

    expect(garage.rigs[0].towVehicleId).toBeNull();
  });

  it('keeps the links between records', () => {
    const garage = importRig(emptyGarage, rigGarage, createId);

    expect(garage.serviceEntries[0].taskIds).toContain(garage.tasks[0].id);
    expect(garage.tasks[0].baselineServiceId).toBe(garage.serviceEntries[0].id);
    expect(garage.checklistRuns[0].templateId).toBe(garage.checklistTemplates[0].id);
  });

  it('keeps the status and due value of every cadence', () => {
    const [imported] = listTaskStatuses(importRig(emptyGarage, rigGarage, createId), TODAY);

    expect(imported.cadences).toEqual(listTaskStatuses(rigGarage, TODAY)[0].cadences);
  });

  it('derives lastSeasonDone from the buyer’s season months', () => {
    const settings = buildSettings({ seasonStartMonths: DEFAULT_START_MONTHS.south });

    const { tasks } = importRig(buildGarage({ settings }), rigGarage, createId);

    expect(tasks[0].lastSeasonDone).toBe('2025-winter');
  });

  it('keeps the identity of a collection to which it adds nothing', () => {
    const truckGarage = exportRig(FULL_GARAGE, 'rig-2', { includesCosts: true });

    expect(importRig(FULL_GARAGE, truckGarage, createId).tires).toBe(FULL_GARAGE.tires);
  });
});
