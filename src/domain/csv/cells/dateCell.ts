import type { CalendarDate } from '@/utils/calendarDate';
import { foldText } from '@/utils/foldText';

export const DATE_ORDERS = ['monthFirst', 'dayFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  monthFirst: 'month first',
  dayFirst: 'day first',
  yearFirst: 'year first',
};

/** The date that a cell means in each order; `null` where that date does not exist. */
export type DateCandidates = Record<DateOrder, CalendarDate | null>;

const MAX_DATE_LENGTH = 60;
const MIN_YEAR = 1900;
/** A two-digit year from this value up is in the 1900s. */
const CENTURY_PIVOT = 60;
const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** English, German, French and Spanish names and abbreviations, without accents. */
const MONTH_NUMBERS = new Map(
  [
    'jan january januar janv janvier ene enero',
    'feb february februar fev fevr fevrier febrero',
    'mar march marz mrz mars marzo',
    'apr april avr avril abr abril',
    'may mai mayo',
    'jun june juni juin junio',
    'jul july juli juil juillet julio',
    'aug august aout ago agosto',
    'sep sept september septembre septiembre',
    'oct october okt oktober octobre octubre',
    'nov november novembre noviembre',
    'dec december dez dezember decembre dic diciembre',
  ].flatMap((names, index) => names.split(' ').map((name) => [name, String(index + 1)] as const)),
);

const TIME_SUFFIX =
  /(t|,? +(at +)?)\d{1,2}(:\d\d[\d:.]* ?([ap]\.?m\.?)?| ?[ap]m) ?[a-z]{0,4} ?([+-][\d:]+)?$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? */;
const FILLER_WORDS = /(?<=\d)(st|nd|rd|th|er)\b|\b(of|de)\b/g;
const THREE_PARTS = /^(\d+|[a-z]+)[-/., ]+(\d+|[a-z]+)[-/., '’]+(\d+)\.?$/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
const SERIAL_DATE = /^([2-6]\d{4})([.,]\d+)?$/;
/** The only spelling in which a two-digit year commonly comes first. */
const SHORT_ISO_DATE = /^\d\d-\d\d-\d\d$/;

function parseYear(yearText: string): number {
  const year = Number(yearText);
  if (yearText.length !== 2) return year;
  return year + (year < CENTURY_PIVOT ? 2000 : 1900);
}

function buildDate(yearText: string, monthText: string, dayText: string): CalendarDate | null {
  if (yearText.length > 4 || monthText.length > 2 || dayText.length > 2) return null;
  const year = parseYear(yearText);
  const month = Number(monthText);
  const day = Number(dayText);
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  const monthLength = month === 2 && isLeapYear ? 29 : (MONTH_LENGTHS[month - 1] ?? 0);
  return year >= MIN_YEAR && day >= 1 && day <= monthLength
    ? `${year}-${monthText.padStart(2, '0')}-${dayText.padStart(2, '0')}`
    : null;
}

/** A spreadsheet counts days from 1899-12-30, with no time zone. */
function convertSerialDate(dayCount: number): CalendarDate {
  return new Date(Date.UTC(1899, 11, 30 + dayCount)).toISOString().slice(0, 10);
}

function createUniformCandidates(date: CalendarDate | null): DateCandidates {
  return { monthFirst: date, dayFirst: date, yearFirst: date };
}

/** Returns `null` if `cell` does not have the form of a date. A time and its zone are ignored. */
export function parseDateCell(cell: string): DateCandidates | null {
  if (cell.length > MAX_DATE_LENGTH) return null;
  const text = foldText(cell)
    .trim()
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(FILLER_WORDS, '');

  const match = THREE_PARTS.exec(text) ?? COMPACT_DATE.exec(text);
  if (!match) {
    const serialMatch = SERIAL_DATE.exec(text);
    return serialMatch && createUniformCandidates(convertSerialDate(Number(serialMatch[1])));
  }

  const [, first = '', second = '', third = ''] = match;
  const leadingMonth = MONTH_NUMBERS.get(first);
  const middleMonth = MONTH_NUMBERS.get(second);
  if (leadingMonth) return createUniformCandidates(buildDate(third, leadingMonth, second));
  if (/^\d{4}$/.test(first))
    return createUniformCandidates(buildDate(first, middleMonth ?? second, third));
  if (middleMonth) return createUniformCandidates(buildDate(third, middleMonth, first));
  if (/\D/.test(first + second)) return null;
  return {
    monthFirst: buildDate(third, first, second),
    dayFirst: buildDate(third, second, first),
    yearFirst: SHORT_ISO_DATE.test(text) ? buildDate(first, second, third) : null,
  };
}

/** Returns whether `cell` is a date in any column. A serial number could be an odometer reading. */
export function isDateCell(cell: string): boolean {
  if (!/\d/.test(cell) || SERIAL_DATE.test(cell)) return false;
  return Object.values(parseDateCell(cell) ?? {}).some(Boolean);
}
