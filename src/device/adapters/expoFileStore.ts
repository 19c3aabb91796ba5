import { File, FileMode, Paths } from 'expo-file-system';

import type { FileLocation, FileStore } from '../fileStore';
import { moveExpoFile, toExpoDirectory, toExpoFile } from './expoFiles';

function createEmptyFile(location: FileLocation): File {
  const file = toExpoFile(location);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export const expoFileStore: FileStore = {
  getUri: (location) => toExpoFile(location).uri,
  getAvailableByteCount: () => Paths.availableDiskSpace,

  async getByteCount(location) {
    const file = toExpoFile(location);
    return file.exists ? file.size : null;
  },

  readText: (location) => toExpoFile(location).text(),
  readBase64: (location) => toExpoFile(location).base64(),

  // File.slice loads the whole file and File.stream reads 1 KB at a time, so this uses a handle.
  async readBytes(location, offset, byteCount) {
    const handle = toExpoFile(location).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },

  writeText: async (location, text) => createEmptyFile(location).write(text),
  writeBase64: async (location, base64) =>
    createEmptyFile(location).write(base64, { encoding: 'base64' }),
  appendText: async (location, text) => toExpoFile(location).write(text, { append: true }),
  moveFile: (source, destination) => moveExpoFile(toExpoFile(source), destination),

  async deleteFile(location) {
    const file = toExpoFile(location);
    if (file.exists) file.delete();
  },

  async deleteDirectory(location) {
    const directory = toExpoDirectory(location);
    if (directory.exists) directory.delete();
  },

  async listFileNames(location) {
    const directory = toExpoDirectory(location);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map((file) => file.name);
  },
};
