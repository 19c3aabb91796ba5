import type { ImageEncoder } from '@/device/imageEncoder';
import type { BrowserFileStore } from './browserFileStore';

export function createBrowserImageEncoder(files: BrowserFileStore): ImageEncoder {
  return {
    async encodeJpeg({ sourceUri, destination, maxLongEdge, quality }) {
      const image = new Image();
      image.src = sourceUri;
      await image.decode();
      const scale = Math.min(1, maxLongEdge / Math.max(image.width, image.height));
      const width = Math.round(image.width * scale);
      const height = Math.round(image.height * scale);
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      await files.writeBytes(destination, new Uint8Array(await jpeg.arrayBuffer()));
      return { width, height };
    },
  };
}
