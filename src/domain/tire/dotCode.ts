import { addWeeks } from 'date-fns/addWeeks';
import { startOfISOWeekYear } from 'date-fns/startOfISOWeekYear';

import { type CalendarDate, toCalendarDate, toLocalDate } from '@/utils/calendarDate';
import type { Tire } from './tire';

export type ManufactureWeek = Pick<Tire, 'mfgWeek' | 'mfgYear'>;
type ParsedDotCode = ManufactureWeek & Pick<Tire, 'dotCode'>;

const WEEK_AND_YEAR = /(0[1-9]|[1-4]\d|5[0-3])(\d\d)$/;
/** The format before 2000. Without this check, a digit of the previous group would complete it. */
const THREE_DIGIT_DATE_GROUP = / \d{3}$/;

/** Returns the Monday of the ISO week. Week 53 of a 52-week year rolls over into the next year. */
export function getManufactureDate({ mfgWeek, mfgYear }: ManufactureWeek): CalendarDate {
  const firstMonday = startOfISOWeekYear(toLocalDate(`${mfgYear}-07-01`));
  return toCalendarDate(addWeeks(firstMonday, mfgWeek - 1));
}

/**
 * Parses a whole sidewall code or its last four digits. Returns `null` if those digits are not a
 * week and a year, or if that week starts after `today`.
 */
export function parseDotCode(text: string, today: CalendarDate): ParsedDotCode | null {
  const dotCode = normalizeDotCode(text);
  const match = WEEK_AND_YEAR.exec(dotCode.replaceAll(' ', ''));
  if (!match || THREE_DIGIT_DATE_GROUP.test(dotCode)) return null;
  const parsedCode = { dotCode, mfgWeek: Number(match[1]), mfgYear: 2000 + Number(match[2]) };
  return getManufactureDate(parsedCode) <= today ? parsedCode : null;
}

/** Returns `text` in upper case, single-spaced and without the "DOT" prefix. */
function normalizeDotCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/^\s*DOT/, '')
    .replace(/\s+/g, ' ')
    .trim();
}
