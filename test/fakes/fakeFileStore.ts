import { fromByteArray, toByteArray } from 'base64-js';

import type { FileLocation, FileStore } from '@/device/fileStore';
import { FaultInjector } from './faultInjector';

export function getFileKey({ root, path }: FileLocation): string {
  return `${root}/${path}`;
}

export class FakeFileStore implements FileStore {
  /** File contents by "root/path". */
  readonly contents = new Map<string, Uint8Array>();
  availableByteCount = 10 * 1024 ** 3;

  constructor(readonly faults = new FaultInjector()) {}

  getUri(file: FileLocation): string {
    return `file:///${getFileKey(file)}`;
  }

  getAvailableByteCount(): number {
    return this.availableByteCount;
  }

  getContent(file: FileLocation): Uint8Array {
    const bytes = this.contents.get(getFileKey(file));
    if (!bytes) throw new Error(`File "${getFileKey(file)}" does not exist.`);
    return bytes;
  }

  async getByteCount(file: FileLocation): Promise<number | null> {
    await this.faults.recordCall('getByteCount', getFileKey(file));
    return this.contents.get(getFileKey(file))?.length ?? null;
  }

  async readBytes(file: FileLocation, offset = 0, byteCount = Infinity): Promise<Uint8Array> {
    await this.faults.recordCall('readFile', getFileKey(file));
    return this.getContent(file).subarray(offset, offset + byteCount);
  }

  async readText(file: FileLocation): Promise<string> {
    return new TextDecoder('utf-8', { ignoreBOM: true }).decode(await this.readBytes(file));
  }

  async readBase64(file: FileLocation): Promise<string> {
    return fromByteArray(await this.readBytes(file));
  }

  /** Truncates, then writes, so that a failure between the two steps leaves an empty file. */
  async writeBytes(file: FileLocation, bytes: Uint8Array): Promise<void> {
    await this.faults.recordCall('createFile', getFileKey(file));
    await this.setContent(getFileKey(file), new Uint8Array());
    await this.appendBytes(file, bytes);
  }

  writeText(file: FileLocation, text: string): Promise<void> {
    return this.writeBytes(file, new TextEncoder().encode(text));
  }

  async writeBase64(file: FileLocation, base64: string): Promise<void> {
    await this.writeBytes(file, toByteArray(base64));
  }

  appendText(file: FileLocation, text: string): Promise<void> {
    return this.appendBytes(file, new TextEncoder().encode(text));
  }

  async moveFile(source: FileLocation, destination: FileLocation): Promise<void> {
    const destinationKey = getFileKey(destination);
    await this.faults.recordCall('moveFile', destinationKey);
    if (this.contents.has(destinationKey))
      throw new Error(`File "${destinationKey}" already exists.`);
    await this.setContent(destinationKey, this.getContent(source));
    await this.setContent(getFileKey(source), null);
  }

  async deleteFile(file: FileLocation): Promise<void> {
    await this.faults.recordCall('deleteFile', getFileKey(file));
    await this.setContent(getFileKey(file), null);
  }

  async deleteDirectory(directory: FileLocation): Promise<void> {
    await this.faults.recordCall('deleteDirectory', getFileKey(directory));
    for (const path of this.listDescendants(directory)) {
      await this.setContent(`${getFileKey(directory)}/${path}`, null);
    }
  }

  async listFileNames(directory: FileLocation): Promise<string[]> {
    await this.faults.recordCall('listFileNames', getFileKey(directory));
    return this.listDescendants(directory).filter((path) => !path.includes('/'));
  }

  /** Stores `bytes` under `fileKey`, or deletes the file if `bytes` is `null`. */
  protected async setContent(fileKey: string, bytes: Uint8Array | null): Promise<void> {
    if (bytes) this.contents.set(fileKey, bytes);
    else this.contents.delete(fileKey);
  }

  private async appendBytes(file: FileLocation, bytes: Uint8Array): Promise<void> {
    await this.faults.recordCall('writeFile', getFileKey(file));
    if (bytes.length > this.availableByteCount) throw new Error('ENOSPC: no space left on device.');
    const existingBytes = this.getContent(file);
    const combinedBytes = new Uint8Array(existingBytes.length + bytes.length);
    combinedBytes.set(existingBytes);
    combinedBytes.set(bytes, existingBytes.length);
    await this.setContent(getFileKey(file), combinedBytes);
  }

  private listDescendants(directory: FileLocation): string[] {
    const prefix = `${getFileKey(directory)}/`;
    return [...this.contents.keys()]
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
  }
}
