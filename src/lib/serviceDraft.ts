import type { DeviceAdapters } from '@/device/deviceAdapters';
import type { KeyValueStorage } from '@/device/keyValueStorage';
import {
  type ServiceFormValues,
  serviceFormValuesSchema,
} from '@/domain/service/serviceFormValues';
import { logError } from '@/utils/errors';
import { importPhotos } from './photos/importPhotos';
import { createStoredValue, type StoredValue } from './storage/storedValue';

const DRAFT_KEY = 'serviceDraft';
const PENDING_PHOTO_MESSAGE =
  'The last photo didn’t come through. Add it again, or save without it.';

export interface RecoveredDraft {
  values: ServiceFormValues;
  /** Describes a pending photo that could not be imported, in the owner's words. */
  errorMessage: string | null;
}

function createDraftStorage(storage: KeyValueStorage): StoredValue<ServiceFormValues> {
  return createStoredValue(storage, DRAFT_KEY, serviceFormValuesSchema);
}

/**
 * Stores `values` for the duration of `pick`, during which Android may destroy the app. A storage
 * failure does not prevent the pick.
 */
export async function pickWithDraft(
  storage: KeyValueStorage,
  values: ServiceFormValues,
  pick: () => Promise<string[]>,
): Promise<string[]> {
  const draftStorage = createDraftStorage(storage);
  await draftStorage.writeValue(values).catch(logError);
  try {
    return await pick();
  } finally {
    await draftStorage.deleteValue().catch(logError);
  }
}

export async function hasServiceDraft(storage: KeyValueStorage): Promise<boolean> {
  return (await createDraftStorage(storage).readValue()) !== null;
}

/** Resolves to the photo files of the stored draft, to which no record may refer yet. */
export async function readDraftPhotoPaths(storage: KeyValueStorage): Promise<string[]> {
  const values = await createDraftStorage(storage).readValue();
  return values?.photos.map((photo) => photo.fileUri) ?? [];
}

/** Removes the draft from storage and resolves to it, with the photos of the interrupted pick. */
export async function recoverServiceDraft(
  adapters: DeviceAdapters,
): Promise<RecoveredDraft | null> {
  const draftStorage = createDraftStorage(adapters.storage);
  const values = await draftStorage.readValue();
  if (!values) return null;
  try {
    const pendingUris = await adapters.photoPicker.getPendingUris();
    const { photos, errorMessage } = await importPhotos(adapters, pendingUris);
    return { values: { ...values, photos: [...values.photos, ...photos] }, errorMessage };
  } catch {
    return { values, errorMessage: PENDING_PHOTO_MESSAGE };
  } finally {
    await draftStorage.deleteValue().catch(logError);
  }
}
