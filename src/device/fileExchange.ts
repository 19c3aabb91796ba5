import type { FileLocation } from './fileStore';

export interface PickedFile {
  name: string;
  byteCount: number;
  /** A private copy in the cache directory. The caller deletes it. */
  location: FileLocation;
}

/** Moves files between the app and the rest of the phone. */
export interface FileExchange {
  /** Copies the file that the user picks to `destination`. Resolves to `null` on cancel. */
  pickFile(destination: FileLocation): Promise<PickedFile | null>;
  /** Opens the share sheet. Resolves alike whether the user shared `file` or cancelled. */
  shareFile(file: FileLocation, mimeType: string): Promise<void>;
  /**
   * Copies `file` into a directory that the user picks and resolves to `false` on cancel.
   * It is `null` on iOS, whose share sheet has "Save to Files".
   */
  saveToDirectory: ((file: FileLocation) => Promise<boolean>) | null;
}
