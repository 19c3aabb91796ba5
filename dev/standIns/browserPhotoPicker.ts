import type { PhotoPicker } from '@/device/photoPicker';
import { chooseFiles } from './chooseFiles';
import { previewState } from './previewState';

async function chooseImages(selectionLimit: number): Promise<string[]> {
  const images = await chooseFiles({ accept: 'image/*', multiple: selectionLimit > 1 });
  return images.slice(0, selectionLimit).map((image) => URL.createObjectURL(image));
}

export const browserPhotoPicker: PhotoPicker = {
  requestCameraPermission: async () => previewState.getState().isCameraAllowed,
  takePhoto: () => chooseImages(1),
  pickFromLibrary: chooseImages,
  getPendingUris: async () => [],
};
