import { US_LOCALE } from '@test/locales';
import { createOptionalNumberSchema, createRequiredNumberSchema } from './inputSchemas';

const RULES = { maxFractionDigits: 1, maxValue: 100 } as const;
const getMessage = (schema, text) => schema.safeParse(text).error?.issues[0].message;

it.each([
  [' ', null],
  ['0', 0],
  ['100', 100],
])('converts the optional text "%s" to %s', (text, expected) => {
  expect(createOptionalNumberSchema(US_LOCALE, RULES).parse(text)).toBe(expected);
});

it.each([
  ['', 'Enter the hours'],
  ['1.25', 'Enter a number with at most one decimal place'],
  ['-1', 'This can’t be negative'],
  ['101', 'That number is too large'],
])('rejects the required text "%s" with "%s"', (text, expected) => {
  const schema = createRequiredNumberSchema(US_LOCALE, RULES, 'Enter the hours');

  expect(getMessage(schema, text)).toBe(expected);
});

it('rejects 0 when the number must be positive', () => {
  const schema = createOptionalNumberSchema(US_LOCALE, { ...RULES, isPositive: true });

  expect(getMessage(schema, '0')).toBe('Enter a number above 0');
});
