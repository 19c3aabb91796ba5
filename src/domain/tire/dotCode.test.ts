import { TODAY } from '@test/builders';
import { getManufactureDate, parseDotCode } from './dotCode';

it.each([
  ['1221', '1221'],
  ['DOT U2LL LMLR 1221', 'U2LL LMLR 1221'],
  ['  dot u2ll   lmlr1221 ', 'U2LL LMLR1221'],
  ['12 21', '12 21'],
])('parses "%s" as week 12 of 2021', (text, expectedCode) => {
  expect(parseDotCode(text, TODAY)).toEqual({ dotCode: expectedCode, mfgWeek: 12, mfgYear: 2021 });
});

it.each([
  ['week 58', '5821'],
  ['week 54', '5421'],
  ['week 00', '0021'],
  ['next week', '2626'],
  ['a three-digit code', '129'],
  ['a three-digit code after a group that ends in a digit', 'DOT EJ3J DFM1 219'],
  ['a code with no date', 'DOT U2LL LMLR'],
  ['blank text', ''],
])('rejects %s', (_description, text) => {
  expect(parseDotCode(text, TODAY)).toBeNull();
});

it('accepts the week that starts today', () => {
  expect(parseDotCode('2526', '2026-06-15')).toMatchObject({ mfgWeek: 25, mfgYear: 2026 });
});

it.each([
  [12, 2021, '2021-03-22'],
  [53, 2020, '2020-12-28'],
  [53, 2023, '2024-01-01'],
  [1, 2025, '2024-12-30'],
])('dates week %i of %i as %s', (mfgWeek, mfgYear, expectedDate) => {
  expect(getManufactureDate({ mfgWeek, mfgYear })).toBe(expectedDate);
});
