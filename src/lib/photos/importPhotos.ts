import type { DeviceAdapters } from '@/device/deviceAdapters';
import { toDocumentLocation } from '@/device/fileStore';
import type { Photo } from '@/domain/photo/photo';
import { createPhotoPath } from '@/domain/photo/photoPaths';
import { deletePhotoFiles } from './photoCleanup';

const JPEG_OPTIONS = { maxLongEdge: 2000, quality: 0.75 };
/** Below this much free space, a failed import is attributed to a full disk. */
const LOW_DISK_BYTE_COUNT = 20 * 1024 * 1024;

type PhotoAdapters = Pick<DeviceAdapters, 'createId' | 'files' | 'imageEncoder'>;

interface PhotoImport {
  photos: Photo[];
  /** Describes the sources that failed, in the owner's words. */
  errorMessage: string | null;
}

function describeFailure(failureCount: number, availableByteCount: number): string {
  const subject = failureCount === 1 ? 'A photo' : `${failureCount} photos`;
  return availableByteCount < LOW_DISK_BYTE_COUNT
    ? `${subject} couldn’t be added because your phone’s storage is full.`
    : `${subject} couldn’t be read. Try another, or save without.`;
}

/** Re-encodes each source into the photo directory. One failure does not stop the others. */
export async function importPhotos(
  { createId, files, imageEncoder }: PhotoAdapters,
  sourceUris: readonly string[],
): Promise<PhotoImport> {
  const photos: Photo[] = [];
  // One at a time, because the encoder decodes each image at full size.
  for (const sourceUri of sourceUris) {
    const fileUri = createPhotoPath(createId);
    try {
      const size = await imageEncoder.encodeJpeg({
        sourceUri,
        destination: toDocumentLocation(fileUri),
        ...JPEG_OPTIONS,
      });
      photos.push({ fileUri, ...size });
    } catch {
      await deletePhotoFiles(files, [fileUri]);
    }
  }
  const failureCount = sourceUris.length - photos.length;
  return {
    photos,
    errorMessage:
      failureCount > 0 ? describeFailure(failureCount, files.getAvailableByteCount()) : null,
  };
}
