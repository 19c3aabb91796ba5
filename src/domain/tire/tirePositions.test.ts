import { buildTire } from '@test/builders';
import { isPositionOccupied } from './tirePositions';

it('matches an occupied position, ignoring letter case and surrounding spaces', () => {
  expect(isPositionOccupied(' front LEFT ', [buildTire({ position: 'Front left' })])).toBe(true);
});
