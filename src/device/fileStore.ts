/** A file or directory that the app owns. The system may empty `cache` at any time. */
export interface FileLocation {
  root: 'document' | 'cache';
  path: string;
}

export function toDocumentLocation(path: string): FileLocation {
  return { root: 'document', path };
}

export function toCacheLocation(path: string): FileLocation {
  return { root: 'cache', path };
}

/** Writes create missing parent directories, replace an existing file, and are not atomic. */
export interface FileStore {
  /** Returns a URI for an image view or encoder. It is not stable across app updates. */
  getUri(file: FileLocation): string;
  /** Resolves to `null` if `file` does not exist. */
  getByteCount(file: FileLocation): Promise<number | null>;
  getAvailableByteCount(): number;
  readText(file: FileLocation): Promise<string>;
  readBase64(file: FileLocation): Promise<string>;
  /** Reads up to `byteCount` bytes from `offset`; fewer at the end of `file`. */
  readBytes(file: FileLocation, offset: number, byteCount: number): Promise<Uint8Array>;
  writeText(file: FileLocation, text: string): Promise<void>;
  writeBase64(file: FileLocation, base64: string): Promise<void>;
  /** Appends to `file`, which must exist. */
  appendText(file: FileLocation, text: string): Promise<void>;
  /** Rejects if `destination` exists. */
  moveFile(source: FileLocation, destination: FileLocation): Promise<void>;
  /** Resolves if `file` does not exist. */
  deleteFile(file: FileLocation): Promise<void>;
  /** Deletes `directory` and its contents. Resolves if it does not exist. */
  deleteDirectory(directory: FileLocation): Promise<void>;
  /** Lists the files directly inside `directory`; none if it does not exist. */
  listFileNames(directory: FileLocation): Promise<string[]>;
}
