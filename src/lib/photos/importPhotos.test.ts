import { createFakeDevice } from '@test/fakes/fakeDevice';
import { importPhotos } from './importPhotos';

it('stores a photo under a relative path with a long edge of 2000 px', async () => {
  expect(await importPhotos(createFakeDevice(), ['file:///a.heic'])).toEqual({
    photos: [{ fileUri: 'photos/id-1.jpg', width: 1500, height: 2000 }],
    errorMessage: null,
  });
});

it('imports the readable photos and reports the unreadable one', async () => {
  const device = createFakeDevice();
  device.imageEncoder.unreadableUris.add('file:///a.heic');

  const { photos, errorMessage } = await importPhotos(device, ['file:///a.heic', 'file:///b.heic']);

  expect(photos).toHaveLength(1);
  expect(errorMessage).toMatch('A photo couldn’t be read');
});

it('names a full disk and leaves no partial file', async () => {
  const device = createFakeDevice();
  device.files.availableByteCount = 0;

  const { errorMessage } = await importPhotos(device, ['file:///a.heic']);

  expect(errorMessage).toMatch('storage is full');
  expect(device.files.contents.size).toBe(0);
});
