import {
  type BookOptions,
  DEFAULT_BOOK_OPTIONS,
  getBookRange,
  shouldIncludeReceipts,
  updateBookOptions,
} from './bookOptions';

it.each<[Partial<BookOptions>[], boolean]>([
  [[], true],
  [[{ includesCosts: false }], false],
  [[{ includesVin: false }], false],
  [[{ includesCosts: false }, { includesCosts: true }], true],
  [[{ includesCosts: false }, { includesVin: false }, { includesCosts: true }], false],
  [[{ includesCosts: false }, { receiptOverride: true }], true],
  [[{ includesCosts: false }, { receiptOverride: true }, { includesVin: false }], false],
  [[{ receiptOverride: false }, { includesCosts: false }, { includesCosts: true }], false],
])('after the changes %j, shouldIncludeReceipts is %s', (changes, expected) => {
  const options = changes.reduce(updateBookOptions, DEFAULT_BOOK_OPTIONS);

  expect(shouldIncludeReceipts(options)).toBe(expected);
});

it.each([
  ['allTime', { startDate: null, endDate: null }],
  ['last12Months', { startDate: '2027-02-28', endDate: '2028-02-29' }],
  ['custom', { startDate: '2020-01-01', endDate: null }],
] as const)('resolves the range of the period %s', (period, expectedRange) => {
  const customRange = { startDate: '2020-01-01', endDate: null };

  const range = getBookRange({ ...DEFAULT_BOOK_OPTIONS, period, customRange }, '2028-02-29');

  expect(range).toEqual(expectedRange);
});
