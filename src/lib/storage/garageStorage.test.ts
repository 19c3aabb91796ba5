import { buildGarage, buildMeterReading, buildServiceEntry, buildTask } from '@test/builders';
import { FakeStorage } from '@test/fakes/fakeStorage';
import { MAX_CHUNK_LENGTH } from './chunks';
import { createGarageStorage } from './garageStorage';

async function createSavedStorage(garage = buildGarage()) {
  const storage = new FakeStorage();
  const garageStorage = createGarageStorage(storage);
  await garageStorage.saveGarage(garage);
  storage.faults.calls.length = 0;
  return { storage, garageStorage, garage };
}

/** Makes a write of the manifest reject after it has changed the cached value, as on iOS. */
function failManifestFlush(storage: FakeStorage) {
  const setItem = storage.setItem.bind(storage);
  storage.setItem = async (key, value) => {
    await setItem(key, value);
    await storage.faults.recordCall('flush', key);
  };
  storage.faults.failWhen((method, key) => method === 'flush' && key === 'manifest');
}

const reloadGarage = (storage) => createGarageStorage(storage).loadGarage();

const addRecords = (garage) => ({
  ...garage,
  tasks: [buildTask()],
  meterReadings: [buildMeterReading({ odometer: 45_100 })],
  serviceEntries: [buildServiceEntry({ notes: 'x'.repeat(MAX_CHUNK_LENGTH) })],
});

it('loads null from empty storage', async () => {
  expect(await reloadGarage(new FakeStorage())).toBeNull();
});

it('writes only the changed collection, then the manifest, then removes the old revision', async () => {
  const { storage, garageStorage, garage } = await createSavedStorage();

  await garageStorage.saveGarage({ ...garage, tasks: [buildTask()] });

  expect(storage.faults.calls.slice(1)).toEqual([
    'setItem tasks/2/0',
    'setItem manifest',
    'removeItem tasks/1/0',
  ]);
});

it('reloads all or none of a multi-collection change after a crash at any call', async () => {
  const reference = await createSavedStorage();
  await reference.garageStorage.saveGarage(addRecords(reference.garage));
  const { calls } = reference.storage.faults;

  for (const callIndex of calls.keys()) {
    const { storage, garageStorage, garage } = await createSavedStorage();
    storage.faults.crashAtCall(callIndex);
    await Promise.allSettled([garageStorage.saveGarage(addRecords(garage))]);
    storage.faults.clearFaults();

    const isCommitted = callIndex > calls.indexOf('setItem manifest');
    expect(await reloadGarage(storage)).toEqual(isCommitted ? addRecords(garage) : garage);
  }
});

it('rolls back a manifest whose failed write remains in the iOS cache', async () => {
  const { storage, garageStorage, garage } = await createSavedStorage();
  failManifestFlush(storage);

  await expect(garageStorage.saveGarage(addRecords(garage))).rejects.toThrow();

  expect(await reloadGarage(storage)).toEqual(garage);
});

it('removes the manifest of a first save whose failed write remains in the iOS cache', async () => {
  const storage = new FakeStorage();
  failManifestFlush(storage);

  await expect(createGarageStorage(storage).saveGarage(buildGarage())).rejects.toThrow();

  expect(await reloadGarage(storage)).toBeNull();
});

it('resolves a save that changes no collection', async () => {
  const { garageStorage, garage } = await createSavedStorage();

  await expect(garageStorage.saveGarage({ ...garage })).resolves.toBeUndefined();
});

it('resolves a committed save whose removal of the old revision fails', async () => {
  const { storage, garageStorage, garage } = await createSavedStorage();
  storage.faults.failMethod('removeItem');

  await expect(garageStorage.saveGarage(addRecords(garage))).resolves.toBeUndefined();
});

it('removes the chunks of a failed save during the next save', async () => {
  const { storage, garageStorage, garage } = await createSavedStorage();
  const keyCount = storage.values.size;
  storage.faults.failWhen((_, key) => key === 'manifest');
  await Promise.allSettled([garageStorage.saveGarage(addRecords(garage))]);
  storage.faults.clearFaults();

  await garageStorage.saveGarage({ ...garage, tasks: [buildTask()] });

  expect(storage.values.size).toBe(keyCount);
});

it('stores a 5 MB collection in values under 500 KB', async () => {
  const serviceEntries = Array.from({ length: 1700 }, (_, index) =>
    buildServiceEntry({ id: `service-${index}`, notes: '€'.repeat(1000) }),
  );
  const { storage, garage } = await createSavedStorage(buildGarage({ serviceEntries }));

  const byteCounts = [...storage.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(500_000);
  expect(await reloadGarage(storage)).toEqual(garage);
});

it.each(['', 'x'])(
  'keeps surrogate pairs whole at a chunk boundary (prefix "%s")',
  async (prefix) => {
    const serviceEntries = [buildServiceEntry({ notes: prefix + '🚐'.repeat(MAX_CHUNK_LENGTH) })];
    const { storage, garage } = await createSavedStorage(buildGarage({ serviceEntries }));

    expect(await reloadGarage(storage)).toEqual(garage);
  },
);

it.each([
  ['invalid JSON', 'rigs/1/0', '[{"id":'],
  ['a record that fails its schema', 'rigs/1/0', '[{"id":"rig-1"}]'],
  ['an empty chunk', 'rigs/1/0', ''],
  ['an invalid manifest', 'manifest', '{"version":1}'],
])('rejects %s and leaves storage unchanged', async (_, key, value) => {
  const { storage } = await createSavedStorage();
  storage.values.set(key, value);
  const expectedValues = new Map(storage.values);

  await expect(reloadGarage(storage)).rejects.toThrow();

  expect(storage.values).toEqual(expectedValues);
});

it('names a newer store version as the cause', async () => {
  const { storage } = await createSavedStorage();
  storage.values.set('manifest', '{"version":2}');

  await expect(reloadGarage(storage)).rejects.toThrow('newer version of Chockbook');
});
