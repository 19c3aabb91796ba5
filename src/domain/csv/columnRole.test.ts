import { assignColumnRole } from './columnRole';

it('lets two columns share a repeatable role', () => {
  expect(assignColumnRole(['cost', 'notes'], 1, 'cost')).toEqual(['cost', 'cost']);
});
