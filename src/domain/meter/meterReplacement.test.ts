import { getDecidingCadence } from '@test/getDecidingCadence';
import type { Garage } from '@/domain/garage';
import { buildGarage, buildMeterReading, buildTask } from '@test/builders';
import { deleteReading, saveReading } from './readingChanges';

const task = buildTask({
  meterInterval: 5000,
  lastDoneMeter: 85_000,
  baselineServiceId: 'service-1',
});
const garage = buildGarage({
  tasks: [task],
  meterReadings: [buildMeterReading({ id: 'old', odometer: 88_000 })],
});

function saveOdometer(source: Garage, id: string, odometer: number): Garage {
  return saveReading(source, buildMeterReading({ id, odometer }), { odometer: 'replacement' });
}

const replacedGarage = saveOdometer(garage, 'first', 0);

it('keeps the remaining distance: due at 90,000 with 88,000 replaced by 0 is due at 2,000', () => {
  expect(getDecidingCadence(replacedGarage)).toMatchObject({ dueReading: 2000 });
  expect(replacedGarage.tasks).toMatchObject([
    { lastDoneMeter: 0, meterOffset: 3000, baselineServiceId: null },
  ]);
});

it('records the final value of the old meter on the new reading', () => {
  expect(replacedGarage.meterReadings).toMatchObject([
    { odometer: 88_000, replacedOdometer: null },
    { odometer: 0, replacedOdometer: 88_000 },
  ]);
});

it('keeps an overdue task overdue by the same distance', () => {
  const overdueGarage = { ...garage, tasks: [{ ...task, lastDoneMeter: 82_000 }] };

  expect(getDecidingCadence(saveOdometer(overdueGarage, 'first', 0))).toMatchObject({
    status: 'overdue',
    remainingValue: -1000,
  });
});

it('accumulates the distance over two replacements', () => {
  const drivenGarage = saveOdometer(replacedGarage, 'second', 500);

  expect(getDecidingCadence(saveOdometer(drivenGarage, 'third', 10))).toMatchObject({
    dueReading: 1510,
  });
});

it('leaves tasks of another meter, of another rig or with no baseline unchanged', () => {
  const tasks = [
    buildTask({ meterInterval: 100, meterKind: 'genHours', lastDoneMeter: 10 }),
    buildTask({ id: 'task-2', rigId: 'rig-2', meterInterval: 5000, lastDoneMeter: 10 }),
    buildTask({ id: 'task-3', meterInterval: 5000 }),
  ];

  expect(saveOdometer({ ...garage, tasks }, 'first', 0).tasks).toBe(tasks);
});

it('moves the baselines when the first reading of the new meter is corrected', () => {
  expect(getDecidingCadence(saveOdometer(replacedGarage, 'first', 12))).toMatchObject({
    dueReading: 2012,
  });
});

it.each([88_000, 88_100])(
  'reverts the replacement when its reading is corrected to %i',
  (odometer) => {
    const result = saveOdometer(replacedGarage, 'first', odometer);

    expect(getDecidingCadence(result)).toMatchObject({ dueReading: 90_000 });
    expect(result.meterReadings[1]).toMatchObject({ replacedOdometer: null });
  },
);

it('reverts the replacement when its only reading is deleted', () => {
  expect(deleteReading(replacedGarage, 'first').tasks).toMatchObject([
    { lastDoneMeter: 85_000, meterOffset: 0 },
  ]);
});

it('moves the replacement to the next reading when its first reading is deleted', () => {
  const result = deleteReading(saveOdometer(replacedGarage, 'second', 500), 'first');

  expect(result.meterReadings[1]).toMatchObject({ odometer: 500, replacedOdometer: 88_000 });
  expect(getDecidingCadence(result)).toMatchObject({ dueReading: 2000 });
});

it('reverts a deleted replacement if the next reading follows the old meter', () => {
  const result = deleteReading(saveOdometer(replacedGarage, 'second', 88_500), 'first');

  expect(getDecidingCadence(result)).toMatchObject({ dueReading: 90_000 });
});

it('keeps the offset of the first replacement when the second is reverted', () => {
  const twiceReplaced = saveOdometer(saveOdometer(replacedGarage, 'second', 500), 'third', 10);

  expect(deleteReading(twiceReplaced, 'third').tasks).toEqual(replacedGarage.tasks);
});

it.each([
  ['manually', { lastDoneMeter: 300, baselineServiceId: null }],
  ['by a service', { lastDoneMeter: 0, baselineServiceId: 'service-2' }],
])('keeps a baseline set %s on the new meter when its first reading is corrected', (_, fields) => {
  const tasks = [{ ...task, ...fields }];

  expect(saveOdometer({ ...replacedGarage, tasks }, 'first', 12).tasks).toBe(tasks);
});

it('keeps the replacement when its first reading was a mistake', () => {
  const input = buildMeterReading({ id: 'second', odometer: 12 });

  const result = saveReading(saveOdometer(garage, 'first', 120), input, { odometer: 'mistake' });

  expect(getDecidingCadence(result)).toMatchObject({ dueReading: 2012 });
});

it('records no replacement for a jump', () => {
  expect(saveOdometer(garage, 'jump', 188_000).tasks).toBe(garage.tasks);
});

it('keeps the replacement of an hour meter when its first reading is corrected', () => {
  const reading = buildMeterReading({ genHours: 0, replacedGenHours: 312 });

  const result = saveReading(buildGarage({ meterReadings: [reading] }), {
    ...reading,
    genHours: 2,
  });

  expect(result.meterReadings).toMatchObject([{ genHours: 2, replacedGenHours: 312 }]);
});
