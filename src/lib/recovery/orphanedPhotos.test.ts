import { setImmediate as flushPromises } from 'node:timers/promises';

import { FULL_GARAGE } from '@test/backupHarness';
import { buildGarage } from '@test/builders';
import { createFakeDevice, type FakeDevice } from '@test/fakes/fakeDevice';
import { storeGarage } from '@test/storeGarage';
import { toDocumentLocation } from '@/device/fileStore';
import type { Garage } from '@/domain/garage';
import { createAppServices, startAppServices } from '@/lib/appServices';
import { readDraftPhotoPaths } from '@/lib/serviceDraft';
import { writeSnapshot } from './snapshotFile';

jest.mock('@/lib/serviceDraft', () => ({ readDraftPhotoPaths: jest.fn(async () => []) }));

let stopServices: () => void;
afterEach(() => stopServices());

async function createDeviceWithOrphan(garage?: Garage) {
  const device = createFakeDevice();
  if (garage) await storeGarage(device, garage);
  await device.files.writeText(toDocumentLocation('photos/orphan.jpg'), 'JPEG');
  return device;
}

function startServices(device: FakeDevice) {
  const services = createAppServices(device);
  stopServices = startAppServices(services);
  return services;
}

async function listPhotoNames(device: FakeDevice) {
  await flushPromises();
  return device.files.listFileNames(toDocumentLocation('photos'));
}

it('deletes only the files that no record refers to', async () => {
  const device = await createDeviceWithOrphan(FULL_GARAGE);

  startServices(device);

  expect(await listPhotoNames(device)).toEqual(['rig-1.jpg', 'photo-1.jpg']);
});

it('keeps the photos of a stored service draft', async () => {
  const device = await createDeviceWithOrphan(FULL_GARAGE);
  jest.mocked(readDraftPhotoPaths).mockResolvedValueOnce(['photos/orphan.jpg']);

  startServices(device);

  expect(await listPhotoNames(device)).toContain('orphan.jpg');
});

it('keeps a photo that is written as soon as the garage has loaded', async () => {
  const device = await createDeviceWithOrphan(FULL_GARAGE);

  await startServices(device).garageStore.waitForCommits();
  await device.files.writeText(toDocumentLocation('photos/unsaved.jpg'), 'JPEG');

  expect(await listPhotoNames(device)).toContain('unsaved.jpg');
});

it.each([
  ['no manifest', undefined],
  ['no rigs', buildGarage({ rigs: [] })],
])('deletes nothing if the store has %s', async (_, garage) => {
  const device = await createDeviceWithOrphan(garage);

  startServices(device);

  expect(await listPhotoNames(device)).toEqual(['orphan.jpg']);
});

it('deletes nothing after a failed load and a recovery', async () => {
  const device = await createDeviceWithOrphan();
  await writeSnapshot(device.files, buildGarage(), device.clock.getNow());
  const { garageStore } = startServices(device);
  await flushPromises();

  await garageStore.recoverGarage();

  expect(await listPhotoNames(device)).toEqual(['orphan.jpg']);
});
