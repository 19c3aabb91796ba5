import { listCurrencyOptions } from '@/domain/settings/currencies';
import type { DistanceUnit } from '@/domain/units';
import { foldText } from '@/utils/foldText';
import { toWords } from './textKeys';

const KNOWN_CURRENCIES = new Set(listCurrencyOptions([]).map((option) => option.value));

/** The currencies that share each sign, most common first. */
const CURRENCIES_BY_SIGN = new Map(
  Object.entries({
    $: ['USD', 'CAD', 'AUD', 'NZD', 'MXN', 'ARS', 'CLP', 'COP', 'SGD', 'HKD', 'TWD', 'UYU', 'NAD'],
    us$: ['USD'],
    $us: ['USD'],
    c$: ['CAD'],
    ca$: ['CAD'],
    a$: ['AUD'],
    au$: ['AUD'],
    nz$: ['NZD'],
    mx$: ['MXN'],
    r$: ['BRL'],
    '€': ['EUR'],
    euro: ['EUR'],
    '£': ['GBP'],
    '¥': ['JPY', 'CNY'],
    '₹': ['INR'],
    '₺': ['TRY'],
    kr: ['SEK', 'NOK', 'DKK', 'ISK'],
    fr: ['CHF'],
    zł: ['PLN'],
    kc: ['CZK'],
    ft: ['HUF'],
    lei: ['RON'],
    r: ['ZAR'],
  }),
);

/**
 * Returns the currency of `sign`, such as "€", "cad" or "$usd", or `null` if it names none. A sign
 * that several currencies share means `homeCurrency` if that is one of them.
 */
export function parseCurrency(sign: string, homeCurrency: string): string | null {
  const currencies = CURRENCIES_BY_SIGN.get(sign);
  if (currencies) return currencies.includes(homeCurrency) ? homeCurrency : (currencies[0] ?? null);
  // A server with no locale writes the generic currency sign.
  if (sign === '¤') return homeCurrency;
  const code = sign.replace(/[$€£]/, '').toUpperCase();
  return code === homeCurrency || KNOWN_CURRENCIES.has(code) ? code : null;
}

/** Finds the currency in text such as "Cost (€)". A code takes precedence over a sign. */
export function findCurrency(text: string, homeCurrency: string): string | null {
  const signs = foldText(text).match(/[a-zł]+\$?|[^\w\s]/g) ?? [];
  const currencies = [...signs]
    .sort((left, right) => right.length - left.length)
    .map((sign) => parseCurrency(sign, homeCurrency));
  return currencies.find(Boolean) ?? null;
}

/** Finds the unit in text such as "km" or "Odometer (mi.)". "Mileage" states no unit. */
export function findDistanceUnit(text: string): DistanceUnit | null {
  if (text === '') return null;
  const words = toWords(text);
  const hasKilometers = /\b(kms?\b|kilomet)/.test(words);
  const hasMiles = /\b(mi|miles?)\b/.test(words);
  if (hasKilometers === hasMiles) return null;
  return hasKilometers ? 'km' : 'mi';
}
