import { parseNumber } from './parseNumber';

const US = { decimalSeparator: '.', groupingSeparator: ',' };
const GERMAN = { decimalSeparator: ',', groupingSeparator: '.' };
const FRENCH = { decimalSeparator: ',', groupingSeparator: '\u202f' };

it.each([
  ['44,600', 44_600, US],
  ['1,250.5', 1250.5, US],
  ['12,50', 12.5, US],
  [' .5 ', 0.5, US],
  ['0', 0, US],
  ['-3', -3, US],
  ['1.250,50', 1250.5, GERMAN],
  ['12.50', 12.5, GERMAN],
  ['44 600', 44_600, FRENCH],
])('parses "%s" as %d', (text, expected, separators) => {
  expect(parseNumber(text, separators, 2)).toBe(expected);
});

it.each(['', '.', '-', '12abc', '1e5', '1.e5', '1,2,3', '1.2.3', '12.345', '0,125', '1234,567'])(
  'rejects "%s"',
  (text) => {
    expect(parseNumber(text, US, 2)).toBeNull();
  },
);
