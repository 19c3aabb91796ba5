import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { toCacheLocation } from '../fileStore';
import { expoFileExchange } from './expoFileExchange';
import { toExpoDirectory } from './expoFiles';
import { expoFileStore as files } from './expoFileStore';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const file = toCacheLocation('test/export/My backup.json');
const pickedDirectory = toCacheLocation('test/picked');

function createCodedError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => files.writeText(file, 'new'));
afterEach(async () => {
  jest.restoreAllMocks();
  await files.deleteDirectory(toCacheLocation('test'));
});

it('moves the picker’s copy to the destination and measures it', async () => {
  const asset = { uri: files.getUri(file), name: 'From Drive.json', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const destination = toCacheLocation('test/import/file');

  const pickedFile = await expoFileExchange.pickFile(destination);

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
  expect(pickedFile).toEqual({ name: 'From Drive.json', byteCount: 3, location: destination });
  expect(await files.getByteCount(file)).toBeNull();
});

it('resolves to null if the file picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await expoFileExchange.pickFile(toCacheLocation('test/file'))).toBeNull();
});

it('shares a file URI with its MIME type', async () => {
  await expoFileExchange.shareFile(file, 'application/json');

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:.*My%20backup\.json$/), {
    mimeType: 'application/json',
  });
});

it('has a directory picker on Android only', () => {
  expect(expoFileExchange.saveToDirectory !== null).toBe(Platform.OS === 'android');
});

if (Platform.OS === 'android') {
  describe('saveToDirectory', () => {
    const saveFile = () => expoFileExchange.saveToDirectory(file);

    beforeEach(async () => {
      await files.writeText(toCacheLocation('test/picked/My backup.json'), 'old');
      jest
        .spyOn(Directory, 'pickDirectoryAsync')
        .mockResolvedValue(toExpoDirectory(pickedDirectory));
    });

    it('keeps an existing file of the same name and numbers the copy', async () => {
      // The library's mock rejects without the code that the native module sets.
      jest
        .spyOn(File.prototype, 'copy')
        .mockRejectedValueOnce(createCodedError('ERR_DESTINATION_ALREADY_EXISTS'));

      expect(await saveFile()).toBe(true);

      expect(await files.readText(toCacheLocation('test/picked/My backup.json'))).toBe('old');
      expect(await files.listFileNames(pickedDirectory)).toContain('My backup (2).json');
      expect(await files.listFileNames(toCacheLocation('test/export'))).toEqual(['My backup.json']);
    });

    it('resolves to false if the directory picker is cancelled', async () => {
      jest
        .mocked(Directory.pickDirectoryAsync)
        .mockRejectedValue(createCodedError('ERR_PICKER_CANCELLED'));

      expect(await saveFile()).toBe(false);
    });

    it('rejects if the copy fails', async () => {
      jest.spyOn(File.prototype, 'copy').mockRejectedValue(createCodedError('ERR_UNEXPECTED'));

      await expect(saveFile()).rejects.toThrow('ERR_UNEXPECTED');
    });
  });
}
