import { setImmediate as flushPromises } from 'node:timers/promises';

import { createBackupHarness, FULL_GARAGE } from '@test/backupHarness';
import { buildGarage, buildTask } from '@test/builders';
import { createFakeDevice } from '@test/fakes/fakeDevice';
import type { Garage, GarageChange } from '@/domain/garage';
import type { CommitOrigin } from '@/lib/garageStore';
import { readSnapshot, writeSnapshot } from './snapshotFile';
import { startSnapshotUpdates } from './snapshotUpdates';

const addTask: GarageChange = (garage) => ({
  ...garage,
  tasks: [...garage.tasks, buildTask({ id: 'new-task' })],
});

async function startUpdates(garage?: Garage) {
  const { device, garageStore } = await createBackupHarness(garage);
  startSnapshotUpdates(device, garageStore);
  return {
    device,
    readTaskIds: async () => (await readSnapshot(device.files))?.garage.tasks.map(({ id }) => id),
    async commitChange(change: GarageChange, origin?: CommitOrigin) {
      await garageStore.commitChange(change, origin);
      await flushPromises();
    },
    async enterBackground() {
      device.lifecycle.emitEvent('background');
      await flushPromises();
    },
  };
}

it('writes an addition only when the app leaves the foreground', async () => {
  const { commitChange, enterBackground, readTaskIds } = await startUpdates(buildGarage());
  await enterBackground();

  await commitChange(addTask);
  expect(await readTaskIds()).toEqual([]);

  await enterBackground();
  expect(await readTaskIds()).toEqual(['new-task']);
});

it('writes immediately after a deletion', async () => {
  const { commitChange, readTaskIds } = await startUpdates(FULL_GARAGE);

  await commitChange((garage) => ({ ...garage, tasks: garage.tasks.slice(0, 1) }));

  expect(await readTaskIds()).toEqual(['task-1']);
});

it('writes immediately after an import', async () => {
  const { commitChange, readTaskIds } = await startUpdates(buildGarage());

  await commitChange(addTask, 'import');

  expect(await readTaskIds()).toEqual(['new-task']);
});

it('keeps one file and does not rewrite it without changes', async () => {
  const { commitChange, device, enterBackground } = await startUpdates(buildGarage());
  await enterBackground();
  await commitChange(addTask);

  await enterBackground();
  await enterBackground();

  expect([...device.files.contents.keys()]).toEqual(['document/snapshots/2.json']);
});

it('writes nothing on a fresh install', async () => {
  const { device, enterBackground } = await startUpdates();

  await enterBackground();

  expect(device.files.contents.size).toBe(0);
});

it('retries a failed write when the app next leaves the foreground', async () => {
  const { commitChange, device, enterBackground, readTaskIds } = await startUpdates(buildGarage());
  await enterBackground();
  device.faults.failMethod('writeFile');
  await commitChange(addTask, 'import');
  device.faults.clearFaults();

  await enterBackground();

  expect(await readTaskIds()).toEqual(['new-task']);
});

it('leaves a complete snapshot after a crash at any call of a rewrite', async () => {
  const oldGarage = buildGarage();
  let status = 'rejected';

  for (let callIndex = 0; status === 'rejected'; callIndex++) {
    const { clock, faults, files } = createFakeDevice();
    await writeSnapshot(files, oldGarage, clock.getNow());
    faults.crashAtCall(callIndex);
    [{ status }] = await Promise.allSettled([writeSnapshot(files, FULL_GARAGE, clock.getNow())]);
    faults.clearFaults();

    expect([oldGarage, FULL_GARAGE]).toContainEqual((await readSnapshot(files))?.garage);
  }
});
