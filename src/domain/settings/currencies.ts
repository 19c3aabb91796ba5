/** Hermes lacks `Intl.DisplayNames`, so the names are listed here. */
const CURRENCY_NAMES: Record<string, string> = {
  USD: 'US dollar',
  CAD: 'Canadian dollar',
  MXN: 'Mexican peso',
  EUR: 'Euro',
  GBP: 'British pound',
  AUD: 'Australian dollar',
  NZD: 'New Zealand dollar',
  ARS: 'Argentine peso',
  BRL: 'Brazilian real',
  CHF: 'Swiss franc',
  CLP: 'Chilean peso',
  CZK: 'Czech koruna',
  DKK: 'Danish krone',
  HUF: 'Hungarian forint',
  ISK: 'Icelandic króna',
  JPY: 'Japanese yen',
  MAD: 'Moroccan dirham',
  NOK: 'Norwegian krone',
  PLN: 'Polish złoty',
  RON: 'Romanian leu',
  SEK: 'Swedish krona',
  TRY: 'Turkish lira',
  ZAR: 'South African rand',
};

interface CurrencyOption {
  value: string;
  label: string;
  description: string | undefined;
}

/** Returns picker options: `preferredCodes` first, then the other known currencies. */
export function listCurrencyOptions(preferredCodes: readonly string[]): CurrencyOption[] {
  const codes = new Set([...preferredCodes, ...Object.keys(CURRENCY_NAMES)]);
  return [...codes].map((code) => ({
    value: code,
    label: code,
    description: CURRENCY_NAMES[code],
  }));
}
