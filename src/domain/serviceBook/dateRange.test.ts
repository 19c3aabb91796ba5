import { TODAY } from '@test/builders';
import { getRangeError } from './dateRange';

it('accepts a range of one day', () => {
  expect(getRangeError({ startDate: TODAY, endDate: TODAY })).toBeUndefined();
});
