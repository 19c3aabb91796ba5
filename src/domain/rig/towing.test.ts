import { buildRig } from '@test/builders';
import { listLinkedTrailers, listTowVehicles } from './towing';

const motorhome = buildRig();
const car = buildRig({ id: 'car', type: 'towed_car', towVehicleId: motorhome.id });
const trailer = buildRig({ id: 'trailer', type: 'travel_trailer', towVehicleId: motorhome.id });
const rigs = [motorhome, car, trailer];

it('offers neither a trailer nor the edited rig as a tow vehicle', () => {
  expect(listTowVehicles(rigs, car.id)).toEqual([motorhome]);
});

it('ignores the towVehicleId of a rig that is not a trailer', () => {
  expect(listLinkedTrailers(rigs, motorhome.id)).toEqual([trailer]);
});
