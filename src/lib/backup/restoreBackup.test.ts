import {
  createBackupHarness,
  decodeJson,
  encodeJson,
  FULL_GARAGE,
  loadBackupHarness,
} from '@test/backupHarness';
import {
  buildGarage,
  buildJobContext,
  buildReceiptPhoto,
  buildRig,
  buildServiceEntry,
} from '@test/builders';
import type { FakeDevice } from '@test/fakes/fakeDevice';
import fullBackup from '@test/fixtures/backup/version-1.json';
import { exportRig } from '@/domain/backup/rigHandOver';
import { JobCancelledError } from '@/lib/job';
import { deleteRemovedPhotos } from '@/lib/photos/photoCleanup';

const BACKUP_PHOTOS = fullBackup.files.map((file) => file.base64);
const BACKUP_FILES = {
  garage: encodeJson(fullBackup),
  rig: encodeJson({
    ...fullBackup,
    ...exportRig(FULL_GARAGE, 'rig-1', { includesCosts: true }),
    scope: 'rig',
  }),
};

/** Shares IDs and the path "photos/photo-1.jpg" with the backup. */
const PRESENT_GARAGE = buildGarage({
  rigs: [buildRig({ name: 'Old Faithful', photoUri: 'photos/present.jpg' })],
  serviceEntries: [buildServiceEntry()],
  receiptPhotos: [buildReceiptPhoto()],
});

async function readStateAfterRestart(device: FakeDevice) {
  device.faults.clearFaults();
  const { garageStore, readPhotos } = await loadBackupHarness(device);
  return { garage: garageStore.getGarage(), photos: await readPhotos() };
}

it('restores the version 1 fixture and exports every value of it again', async () => {
  const { exportFile, restoreFile } = await createBackupHarness();

  await restoreFile(BACKUP_FILES.garage);

  expect(decodeJson(await exportFile())).toMatchObject(fullBackup);
});

it('restores a photo that spans several chunks', async () => {
  const base64 = Buffer.alloc(1_200_000, 'receipt').toString('base64');
  const files = fullBackup.files.map(({ path }) => ({ path, base64 }));
  const { readPhotos, restoreFile } = await createBackupHarness();

  await restoreFile(encodeJson({ ...fullBackup, files }));

  expect(await readPhotos()).toEqual([base64, base64]);
});

it('gives a photo a new path if a present file has its path', async () => {
  const { garageStore, readPhotos, restoreFile } = await createBackupHarness(PRESENT_GARAGE);

  await restoreFile(BACKUP_FILES.garage);

  expect(garageStore.getGarage().receiptPhotos[0].fileUri).not.toBe('photos/photo-1.jpg');
  expect(await readPhotos()).toEqual(BACKUP_PHOTOS);
});

it('restores the records of a backup whose photos are missing', async () => {
  const { garageStore, restoreFile } = await createBackupHarness();

  await restoreFile(encodeJson({ ...fullBackup, files: [] }));

  expect(garageStore.getGarage()).toEqual(FULL_GARAGE);
});

it('keeps a present photo that the backup refers to but does not contain', async () => {
  const { readPhotos, restoreFile } = await createBackupHarness(FULL_GARAGE);
  const expectedPhotos = await readPhotos();

  await restoreFile(encodeJson({ ...fullBackup, files: [] }));

  expect(await readPhotos()).toEqual(expectedPhotos);
});

it('adds a handed-over rig with new photo paths and keeps the present photos', async () => {
  const { garageStore, readPhotos, restoreFile } = await createBackupHarness(PRESENT_GARAGE);
  const [rigPhoto, receiptPhoto] = await readPhotos();

  await restoreFile(BACKUP_FILES.rig);

  expect(garageStore.getGarage().rigs[1].photoUri).not.toBe('photos/rig-1.jpg');
  expect(await readPhotos()).toEqual([rigPhoto, BACKUP_PHOTOS[0], receiptPhoto, BACKUP_PHOTOS[1]]);
});

it('rejects without reading the file if the disk is too full', async () => {
  const { device, restoreFile } = await createBackupHarness();
  device.files.availableByteCount = 1_000_000;

  await expect(restoreFile(BACKUP_FILES.garage)).rejects.toThrow('isn’t enough storage space');
  expect(device.faults.calls).not.toContain('readFile cache/backup.json');
});

it('leaves no file after a rejection', async () => {
  const { device, restoreFile } = await createBackupHarness();

  await expect(restoreFile(BACKUP_FILES.garage.slice(0, -1))).rejects.toThrow('cut off');
  expect(device.files.contents.size).toBe(0);
});

it.each(['Checking the file', 'Saving records'])(
  'changes nothing if cancelled at the step "%s"',
  async (cancelledLabel) => {
    const { device, restoreFile } = await createBackupHarness(PRESENT_GARAGE);
    const expectedState = await readStateAfterRestart(device);
    const controller = new AbortController();
    const job = buildJobContext({
      signal: controller.signal,
      onProgress: ({ label }) => label === cancelledLabel && controller.abort(),
    });

    await expect(restoreFile(BACKUP_FILES.garage, job)).rejects.toThrow(JobCancelledError);

    expect(await readStateAfterRestart(device)).toEqual(expectedState);
    expect(device.files.contents.size).toBe(expectedState.photos.length);
  },
);

describe.each(['garage', 'rig'] as const)('a restore with scope %s', (scope) => {
  async function runRestore(injectFault?: (faults: FakeDevice['faults']) => void) {
    const { device, garageStore, restoreFile } = await createBackupHarness(PRESENT_GARAGE);
    let photoCleanup = Promise.resolve();
    garageStore.addCommitListener((commit) => {
      photoCleanup = deleteRemovedPhotos(device.files, commit);
    });
    const previousState = await readStateAfterRestart(device);
    const initialCallCount = device.faults.calls.length;
    injectFault?.(device.faults);
    const [{ status }] = await Promise.allSettled([restoreFile(BACKUP_FILES[scope])]);
    await photoCleanup;
    const callCount = device.faults.calls.length - initialCallCount;
    return { status, callCount, previousState, state: await readStateAfterRestart(device) };
  }

  it.each(['failAtCall', 'crashAtCall'] as const)(
    'is atomic under %s at every file and storage call',
    async (faultMethod) => {
      const { callCount, previousState, state: restoredState } = await runRestore();
      const statuses = new Set<string>();

      for (let callIndex = 0; callIndex < callCount; callIndex++) {
        const { status, state } = await runRestore((faults) => faults[faultMethod](callIndex));
        statuses.add(status);
        expect(state).toEqual(status === 'fulfilled' ? restoredState : previousState);
      }

      expect([...statuses]).toEqual(['rejected', 'fulfilled']);
    },
  );
});
