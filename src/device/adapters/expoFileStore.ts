import { File, type FileHandle, FileMode, Paths } from 'expo-file-system';

import type { FileLocation, FileStore } from '../fileStore';
import { moveExpoFile, toExpoDirectory, toExpoFile } from './expoFiles';

function createEmptyFile(location: FileLocation): File {
  const file = toExpoFile(location);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function runWithHandle<Result>(
  location: FileLocation,
  mode: FileMode,
  operation: (handle: FileHandle) => Result,
): Result {
  const handle = toExpoFile(location).open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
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
  readBytes: async (location, offset, byteCount) =>
    runWithHandle(location, FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    }),

  writeText: async (location, text) => createEmptyFile(location).write(text),
  writeBase64: async (location, base64) =>
    createEmptyFile(location).write(base64, { encoding: 'base64' }),

  // On iOS, File.write with `append` calls an API that raises an Objective-C exception on a full disk.
  appendText: async (location, text) =>
    runWithHandle(location, FileMode.Append, (handle) =>
      handle.writeBytes(new TextEncoder().encode(text)),
    ),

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
