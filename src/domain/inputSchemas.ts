import * as z from 'zod';

import type { CalendarDate } from '@/utils/calendarDate';
import type { Formatter } from '@/utils/formatter';
import { type NumberSeparators, parseNumber } from '@/utils/parseNumber';
import { calendarDateSchema } from './fieldSchemas';

export interface NumberRules {
  maxFractionDigits: 0 | 1 | 2;
  maxValue: number;
  /** Rejects 0. A negative number is always rejected. */
  isPositive?: boolean;
}

const FORMAT_MESSAGES = {
  0: 'Enter a whole number',
  1: 'Enter a number with at most one decimal place',
  2: 'Enter a number with at most two decimal places',
};

function getNumberError(value: number | null, rules: NumberRules): string | null {
  if (value === null) return FORMAT_MESSAGES[rules.maxFractionDigits];
  if (rules.isPositive && value <= 0) return 'Enter a number above 0';
  if (value < 0) return 'This can’t be negative';
  return value > rules.maxValue ? 'That number is too large' : null;
}

/** Returns a schema that converts typed text to a number, and blank text to `null`. */
export function createOptionalNumberSchema(
  separators: NumberSeparators,
  rules: NumberRules,
): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const value = parseNumber(text, separators, rules.maxFractionDigits);
    const message = getNumberError(value, rules);
    if (message) context.addIssue({ code: 'custom', message });
    return value;
  });
}

/** Returns a schema that converts typed text to a number, and rejects blank text with `blankMessage`. */
export function createRequiredNumberSchema(
  separators: NumberSeparators,
  rules: NumberRules,
  blankMessage: string,
): z.ZodType<number, string> {
  return createOptionalNumberSchema(separators, rules).pipe(z.number(blankMessage));
}

export function createRequiredTextSchema(blankMessage: string): z.ZodString {
  return z.string().trim().min(1, blankMessage);
}

export const FUTURE_DATE_MESSAGE = 'The date can’t be in the future';

export function createPastDateSchema(today: CalendarDate): typeof calendarDateSchema {
  return calendarDateSchema.refine((date) => date <= today, FUTURE_DATE_MESSAGE);
}

/** Returns the text that `createOptionalNumberSchema` reads back as `value`. */
export function formatNumberInput(value: number | null, formatter: Formatter): string {
  return value === null ? '' : formatter.formatNumber(value);
}

export function addFieldIssue(context: z.RefinementCtx, fieldName: string, message: string): void {
  context.addIssue({ code: 'custom', path: [fieldName], message });
}
