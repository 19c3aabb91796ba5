import { getLocales } from 'expo-localization';

import type { Locale } from '@/utils/formatter';

export function getDeviceLocale(): Locale {
  const [{ languageTag, regionCode, currencyCode, decimalSeparator, digitGroupingSeparator }] =
    getLocales();
  return {
    languageTag,
    regionCode,
    currencyCode,
    decimalSeparator: decimalSeparator || '.',
    groupingSeparator: digitGroupingSeparator || '\u00a0',
  };
}
