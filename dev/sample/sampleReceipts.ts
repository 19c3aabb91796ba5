import { toDocumentLocation } from '@/device/fileStore';
import type { Garage } from '@/domain/garage';
import { getById } from '@/utils/records';
import type { BrowserFileStore } from '../standIns/browserFileStore';

const MARGIN = 48;
const LINE_HEIGHT = 56;
const DIVIDER = '-'.repeat(28);

/** Draws a sales receipt for each receipt photo of `garage`. */
export async function writeSampleReceipts(files: BrowserFileStore, garage: Garage): Promise<void> {
  for (const { serviceId, fileUri, width, height } of garage.receiptPhotos) {
    const { shop, date, description, costCents, currency } = getById(
      garage.serviceEntries,
      serviceId,
    );
    const total = `TOTAL ${(costCents / 100).toFixed(2)} ${currency}`;
    const lines = [
      shop ?? 'Auto parts counter',
      date,
      DIVIDER,
      description,
      DIVIDER,
      total,
      '',
      'Thank you',
    ];

    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d')!;
    context.fillStyle = '#F3EFE4';
    context.fillRect(0, 0, width, height);
    context.fillStyle = '#333333';
    context.font = '30px monospace';
    lines.forEach((line, index) =>
      context.fillText(line, MARGIN, MARGIN + (index + 1) * LINE_HEIGHT),
    );

    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
    await files.writeBytes(toDocumentLocation(fileUri), new Uint8Array(await jpeg.arrayBuffer()));
  }
}
