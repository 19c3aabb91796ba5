import * as ImagePicker from 'expo-image-picker';

import { expoPhotoPicker } from './expoPhotoPicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const library = jest.mocked(ImagePicker);
const PICKED = { canceled: false, assets: [{ uri: 'file:///a.heic' }] };

it('resolves to no URI when the camera is cancelled', async () => {
  library.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotoPicker.takePhoto()).toEqual([]);
});

it.each([
  [1, false],
  [5, true],
])(
  'passes selectionLimit %i with allowsMultipleSelection %s',
  async (selectionLimit, allowsMultipleSelection) => {
    library.launchImageLibraryAsync.mockResolvedValue(PICKED);

    await expoPhotoPicker.pickFromLibrary(selectionLimit);

    expect(library.launchImageLibraryAsync).toHaveBeenLastCalledWith({
      mediaTypes: 'images',
      selectionLimit,
      allowsMultipleSelection,
    });
  },
);

it.each([
  [PICKED, ['file:///a.heic']],
  [{ code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed' }, []],
  [null, []],
])('converts the pending result %j to %j', async (result, expectedUris) => {
  library.getPendingResultAsync.mockResolvedValue(result);

  expect(await expoPhotoPicker.getPendingUris()).toEqual(expectedUris);
});
