import { toDocumentLocation } from '@/device/fileStore';
import type { Garage } from '@/domain/garage';
import { getPhotoPaths } from '@/domain/photo/photoPaths';
import { createGarageStorage } from '@/lib/storage/garageStorage';
import type { FakeDevice } from './fakes/fakeDevice';

/** Writes `garage` to the storage of `device`, with a small file for each photo. */
export async function storeGarage(device: FakeDevice, garage: Garage): Promise<void> {
  await createGarageStorage(device.storage).saveGarage(garage);
  for (const path of getPhotoPaths(garage)) {
    await device.files.writeText(toDocumentLocation(path), `JPEG of ${path}`);
  }
}
