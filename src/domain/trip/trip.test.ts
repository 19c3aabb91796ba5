import { TODAY } from '@test/builders';
import { US_LOCALE } from '@test/locales';
import { createTripFormSchema, parseTrip } from './trip';

it.each([
  [TODAY, TODAY],
  ['2026-06-14', null],
])('parses the return date %s as %s', (returnDate, expected) => {
  const values = { rigIds: [], returnDate, distance: '', genHours: '' };

  expect(parseTrip(createTripFormSchema(US_LOCALE, TODAY), values).returnDate).toBe(expected);
});
