import type { FileExchange } from '@/device/fileExchange';
import type { BrowserFileStore } from './browserFileStore';
import { chooseFiles } from './chooseFiles';

/** A download replaces the share sheet. */
export function createBrowserFileExchange(files: BrowserFileStore): FileExchange {
  return {
    async pickFile(destination) {
      const [file] = await chooseFiles();
      if (!file) return null;
      await files.writeBytes(destination, new Uint8Array(await file.arrayBuffer()));
      return { name: file.name, byteCount: file.size, location: destination };
    },
    async shareFile(file) {
      const link = document.createElement('a');
      link.href = files.getUri(file);
      link.download = file.path.replace(/.*\//, '');
      link.click();
    },
    saveToDirectory: null,
  };
}
