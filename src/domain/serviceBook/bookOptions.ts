import { addCalendarMonths, type CalendarDate } from '@/utils/calendarDate';
import type { DateRange } from './dateRange';

export const PERIOD_LABELS = {
  allTime: 'All time',
  last12Months: 'Last 12 months',
  custom: 'Pick dates',
};

export interface BookOptions {
  period: keyof typeof PERIOD_LABELS;
  /** Applies only while `period` is `custom`. */
  customRange: DateRange;
  includesCosts: boolean;
  includesVin: boolean;
  includesRigPhoto: boolean;
  /** The owner's explicit choice, or `null` for the default of `shouldIncludeReceipts`. */
  receiptOverride: boolean | null;
}

const UNBOUNDED_RANGE: DateRange = { startDate: null, endDate: null };

export const DEFAULT_BOOK_OPTIONS: BookOptions = {
  period: 'allTime',
  customRange: UNBOUNDED_RANGE,
  includesCosts: true,
  includesVin: true,
  includesRigPhoto: true,
  receiptOverride: null,
};

/** Receipts show both prices and the VIN, so excluding either excludes them by default. */
export function shouldIncludeReceipts(options: BookOptions): boolean {
  return options.receiptOverride ?? (options.includesCosts && options.includesVin);
}

/** Applies `changes`. Excluding costs or the VIN revokes an earlier choice to include receipts. */
export function updateBookOptions(
  options: BookOptions,
  changes: Partial<BookOptions>,
): BookOptions {
  const addsExclusion = changes.includesCosts === false || changes.includesVin === false;
  const receiptOverride = addsExclusion && options.receiptOverride ? null : options.receiptOverride;
  return { ...options, receiptOverride, ...changes };
}

export function getBookRange({ period, customRange }: BookOptions, today: CalendarDate): DateRange {
  switch (period) {
    case 'allTime':
      return UNBOUNDED_RANGE;
    case 'last12Months':
      return { startDate: addCalendarMonths(today, -12), endDate: today };
    case 'custom':
      return customRange;
  }
}
