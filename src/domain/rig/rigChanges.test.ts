import { buildGarage, buildRig } from '@test/builders';
import { saveRig } from './rigChanges';

it('keeps the stored meter values when an update turns the generator off', () => {
  const garage = buildGarage({ rigs: [buildRig({ hasGenerator: true, genHours: 312 })] });

  const { rigs } = saveRig(garage, buildRig({ odometer: 50_000, genHours: null }));

  expect(rigs).toMatchObject([{ hasGenerator: false, odometer: 42_000, genHours: 312 }]);
});

it.each([
  ['travel_trailer', null],
  ['tow_vehicle', 'rig-1'],
] as const)(
  'saves a tow vehicle as a %s and leaves its trailer with towVehicleId %s',
  (type, expected) => {
    const trailer = buildRig({ id: 'trailer', type: 'fifth_wheel', towVehicleId: 'rig-1' });

    const { rigs } = saveRig(buildGarage({ rigs: [buildRig(), trailer] }), buildRig({ type }));

    expect(rigs[1].towVehicleId).toBe(expected);
  },
);
