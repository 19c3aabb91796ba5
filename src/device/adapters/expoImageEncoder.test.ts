import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { toDocumentLocation } from '../fileStore';
import { expoFileStore } from './expoFileStore';
import { expoImageEncoder } from './expoImageEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const REQUEST = {
  sourceUri: 'file:///a.heic',
  destination: toDocumentLocation('photos/a.jpg'),
  maxLongEdge: 2000,
  quality: 0.75,
};

/** Like the library, the mock keeps the aspect ratio and also enlarges. */
function mockSourceImage(sourceSize) {
  let size = sourceSize;
  const release = jest.fn();
  async function saveAsync({ format }) {
    const file = new File(Paths.cache, 'manipulated.jpg');
    file.create({ overwrite: true });
    file.write(format);
    return { uri: file.uri, ...size };
  }
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({
    release,
    renderAsync: async () => ({ ...size, release, saveAsync }),
    resize({ width, height }) {
      const scale = width ? width / size.width : height / size.height;
      size = { width: size.width * scale, height: size.height * scale };
    },
  });
  return release;
}

afterEach(() => expoFileStore.deleteFile(REQUEST.destination));

it.each([
  [
    { width: 4000, height: 3000 },
    { width: 2000, height: 1500 },
  ],
  [
    { width: 3000, height: 4000 },
    { width: 1500, height: 2000 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
])('encodes %j at %j', async (sourceSize, expectedSize) => {
  mockSourceImage(sourceSize);

  expect(await expoImageEncoder.encodeJpeg(REQUEST)).toEqual(expectedSize);
});

it('re-encodes a small image too, which removes its location data', async () => {
  mockSourceImage({ width: 800, height: 600 });

  await expoImageEncoder.encodeJpeg(REQUEST);

  expect(await expoFileStore.readText(REQUEST.destination)).toBe('jpeg');
});

it('releases the context and both rendered images', async () => {
  const release = mockSourceImage({ width: 4000, height: 3000 });

  await expoImageEncoder.encodeJpeg(REQUEST);

  expect(release).toHaveBeenCalledTimes(3);
});
