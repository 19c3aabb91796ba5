import {
  buildGarage,
  buildMeterReading,
  buildRig,
  buildServiceEntry,
  buildTask,
  TODAY,
} from '@test/builders';
import { createCurrentReading, deleteReading, saveReading } from './readingChanges';
import { getRigMeters } from './rigMeters';

const rig = buildRig();
const serviceReading = buildMeterReading({ odometer: 451_000, serviceId: 'service-1' });
const servicedGarage = buildGarage({
  meterReadings: [serviceReading],
  serviceEntries: [buildServiceEntry({ odometer: 451_000 })],
  tasks: [
    buildTask({ meterInterval: 5000, lastDoneMeter: 451_000, baselineServiceId: 'service-1' }),
  ],
});

it('appends a new reading and keeps the identity of the other collections', () => {
  const input = buildMeterReading({ id: 'new', odometer: 451_200 });

  const result = saveReading(servicedGarage, input);

  expect(result.meterReadings).toEqual([serviceReading, input]);
  expect(result.tasks).toBe(servicedGarage.tasks);
  expect(result.serviceEntries).toBe(servicedGarage.serviceEntries);
});

it('stores no reading without a value', () => {
  expect(saveReading(servicedGarage, buildMeterReading({ id: 'new' }))).toBe(servicedGarage);
});

it('keeps the meter of a rig with no readings when a 2019 reading is saved', () => {
  const result = saveReading(
    buildGarage(),
    buildMeterReading({ date: '2019-03-01', odometer: 9000 }),
  );

  expect(getRigMeters(result.meterReadings, rig).odometer).toBe(42_000);
});

it('makes a reading current when the rig has one from a later time zone', () => {
  const readings = [buildMeterReading({ date: '2026-06-16', odometer: 44_000 })];

  const input = createCurrentReading(
    readings,
    rig,
    { id: 'new', odometer: 44_100, genHours: null },
    TODAY,
  );

  expect(input.date).toBe('2026-06-16');
});

it('corrects the service entry and its baselines with the reading', () => {
  const result = saveReading(servicedGarage, { ...serviceReading, odometer: 45_100 });

  expect(result.serviceEntries).toMatchObject([{ odometer: 45_100 }]);
  expect(result.tasks).toMatchObject([{ lastDoneMeter: 45_100 }]);
});

it('clears the service entry but keeps its baselines when the reading is deleted', () => {
  const result = deleteReading(servicedGarage, serviceReading.id);

  expect(result.meterReadings).toEqual([]);
  expect(result.serviceEntries).toMatchObject([{ odometer: null }]);
  expect(result.tasks).toBe(servicedGarage.tasks);
});

describe('a mistaken last reading', () => {
  const input = buildMeterReading({ id: 'new', odometer: 45_100 });

  it('is replaced', () => {
    const garage = buildGarage({ meterReadings: [buildMeterReading({ odometer: 451_000 })] });

    expect(saveReading(garage, input, { odometer: 'mistake' }).meterReadings).toEqual([input]);
  });

  it('keeps the value of its other meter', () => {
    const garage = buildGarage({
      meterReadings: [buildMeterReading({ odometer: 451_000, genHours: 312 })],
    });

    const { meterReadings } = saveReading(garage, input, { odometer: 'mistake' });

    expect(meterReadings).toMatchObject([{ odometer: null, genHours: 312 }, input]);
  });

  it('is corrected in the service entry and the baseline that it came with', () => {
    const result = saveReading(servicedGarage, input, { odometer: 'mistake' });

    expect(result.meterReadings).toMatchObject([
      { odometer: 45_100, serviceId: 'service-1' },
      input,
    ]);
    expect(result.serviceEntries).toMatchObject([{ odometer: 45_100 }]);
    expect(result.tasks).toMatchObject([{ lastDoneMeter: 45_100 }]);
  });

  it('is corrected in every service that copied it', () => {
    const earlierReading = buildMeterReading({ id: 'earlier', odometer: 44_000 });
    const meterReadings = [
      earlierReading,
      buildMeterReading({ id: 'source', odometer: 451_000 }),
      serviceReading,
      { ...serviceReading, id: 'copy', serviceId: 'service-2' },
    ];

    const result = saveReading({ ...servicedGarage, meterReadings }, input, {
      odometer: 'mistake',
    });

    expect(result.meterReadings).toMatchObject([
      earlierReading,
      { odometer: 45_100, serviceId: 'service-1' },
      { odometer: 45_100, serviceId: 'service-2' },
      input,
    ]);
    expect(result.tasks).toMatchObject([{ lastDoneMeter: 45_100 }]);
  });

  it('is replaced when both of its meters were mistyped', () => {
    const garage = buildGarage({
      meterReadings: [buildMeterReading({ odometer: 451_000, genHours: 3120 })],
    });
    const correction = { ...input, genHours: 312 };

    const result = saveReading(garage, correction, { odometer: 'mistake', genHours: 'mistake' });

    expect(result.meterReadings).toEqual([correction]);
  });
});
