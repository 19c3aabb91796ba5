import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker } from '../photoPicker';

function getUris(result: ImagePicker.ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

export const expoPhotoPicker: PhotoPicker = {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

  takePhoto: async () => getUris(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })),

  // The system photo picker needs no library permission.
  async pickFromLibrary(selectionLimit) {
    const allowsMultipleSelection = selectionLimit > 1;
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection,
      selectionLimit,
    });
    return getUris(result);
  },

  async getPendingUris() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'canceled' in result ? getUris(result) : [];
  },
};
