import { parseRows } from './csvRows';

it('rejects a row with more than 200 columns', () => {
  expect(() => parseRows(`Date${',Note'.repeat(200)}`)).toThrow('Row 1 has more than 200 columns');
});
