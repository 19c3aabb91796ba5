import { type CalendarDate, getYear, toLocalDate } from './calendarDate';
import type { NumberSeparators } from './parseNumber';
import { selectNounForm } from './text';

export interface Locale extends NumberSeparators {
  /** BCP 47 tag, such as "en-US". */
  languageTag: string;
  /** ISO 3166 code, such as "US". */
  regionCode: string | null;
  /** ISO 4217 code, such as "USD". */
  currencyCode: string | null;
}

/** Locale-aware formatting. The examples are for en-US. */
export interface Formatter {
  /** "44,600.5". Omits trailing zeros. `parseNumber` reads the result back. */
  formatNumber(value: number, maxFractionDigits?: number): string;
  /** "1 service" or "5,000 services" */
  formatGroupedCount(count: number, singular: string, plural?: string): string;
  /** "1,250.50": an amount without a currency, for an input field. */
  formatAmount(cents: number): string;
  /** "$1,250.50", or "CAD 1,250.50" if `currency` is not `homeCurrency`. */
  formatMoney(cents: number, currency: string, homeCurrency: string): string;
  /** "Dec 26, 2026" */
  formatDate(date: CalendarDate): string;
  /** "Dec 26" in the year of `referenceDate`, otherwise "Dec 26, 2026". */
  formatShortDate(date: CalendarDate, referenceDate: CalendarDate): string;
  /** "December 2026" */
  formatMonthAndYear(date: CalendarDate): string;
  /** "December", for `month` from 1 to 12. */
  formatMonth(month: number): string;
  /** "9:00 AM", for `hour` from 0 to 23. */
  formatHour(hour: number): string;
}

/** Creates each `Intl` formatter once, because construction is slow on Hermes. */
export function createFormatter(locale: Locale): Formatter {
  const { languageTag, decimalSeparator, groupingSeparator } = locale;
  const createDateFormat = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(languageTag, options);
  const fullDateFormat = createDateFormat({ year: 'numeric', month: 'short', day: 'numeric' });
  const monthAndDayFormat = createDateFormat({ month: 'short', day: 'numeric' });
  const monthAndYearFormat = createDateFormat({ year: 'numeric', month: 'long' });
  const monthFormat = createDateFormat({ month: 'long' });
  const hourFormat = createDateFormat({ hour: 'numeric', minute: '2-digit', timeZone: 'UTC' });
  const moneyFormats = new Map<string, Intl.NumberFormat>();

  // A phone's separators can differ from those of its language, so Intl cannot supply them.
  function applySeparators(plainNumber: string): string {
    const [integerText = '', fractionText] = plainNumber.split('.');
    const groupedInteger = integerText.replace(/\B(?=(\d{3})+$)/g, groupingSeparator);
    return fractionText ? groupedInteger + decimalSeparator + fractionText : groupedInteger;
  }

  function getMoneyFormat(currency: string, currencyDisplay: 'symbol' | 'code'): Intl.NumberFormat {
    const cacheKey = currency + currencyDisplay;
    const moneyFormat =
      moneyFormats.get(cacheKey) ??
      new Intl.NumberFormat(languageTag, {
        style: 'currency',
        currency,
        currencyDisplay,
        minimumFractionDigits: 2,
        maximumFractionDigits: 2,
      });
    moneyFormats.set(cacheKey, moneyFormat);
    return moneyFormat;
  }

  return {
    formatNumber: (value, maxFractionDigits = 1) =>
      applySeparators(String(Number(value.toFixed(maxFractionDigits)))),
    formatGroupedCount: (count, singular, plural) =>
      `${applySeparators(String(count))} ${selectNounForm(count, singular, plural)}`,
    formatAmount: (cents) => applySeparators((cents / 100).toFixed(2)),
    formatMoney: (cents, currency, homeCurrency) =>
      getMoneyFormat(currency, currency === homeCurrency ? 'symbol' : 'code').format(cents / 100),
    formatDate: (date) => fullDateFormat.format(toLocalDate(date)),
    formatShortDate(date, referenceDate) {
      const isSameYear = getYear(date) === getYear(referenceDate);
      return (isSameYear ? monthAndDayFormat : fullDateFormat).format(toLocalDate(date));
    },
    formatMonthAndYear: (date) => monthAndYearFormat.format(toLocalDate(date)),
    formatMonth: (month) => monthFormat.format(new Date(2000, month - 1, 15)),
    formatHour: (hour) => hourFormat.format(Date.UTC(2000, 0, 1, hour)),
  };
}
