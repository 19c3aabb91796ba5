import { buildGarage, buildRig, buildSettings } from '@test/builders';
import { createFakeDevice } from '@test/fakes/fakeDevice';
import fullBackup from '@test/fixtures/backup/version-1.json';
import storeFixture from '@test/fixtures/store/version-1.json';
import { storeGarage } from '@test/storeGarage';
import { createGarageStore } from './garageStore';

async function createLoadedStore(device = createFakeDevice()) {
  const store = createGarageStore(device);
  await store.loadGarage();
  return { device, store };
}

const addRig = (rig) => (garage) => ({ ...garage, rigs: [...garage.rigs, rig] });

it('applies concurrent commits in order', async () => {
  const { store } = await createLoadedStore();

  await Promise.all(['a', 'b'].map((id) => store.commitChange(addRig(buildRig({ id })))));

  expect(store.getGarage().rigs.map((rig) => rig.id)).toEqual(['a', 'b']);
});

it('keeps the previous state when the write fails', async () => {
  const { store, device } = await createLoadedStore();
  device.faults.failMethod('setItem');

  await expect(store.commitChange(addRig(buildRig()))).rejects.toThrow();

  expect(store.getGarage().rigs).toEqual([]);
});

it('rejects a record that the next load would reject', async () => {
  const { store, device } = await createLoadedStore();

  await expect(store.commitChange(addRig({ ...buildRig(), odometer: NaN }))).rejects.toThrow();

  expect(device.storage.values.size).toBe(0);
});

it('rejects settings that the next load would reject', async () => {
  const { store } = await createLoadedStore();
  const settings = buildSettings({ reminderHour: 24 });

  await expect(store.commitChange((garage) => ({ ...garage, settings }))).rejects.toThrow(
    'reminderHour',
  );
});

it('rejects a commit after a failed load', async () => {
  const device = createFakeDevice();
  device.storage.values.set('manifest', '{');
  const { store } = await createLoadedStore(device);

  await expect(store.commitChange(addRig(buildRig()))).rejects.toThrow('received "failed"');
});

it('loads every value of the version 1 store fixture', async () => {
  const { format, version, scope, exportedAt, files, ...expectedGarage } = fullBackup;
  const device = createFakeDevice();
  await device.storage.multiSet(Object.entries(storeFixture));

  const { store } = await createLoadedStore(device);

  expect(store.getGarage()).toMatchObject(expectedGarage);
});

it('ignores a recovery that is queued after a successful retry', async () => {
  const device = createFakeDevice();
  await storeGarage(device, buildGarage());
  device.faults.failAtCall(0);
  const { store } = await createLoadedStore(device);

  await Promise.all([store.loadGarage(), store.recoverGarage()]);

  expect(store.getGarage()).toEqual(buildGarage());
});
