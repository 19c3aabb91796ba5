import { isCostHeader } from '@/domain/csv/headerRoles';
import type { GarageRecords } from '@/domain/garage';
import type { ServiceEntry } from '@/domain/service/serviceEntry';
import { REDACTED_TEXT, transformEntryText, transformFreeText } from './freeText';

const AMOUNT = String.raw`\d+(?:[.,]\d+|[ '’\u00a0\u202f]\d{3}\b)*`;
const LABELED_AMOUNT = new RegExp(`((?:cost|labou?r|paid|price|tax|total): ?)${AMOUNT}`, 'gi');
/** The CSV import keeps each cost component as such a line, labeled with its header. */
const LABELED_NUMBER_LINE = new RegExp(`^(.+): -?${AMOUNT} *$`, 'gm');
const TWO_DECIMAL_NUMBER = /\d[\d.,]*[.,]\d\d\b/g;

function redactCostLine(line: string, label: string): string {
  return isCostHeader(label) ? `${label}: ${REDACTED_TEXT}` : line;
}

function redactEntryCost(entry: ServiceEntry): ServiceEntry {
  const redactMatch = (match: string): string =>
    Number(match.replace(/\D/g, '')) === entry.costCents ? REDACTED_TEXT : match;
  return transformEntryText({ ...entry, costCents: 0 }, (text) =>
    text.replace(TWO_DECIMAL_NUMBER, redactMatch).replace(LABELED_NUMBER_LINE, redactCostLine),
  );
}

/**
 * Sets every cost to 0. In free text, replaces each amount that has a currency ("$12.99",
 * "40 EUR") or a cost label ("Labor: 80"), and each repetition of the entry's cost ("paid 86.40").
 */
export function redactCosts(records: GarageRecords): GarageRecords {
  const codes = [...new Set(records.serviceEntries.map((entry) => entry.currency))];
  const names = [...codes, 'dollars?', 'bucks', 'euros', 'pesos'].join('|');
  const currencyFirst = String.raw`(?:[$€£¥]|\b(?:${names})) ?${AMOUNT}`;
  const currencyLast = String.raw`${AMOUNT} ?(?:[$€£¥]|(?:${names})\b)(?! ?\d)`;
  const pattern = new RegExp(`${currencyFirst}|${currencyLast}`, 'gi');

  const result = transformFreeText(records, (text) =>
    text.replace(pattern, REDACTED_TEXT).replace(LABELED_AMOUNT, `$1${REDACTED_TEXT}`),
  );
  return { ...result, serviceEntries: result.serviceEntries.map(redactEntryCost) };
}
