import { parseArgs } from 'node:util';

import { parseISO } from 'date-fns/parseISO';

import { UserFacingError } from '@/utils/errors';
import type { Locale } from '@/utils/formatter';

const USAGE = 'Usage: npm run -s inspect -- FILE [--now=2026-06-15T12:00] [--locale=en-US]';

/** A phone reports its region's currency, but `Intl` does not. These matter to a "$" or "kr" sign. */
const CURRENCIES_BY_REGION: Record<string, string> = {
  AU: 'AUD',
  CA: 'CAD',
  DK: 'DKK',
  MX: 'MXN',
  NO: 'NOK',
  NZ: 'NZD',
};

export interface InspectOptions {
  now: Date;
  locale: Locale;
}

function createLocale(languageTag: string): Locale {
  const parts = new Intl.NumberFormat(languageTag).formatToParts(1_234_567.8);
  const regionCode = new Intl.Locale(languageTag).maximize().region ?? null;
  return {
    languageTag,
    regionCode,
    currencyCode: CURRENCIES_BY_REGION[regionCode ?? ''] ?? null,
    decimalSeparator: parts.find((part) => part.type === 'decimal')?.value ?? '.',
    groupingSeparator: parts.find((part) => part.type === 'group')?.value ?? ',',
  };
}

/** Throws a `UserFacingError` with the usage if `args` are invalid. */
export function parseInspectArguments(args: string[]): InspectOptions & { filePath: string } {
  try {
    const { values, positionals } = parseArgs({
      args,
      allowPositionals: true,
      options: { now: { type: 'string' }, locale: { type: 'string', default: 'en-US' } },
    });
    const [filePath] = positionals;
    if (!filePath || positionals.length > 1) throw new Error('Expected exactly one FILE.');
    const now = values.now === undefined ? new Date() : parseISO(values.now);
    if (Number.isNaN(now.getTime())) throw new Error(`--now "${values.now}" is not an ISO time.`);
    return { filePath, now, locale: createLocale(values.locale) };
  } catch (error) {
    throw new UserFacingError(`${(error as Error).message}\n${USAGE}`);
  }
}
