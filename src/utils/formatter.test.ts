import fc from 'fast-check';

import { GERMAN_LOCALE, US_LOCALE } from '@test/locales';
import { createFormatter } from './formatter';
import { parseNumber } from './parseNumber';

const formatter = createFormatter(US_LOCALE);

it('groups thousands and omits a zero fraction', () => {
  expect(formatter.formatNumber(1_044_600)).toBe('1,044,600');
});

it('groups a count with the separator of the locale', () => {
  expect(createFormatter(GERMAN_LOCALE).formatGroupedCount(5000, 'row')).toBe('5.000 rows');
});

it('formats an amount with the separators of the locale', () => {
  expect(createFormatter(GERMAN_LOCALE).formatAmount(125_050)).toBe('1.250,50');
});

it('shows the symbol of the home currency', () => {
  expect(formatter.formatMoney(11_050, 'USD', 'USD')).toBe('$110.50');
});

it('shows the ISO code of any other currency', () => {
  expect(formatter.formatMoney(11_050, 'USD', 'CAD')).toBe('USD\u00a0110.50');
});

it.each([
  ['2026-12-26', 'Dec 26'],
  ['2025-12-26', 'Dec 26, 2025'],
])('formats %s as the short date "%s" during 2026', (date, expected) => {
  expect(formatter.formatShortDate(date, '2026-06-15')).toBe(expected);
});

it.each([US_LOCALE, GERMAN_LOCALE])('formats numbers that parse back in $languageTag', (locale) => {
  const { formatNumber } = createFormatter(locale);

  fc.assert(
    fc.property(fc.nat(99_999_999), (tenths) => {
      expect(parseNumber(formatNumber(tenths / 10), locale, 1)).toBe(tenths / 10);
    }),
    { seed: 1 },
  );
});
