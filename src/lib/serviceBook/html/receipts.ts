import type { ReceiptPhoto } from '@/domain/photo/photo';
import { formatCount } from '@/utils/text';
import { type Content, html, renderInlineJpeg } from './markup';
import type { RenderContext } from './renderContext';

/** The captions repeat `dateText`, because a receipt can fall on the page after its entry. */
export function renderReceipts(
  receipts: ReceiptPhoto[],
  dateText: string,
  { base64ByPath }: RenderContext,
): Content {
  const figures = receipts
    .flatMap((receipt) => base64ByPath.get(receipt.fileUri) ?? [])
    .map(
      (base64) =>
        html`<figure>
          ${renderInlineJpeg(base64)}
          <figcaption>Receipt for ${dateText}</figcaption>
        </figure>`,
    );
  const omittedCount = receipts.length - figures.length;
  const omissionText = `${formatCount(omittedCount, 'receipt photo')} could not be included.`;

  return [omittedCount > 0 && html`<p class="secondary">${omissionText}</p>`, figures];
}
