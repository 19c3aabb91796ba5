import { buildMeterReading, buildRig, buildTextContext, TODAY } from '@test/builders';
import { US_LOCALE } from '@test/locales';
import { createUpdateReadings, type MeterUpdate, suggestTripDistance } from './meterUpdate';

const trailer = buildRig({ id: 'trailer', type: 'travel_trailer', odoUnit: 'km' });
const context = {
  rig: buildRig(),
  trailers: [trailer],
  tripStart: 42_000,
  meterReadings: [],
  separators: US_LOCALE,
  formatter: buildTextContext().formatter,
};

it('suggests the distance driven in the unit of the trailer', () => {
  expect(suggestTripDistance(context, trailer, '42,100')).toBe('160.9');
});

it('suggests no distance for an odometer below tripStart', () => {
  expect(suggestTripDistance(context, trailer, '41,999')).toBe('');
});

it('records no distance for a trailer if only its hours are entered', () => {
  const update: MeterUpdate = { odometer: null, genHours: 12, distanceMode: 'trip', trips: [] };

  const readings = createUpdateReadings({ ...context, rig: trailer }, update, TODAY, () => 'new');

  expect(readings).toMatchObject([{ odometer: null, genHours: 12 }]);
});

it('dates a reading today if only the other meter has a later one', () => {
  const meterReadings = [buildMeterReading({ date: '2026-06-16', genHours: 12 })];
  const update: MeterUpdate = {
    odometer: 42_100,
    genHours: null,
    distanceMode: 'total',
    trips: [],
  };

  const readings = createUpdateReadings({ ...context, meterReadings }, update, TODAY, () => 'new');

  expect(readings).toMatchObject([{ date: TODAY }]);
});
