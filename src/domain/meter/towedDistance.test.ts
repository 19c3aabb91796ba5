import { buildMeterReading, buildRig } from '@test/builders';
import { addTripDistance, getTripStart } from './towedDistance';

const truck = buildRig({ type: 'tow_vehicle', odometer: 60_000 });
const meterUpdate = buildMeterReading({ odometer: 61_200 });

it('starts from the value on a tow vehicle that has no readings', () => {
  expect(getTripStart([], truck)).toBe(60_000);
});

it('starts from the last meter update, not from a later service', () => {
  const readings = [meterUpdate, buildMeterReading({ odometer: 61_400, serviceId: 'service-1' })];

  expect(getTripStart(readings, truck)).toBe(61_200);
});

it('ignores an update of only the generator hours', () => {
  expect(getTripStart([meterUpdate, buildMeterReading({ genHours: 12 })], truck)).toBe(61_200);
});

it('includes the distance on an odometer that a service replaced', () => {
  const replacement = buildMeterReading({
    odometer: 0,
    replacedOdometer: 61_400,
    serviceId: 'service-1',
  });

  expect(getTripStart([meterUpdate, replacement], truck)).toBe(-200);
});

it('rounds the new total to one decimal place', () => {
  expect(addTripDistance([], buildRig({ odometer: 0.1 }), 0.2)).toBe(0.3);
});
