import type { FileExchange, PickedFile } from '@/device/fileExchange';
import type { FileLocation } from '@/device/fileStore';
import type { FakeFileStore } from './fakeFileStore';

interface ExternalFile {
  name: string;
  bytes: Uint8Array;
  mimeType?: string;
}

export class FakeFileExchange implements FileExchange {
  readonly sharedFiles: ExternalFile[] = [];
  readonly savedFiles: ExternalFile[] = [];
  /** The result of the file picker; `null` cancels it. */
  fileToPick: ExternalFile | null = null;

  constructor(private readonly files: FakeFileStore) {}

  async pickFile(destination: FileLocation): Promise<PickedFile | null> {
    if (!this.fileToPick) return null;
    const { name, bytes } = this.fileToPick;
    await this.files.writeBytes(destination, bytes);
    return { name, byteCount: bytes.length, location: destination };
  }

  async shareFile(file: FileLocation, mimeType: string): Promise<void> {
    this.sharedFiles.push({ ...this.copyFile(file), mimeType });
  }

  saveToDirectory: FileExchange['saveToDirectory'] = async (file) => {
    this.savedFiles.push(this.copyFile(file));
    return true;
  };

  private copyFile(file: FileLocation): ExternalFile {
    return { name: file.path.replace(/.*\//, ''), bytes: this.files.getContent(file) };
  }
}
