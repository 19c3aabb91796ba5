import { File } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';

import type { ImageEncoder, ImageSize } from '../imageEncoder';
import { moveExpoFile } from './expoFiles';

/** Returns the size after the manipulator has applied the EXIF orientation. */
async function measureImage(context: ImageManipulatorContext): Promise<ImageSize> {
  const image = await context.renderAsync();
  const size = { width: image.width, height: image.height };
  image.release();
  return size;
}

export const expoImageEncoder: ImageEncoder = {
  async encodeJpeg({ sourceUri, destination, maxLongEdge, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    try {
      const { width, height } = await measureImage(context);
      // resize also enlarges, so it applies only above the limit.
      if (Math.max(width, height) > maxLongEdge) {
        context.resize(width >= height ? { width: maxLongEdge } : { height: maxLongEdge });
      }
      const image = await context.renderAsync();
      const jpeg = await image
        .saveAsync({ format: SaveFormat.JPEG, compress: quality })
        .finally(() => image.release());
      await moveExpoFile(new File(jpeg.uri), destination);
      return { width: jpeg.width, height: jpeg.height };
    } finally {
      context.release();
    }
  },
};
