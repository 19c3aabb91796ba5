import type { FileLocation } from './fileStore';

export interface ImageSize {
  width: number;
  height: number;
}

export interface JpegRequest {
  sourceUri: string;
  /** Must not exist yet. */
  destination: FileLocation;
  /** In pixels. A smaller image is not enlarged. */
  maxLongEdge: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageEncoder {
  /** Writes an upright JPEG without EXIF or location data, and resolves to its size. */
  encodeJpeg(request: JpegRequest): Promise<ImageSize>;
}
