import { createBackupHarness, decodeJson, FULL_GARAGE } from '@test/backupHarness';
import { buildGarage, buildJobContext, buildRig } from '@test/builders';
import fullBackup from '@test/fixtures/backup/version-1.json';
import { toDocumentLocation } from '@/device/fileStore';
import { JobCancelledError } from '@/lib/job';
import { writeBackup } from './writeBackup';

const CONTENTS = { scope: 'garage', garage: FULL_GARAGE } as const;

it('writes the top-level keys in the documented order', async () => {
  const { exportFile } = await createBackupHarness(FULL_GARAGE);

  expect(Object.keys(decodeJson(await exportFile()))).toEqual(Object.keys(fullBackup));
});

it('appends each photo before it reads the next', async () => {
  const { device, exportFile } = await createBackupHarness(FULL_GARAGE);

  await exportFile();

  const methods = device.faults.calls.map((call) => call.split(' ')[0]);
  expect(methods.slice(-5, -1)).toEqual(['readFile', 'writeFile', 'readFile', 'writeFile']);
});

it('omits and counts a photo whose file is missing', async () => {
  const { device } = await createBackupHarness(FULL_GARAGE);
  await device.files.deleteFile(toDocumentLocation('photos/rig-1.jpg'));

  const { location, missingPhotoCount } = await writeBackup(device, CONTENTS, buildJobContext());

  expect(missingPhotoCount).toBe(1);
  expect(decodeJson(device.files.getContent(location)).files).toMatchObject([
    { path: 'photos/photo-1.jpg' },
  ]);
});

it('names a hand-over file after its rig, without reserved characters', async () => {
  const garage = buildGarage({ rigs: [buildRig({ name: '../Big/Blue?' })] });
  const { device } = await createBackupHarness(garage);

  const { location } = await writeBackup(device, { scope: 'rig', garage }, buildJobContext());

  expect(location.path).toBe('temporary/id-1/Big Blue hand-over 2026-06-15.json');
});

it('rejects without enough disk space', async () => {
  const { device, exportFile } = await createBackupHarness(FULL_GARAGE);
  device.files.availableByteCount = 5_000_000;

  await expect(exportFile()).rejects.toThrow('Free up 16 MB');
});

it('deletes the partial file on cancel', async () => {
  const { device, exportFile } = await createBackupHarness(FULL_GARAGE);
  const expectedFiles = new Map(device.files.contents);
  const controller = new AbortController();
  const job = buildJobContext({
    signal: controller.signal,
    onProgress: ({ label }) => label === 'Adding photos' && controller.abort(),
  });

  await expect(exportFile(CONTENTS, job)).rejects.toThrow(JobCancelledError);

  expect(device.files.contents).toEqual(expectedFiles);
});

it('rejects and leaves no file if any file call fails', async () => {
  const { device, exportFile } = await createBackupHarness(FULL_GARAGE);
  const initialCallCount = device.faults.calls.length;
  await exportFile();
  const callCount = device.faults.calls.length - initialCallCount;
  const expectedFiles = new Map(device.files.contents);

  for (let callIndex = 0; callIndex < callCount; callIndex++) {
    device.faults.failAtCall(callIndex);
    await expect(exportFile()).rejects.toThrow('Injected failure');
    expect(device.files.contents).toEqual(expectedFiles);
  }
});
