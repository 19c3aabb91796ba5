export interface ReceiptLayout {
  size: 'large' | 'medium' | 'thumbnail';
  columnCount: number;
  /** In pixels. */
  maxLongEdge: number;
}

const MAX_LARGE_COUNT = 12;
const MAX_MEDIUM_COUNT = 60;
const MAX_DETAILED_THUMBNAIL_COUNT = 300;

/** Returns the printed size and the resolution of each receipt in a book of `receiptCount`. */
export function getReceiptLayout(receiptCount: number): ReceiptLayout {
  if (receiptCount <= MAX_LARGE_COUNT) return { size: 'large', columnCount: 2, maxLongEdge: 1600 };
  if (receiptCount <= MAX_MEDIUM_COUNT)
    return { size: 'medium', columnCount: 2, maxLongEdge: 1000 };
  return {
    size: 'thumbnail',
    columnCount: 5,
    maxLongEdge: receiptCount <= MAX_DETAILED_THUMBNAIL_COUNT ? 400 : 200,
  };
}
