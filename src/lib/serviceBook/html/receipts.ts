import type { ReceiptPhoto } from '@/domain/photo/photo';
import { formatCount } from '@/utils/text';
import { html, type Markup, renderInlineJpeg } from './markup';
import type { RenderContext } from './renderContext';

/** The caption repeats `dateText`, because a later row can fall on the page after its entry. */
function renderReceipt(base64: string, dateText: string): Markup {
  return html`<figure>
    ${renderInlineJpeg(base64)}
    <figcaption>Receipt for ${dateText}</figcaption>
  </figure>`;
}

/** Returns rows of `columnCount` receipts, and a note if any of `receipts` has no image. */
export function renderReceiptRows(
  receipts: ReceiptPhoto[],
  dateText: string,
  columnCount: number,
  { base64ByPath }: RenderContext,
): Markup[] {
  const figures = receipts
    .flatMap((receipt) => base64ByPath.get(receipt.fileUri) ?? [])
    .map((base64) => renderReceipt(base64, dateText));

  const rows: Markup[] = [];
  for (let index = 0; index < figures.length; index += columnCount) {
    rows.push(html`<div class="receipts">${figures.slice(index, index + columnCount)}</div>`);
  }
  if (figures.length < receipts.length) {
    const countText = formatCount(receipts.length - figures.length, 'receipt photo');
    rows.push(html`<p class="omission secondary">${countText} could not be included.</p>`);
  }
  return rows;
}
