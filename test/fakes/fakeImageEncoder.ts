import type { ImageEncoder, ImageSize, JpegRequest } from '@/device/imageEncoder';
import type { FakeFileStore } from './fakeFileStore';

export class FakeImageEncoder implements ImageEncoder {
  readonly requests: JpegRequest[] = [];
  readonly unreadableUris = new Set<string>();

  constructor(private readonly files: FakeFileStore) {}

  async encodeJpeg(request: JpegRequest): Promise<ImageSize> {
    const { sourceUri, destination, maxLongEdge } = request;
    this.requests.push(request);
    if (this.unreadableUris.has(sourceUri))
      throw new Error(`Cannot decode sourceUri "${sourceUri}".`);
    await this.files.writeText(destination, `JPEG of ${sourceUri}`);
    return { width: Math.round(maxLongEdge * 0.75), height: maxLongEdge };
  }
}
