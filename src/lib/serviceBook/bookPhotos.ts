import type { DeviceAdapters } from '@/device/deviceAdapters';
import { type FileLocation, toDocumentLocation } from '@/device/fileStore';
import { getReceiptLayout } from '@/domain/serviceBook/receiptLayout';
import type { ServiceBook } from '@/domain/serviceBook/serviceBook';
import { logError } from '@/utils/errors';
import { type JobContext, reportProgress } from '../job';
import { createTemporaryLocation } from '../temporaryFiles';

/** The JPEG bytes of one book. This bounds the WebView's memory and suits an email attachment. */
export const PHOTO_BYTE_BUDGET = 8_000_000;

const RIG_PHOTO_LONG_EDGE = 1000;
const MIN_LONG_EDGE = 96;
const JPEG_QUALITY = 0.6;
/** Halves the pixel count. */
const DOWNSCALE_FACTOR = 0.7;

type PhotoAdapters = Pick<DeviceAdapters, 'createId' | 'files' | 'imageEncoder'>;

interface PhotoRequest {
  path: string;
  maxLongEdge: number;
}

interface EncodedPhoto {
  base64: string;
  byteCount: number;
}

export interface BookPhotos {
  base64ByPath: ReadonlyMap<string, string>;
  /** The photos that are missing, unreadable, or over the budget even at `MIN_LONG_EDGE`. */
  omittedCount: number;
}

function listPhotoRequests({ rig, receipts }: ServiceBook): PhotoRequest[] {
  const { maxLongEdge } = getReceiptLayout(receipts.length);
  const requests = receipts.map((receipt) => ({ path: receipt.fileUri, maxLongEdge }));
  if (rig.photoUri) requests.unshift({ path: rig.photoUri, maxLongEdge: RIG_PHOTO_LONG_EDGE });
  return requests;
}

/** Downscales the photo until it has at most `maxByteCount` bytes. Resolves to `null` if it cannot. */
async function encodePhoto(
  { files, imageEncoder }: PhotoAdapters,
  request: PhotoRequest,
  maxByteCount: number,
  destination: FileLocation,
): Promise<EncodedPhoto | null> {
  const source = toDocumentLocation(request.path);
  if (!(await files.getByteCount(source))) return null;
  const sourceUri = files.getUri(source);

  let { maxLongEdge } = request;
  while (maxLongEdge >= MIN_LONG_EDGE) {
    try {
      await imageEncoder.encodeJpeg({ sourceUri, destination, maxLongEdge, quality: JPEG_QUALITY });
      const byteCount = await files.getByteCount(destination);
      if (byteCount && byteCount <= maxByteCount) {
        return { base64: await files.readBase64(destination), byteCount };
      }
    } finally {
      await files.deleteFile(destination).catch(logError);
    }
    maxLongEdge = Math.round(maxLongEdge * DOWNSCALE_FACTOR);
  }
  return null;
}

/**
 * Encodes the photos of `book` serially, because each is decoded at full size. Each gets a share of
 * the remaining budget in proportion to its area.
 */
export async function encodeBookPhotos(
  adapters: PhotoAdapters,
  book: ServiceBook,
  job: JobContext,
): Promise<BookPhotos> {
  const requests = listPhotoRequests(book);
  const destination = createTemporaryLocation(adapters.createId, 'thumbnail.jpg');
  const base64ByPath = new Map<string, string>();
  let omittedCount = 0;
  let remainingByteCount = PHOTO_BYTE_BUDGET;
  let remainingArea = requests.reduce((sum, request) => sum + request.maxLongEdge ** 2, 0);

  for (const [index, request] of requests.entries()) {
    await reportProgress(job, {
      label: `Preparing photo ${index + 1} of ${requests.length}`,
      fraction: index / requests.length,
    });
    const area = request.maxLongEdge ** 2;
    const maxByteCount = (remainingByteCount * area) / remainingArea;
    const photo = await encodePhoto(adapters, request, maxByteCount, destination).catch(() => null);
    remainingArea -= area;
    if (photo) {
      base64ByPath.set(request.path, photo.base64);
      remainingByteCount -= photo.byteCount;
    } else {
      omittedCount += 1;
    }
  }
  return { base64ByPath, omittedCount };
}
