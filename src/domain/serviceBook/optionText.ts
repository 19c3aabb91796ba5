import { formatCount, joinParts } from '@/utils/text';
import { type BookOptions, shouldIncludeReceipts } from './bookOptions';
import { getReceiptLayout, type ReceiptLayout } from './receiptLayout';

const SIZE_DESCRIPTIONS: Record<ReceiptLayout['size'], string> = {
  large: 'large enough to read',
  medium: 'at a reduced size',
  thumbnail: 'as thumbnails. Pick fewer dates to print them larger.',
};

/** Returns "prices", "the VIN", both, or an empty string. */
function describeExclusions({ includesCosts, includesVin }: BookOptions): string {
  return joinParts([!includesCosts && 'prices', !includesVin && 'the VIN'], ' and ');
}

/** Describes what the book will do with `receiptCount` receipts. */
export function describeReceiptOption(options: BookOptions, receiptCount: number): string {
  if (receiptCount === 0) return 'None for these dates';
  const countText = formatCount(receiptCount, 'photo');
  if (shouldIncludeReceipts(options)) {
    return `${countText}, ${SIZE_DESCRIPTIONS[getReceiptLayout(receiptCount).size]}`;
  }
  return options.receiptOverride === null
    ? `Off, because receipts can show ${describeExclusions(options)}`
    : `${countText} left out`;
}

/** Returns a warning if the included receipts can show something that `options` excludes. */
export function getReceiptWarning(options: BookOptions, receiptCount: number): string | null {
  const exclusions = describeExclusions(options);
  if (!exclusions || receiptCount === 0 || !shouldIncludeReceipts(options)) return null;
  return `Receipts print as they are, so they can still show ${exclusions}.`;
}
