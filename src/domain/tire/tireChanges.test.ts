import { buildGarage, buildTire, TODAY } from '@test/builders';
import { removeTire, restoreTire } from './tireChanges';

it('clears the removal date of a restored tire', () => {
  const garage = buildGarage({ tires: [buildTire()] });

  expect(restoreTire(removeTire(garage, 'tire-1', TODAY), 'tire-1')).toEqual(garage);
});
