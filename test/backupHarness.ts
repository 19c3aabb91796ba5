import { toCacheLocation, toDocumentLocation } from '@/device/fileStore';
import { type Garage, garageSchema } from '@/domain/garage';
import { getPhotoPaths } from '@/domain/photo/photoPaths';
import { restoreBackup } from '@/lib/backup/restoreBackup';
import { stageBackup } from '@/lib/backup/stageBackup';
import { type BackupContents, writeBackup } from '@/lib/backup/writeBackup';
import { createGarageStore } from '@/lib/garageStore';
import { buildJobContext } from './builders';
import { createFakeDevice, type FakeDevice } from './fakes/fakeDevice';
import fullBackup from './fixtures/backup/version-1.json';
import { storeGarage } from './storeGarage';

/** Two rigs that between them populate every collection and every field. */
export const FULL_GARAGE = garageSchema.parse(fullBackup);

export function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

export function decodeJson(bytes: Uint8Array | undefined) {
  return JSON.parse(new TextDecoder().decode(bytes));
}

/** Loads a garage store on `device`, as an app start does, and binds the backup workflows to it. */
export async function loadBackupHarness(device: FakeDevice) {
  const garageStore = createGarageStore(device);
  await garageStore.loadGarage();

  return {
    device,
    garageStore,

    async exportFile(
      contents: BackupContents = { scope: 'garage', garage: garageStore.getGarage() },
      job = buildJobContext(),
    ) {
      return device.files.getContent((await writeBackup(device, contents, job)).location);
    },

    async restoreFile(bytes: Uint8Array, job = buildJobContext()) {
      device.fileExchange.fileToPick = { name: 'backup.json', bytes };
      const file = await device.fileExchange.pickFile(toCacheLocation('backup.json'));
      const staged = await stageBackup(device, file!, job);
      await restoreBackup({ adapters: device, garageStore }, staged, job);
    },

    /** Returns the content of each photo that a record refers to. */
    readPhotos: () =>
      Promise.all(
        [...getPhotoPaths(garageStore.getGarage())].map((path) =>
          device.files.readBase64(toDocumentLocation(path)),
        ),
      ),
  };
}

/** Returns a harness on a new device that holds `garage`, or on a fresh install. */
export async function createBackupHarness(garage?: Garage) {
  const device = createFakeDevice();
  if (garage) await storeGarage(device, garage);
  return loadBackupHarness(device);
}
