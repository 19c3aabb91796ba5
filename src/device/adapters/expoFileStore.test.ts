import { toCacheLocation, toDocumentLocation } from '../fileStore';
import { expoFileStore as files } from './expoFileStore';

const directory = toDocumentLocation('test');
const file = toDocumentLocation('test/Ölwechsel 2026.json');
const nestedFile = toDocumentLocation('test/nested/other.json');

afterEach(() => files.deleteDirectory(directory));

it('creates parent directories and replaces an existing file', async () => {
  await files.writeText(nestedFile, 'a longer first text');
  await files.writeText(nestedFile, 'second');

  expect(await files.readText(nestedFile)).toBe('second');
});

it('appends text as UTF-8', async () => {
  await files.writeText(file, 'Öl');
  await files.appendText(file, ' 🔧');

  expect(await files.readText(file)).toBe('Öl 🔧');
  expect(await files.getByteCount(file)).toBe(8);
});

it('decodes base64 on writing and encodes it on reading', async () => {
  await files.writeBase64(file, '/9j/AA==');

  expect(await files.getByteCount(file)).toBe(4);
  expect(await files.readBase64(file)).toBe('/9j/AA==');
});

it('reads a byte range, shortened at the end of the file', async () => {
  await files.writeText(file, 'abcde');

  expect([...(await files.readBytes(file, 1, 2))]).toEqual([98, 99]);
  expect([...(await files.readBytes(file, 4, 10))]).toEqual([101]);
});

it('moves a file into a directory that does not exist yet', async () => {
  const source = toCacheLocation('source');
  await files.writeText(source, 'photo');

  await files.moveFile(source, nestedFile);

  expect(await files.readText(nestedFile)).toBe('photo');
  expect(await files.getByteCount(source)).toBeNull();
});

it('rejects a move onto an existing file', async () => {
  await files.writeText(file, 'present');
  await files.writeText(nestedFile, 'restored');

  await expect(files.moveFile(nestedFile, file)).rejects.toThrow('already exists');
  expect(await files.readText(file)).toBe('present');
});

it('lists the decoded names of direct child files only', async () => {
  await files.writeText(file, '');
  await files.writeText(nestedFile, '');

  expect(await files.listFileNames(directory)).toEqual(['Ölwechsel 2026.json']);
});

it('deletes idempotently and lists a missing directory as empty', async () => {
  await files.writeText(file, '');

  await files.deleteFile(file);
  await files.deleteFile(file);
  expect(await files.getByteCount(file)).toBeNull();

  await files.deleteDirectory(directory);
  expect(await files.listFileNames(directory)).toEqual([]);
});
