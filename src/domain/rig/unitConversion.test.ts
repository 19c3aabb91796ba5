import { buildGarage, buildMeterReading, buildServiceEntry, buildTask } from '@test/builders';
import { convertRigDistances, convertTaskDistances } from './unitConversion';

it('converts every distance of the rig and no hours', () => {
  const garage = buildGarage({
    meterReadings: [buildMeterReading({ odometer: 100, replacedOdometer: 1000, genHours: 12 })],
    serviceEntries: [buildServiceEntry({ odometer: 100 }), buildServiceEntry({ id: 'service-2' })],
    tasks: [
      buildTask({ meterInterval: 5000, meterLead: 500, lastDoneMeter: 100, meterOffset: 10 }),
    ],
  });

  expect(convertRigDistances(garage, 'rig-1', 'km')).toMatchObject({
    rigs: [{ odoUnit: 'km', odometer: 67_592.4 }],
    meterReadings: [{ odometer: 160.9, replacedOdometer: 1609.3, genHours: 12 }],
    serviceEntries: [{ odometer: 160.9 }, { odometer: null }],
    tasks: [{ meterInterval: 8046.7, meterLead: 804.7, lastDoneMeter: 160.9, meterOffset: 16.1 }],
  });
});

it('leaves the records of another rig unchanged', () => {
  const meterReadings = [buildMeterReading({ rigId: 'rig-2', odometer: 100 })];

  expect(convertRigDistances(buildGarage({ meterReadings }), 'rig-1', 'km').meterReadings).toBe(
    meterReadings,
  );
});

it('leaves a generator-hour task unchanged', () => {
  const task = buildTask({ meterInterval: 100, meterKind: 'genHours' });

  expect(convertTaskDistances(task, 'mi', 'km')).toBe(task);
});
