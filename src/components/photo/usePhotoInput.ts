import { useEffect, useRef, useState } from 'react';

import type { Photo } from '@/domain/photo/photo';
import { useServices } from '@/hooks/useServices';
import { importPhotos } from '@/lib/photos/importPhotos';
import { deleteUnsavedPhotos } from '@/lib/photos/photoCleanup';
import { getUserMessage, UserFacingError } from '@/utils/errors';

const CAMERA_DENIED_MESSAGE =
  'Chockbook isn’t allowed to use the camera. Allow it in your phone’s settings, choose from your library, or save without a photo.';
const PICK_FAILED_MESSAGE = 'The photo couldn’t be added. Try again, or save without it.';

export interface PhotoInputOptions {
  paths: readonly string[];
  onAdd: (photos: Photo[]) => void;
  /** Runs around the system picker, during which Android may destroy the app. */
  wrapPick?: (pick: () => Promise<string[]>) => Promise<string[]>;
}

interface PhotoInputState {
  isAdding: boolean;
  errorMessage: string | null;
  takePhoto: () => void;
  pickFromLibrary: (selectionLimit: number) => void;
}

/** Imports picked photos, and on unmount deletes those that no saved record refers to. */
export function usePhotoInput({
  paths,
  onAdd,
  wrapPick = (pick) => pick(),
}: PhotoInputOptions): PhotoInputState {
  const { adapters, garageStore } = useServices();
  const { files, photoPicker } = adapters;
  const [isAdding, setIsAdding] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A recovered draft starts with photos that are not saved yet.
  const [initialPaths] = useState(paths);
  const isPickerOpenRef = useRef(false);
  /** `null` once unmounted. */
  const addedPathsRef = useRef<string[] | null>(null);

  useEffect(() => {
    const addedPaths = [...initialPaths];
    addedPathsRef.current = addedPaths;
    return () => {
      addedPathsRef.current = null;
      // An unmount under the picker means that Android destroyed the activity; a draft needs the files.
      if (!isPickerOpenRef.current) void deleteUnsavedPhotos(files, garageStore, addedPaths);
    };
  }, [files, garageStore, initialPaths]);

  async function addPhotos(pickUris: () => Promise<string[]>): Promise<void> {
    setErrorMessage(null);
    setIsAdding(true);
    try {
      const result = await importPhotos(adapters, await pickUris());
      const importedPaths = result.photos.map((photo) => photo.fileUri);
      if (!addedPathsRef.current)
        return await deleteUnsavedPhotos(files, garageStore, importedPaths);
      addedPathsRef.current.push(...importedPaths);
      if (importedPaths.length > 0) onAdd(result.photos);
      setErrorMessage(result.errorMessage);
    } catch (error) {
      setErrorMessage(getUserMessage(error, PICK_FAILED_MESSAGE));
    } finally {
      setIsAdding(false);
    }
  }

  function openPicker(pick: () => Promise<string[]>): Promise<string[]> {
    isPickerOpenRef.current = true;
    return wrapPick(pick).finally(() => {
      isPickerOpenRef.current = false;
    });
  }

  async function openCamera(): Promise<string[]> {
    if (!(await photoPicker.requestCameraPermission()))
      throw new UserFacingError(CAMERA_DENIED_MESSAGE);
    return openPicker(() => photoPicker.takePhoto());
  }

  return {
    isAdding,
    errorMessage,
    takePhoto: () => void addPhotos(openCamera),
    pickFromLibrary: (selectionLimit) =>
      void addPhotos(() => openPicker(() => photoPicker.pickFromLibrary(selectionLimit))),
  };
}
