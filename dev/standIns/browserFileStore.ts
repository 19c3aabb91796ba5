import { del, entries, set } from 'idb-keyval';

import type { FileLocation } from '@/device/fileStore';
import { FakeFileStore, getFileKey } from '@test/fakes/fakeFileStore';

/** Mirrors the in-memory files to IndexedDB, and serves them to image views as blob URLs. */
export class BrowserFileStore extends FakeFileStore {
  private readonly blobUrls = new WeakMap<Uint8Array, string>();

  async loadFiles(): Promise<void> {
    for (const [fileKey, bytes] of await entries<string, Uint8Array>())
      this.contents.set(fileKey, bytes);
  }

  override getUri(file: FileLocation): string {
    const bytes = this.contents.get(getFileKey(file));
    if (!bytes) return 'data:,';
    const blobUrl = this.blobUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
    this.blobUrls.set(bytes, blobUrl);
    return blobUrl;
  }

  protected override async setContent(fileKey: string, bytes: Uint8Array | null): Promise<void> {
    await super.setContent(fileKey, bytes);
    await (bytes ? set(fileKey, bytes) : del(fileKey));
  }
}
