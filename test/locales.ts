import type { Locale } from '@/utils/formatter';

export const US_LOCALE: Locale = {
  languageTag: 'en-US',
  regionCode: 'US',
  currencyCode: 'USD',
  decimalSeparator: '.',
  groupingSeparator: ',',
};

export const GERMAN_LOCALE: Locale = {
  languageTag: 'de-DE',
  regionCode: 'DE',
  currencyCode: 'EUR',
  decimalSeparator: ',',
  groupingSeparator: '.',
};
