import type { MeterReading } from '@/domain/meter/meterReading';
import { buildGarage, buildMeterReading, buildServiceEntry, buildTask } from '@test/builders';
import { setBaseline } from './serviceBaseline';

const task = buildTask({ meterInterval: 5000, lastDoneMeter: 85_000 });
const service = buildServiceEntry({ odometer: 87_000 });
const serviceReading = buildMeterReading({ odometer: 87_000, serviceId: service.id });
const replacement = buildMeterReading({ id: 'replacement', odometer: 0, replacedOdometer: 88_000 });

function getBaseline(meterReadings: MeterReading[]) {
  return setBaseline(task, service, buildGarage({ meterReadings }));
}

it('converts the reading if its meter was replaced later on the same day', () => {
  expect(getBaseline([serviceReading, replacement])).toMatchObject({
    lastDoneMeter: 0,
    meterOffset: 1000,
    baselineServiceId: null,
  });
});

it.each([
  ['on an earlier date', [{ ...replacement, date: '2026-06-14' }]],
  ['earlier on the same day', [replacement, serviceReading]],
  ['on the day of an unsaved service', [replacement]],
  ['on another rig', [serviceReading, { ...replacement, rigId: 'rig-2' }]],
  [
    'of the other meter',
    [serviceReading, buildMeterReading({ genHours: 0, replacedGenHours: 312 })],
  ],
])('ignores a replacement %s', (_, meterReadings) => {
  expect(getBaseline(meterReadings)).toMatchObject({ lastDoneMeter: 87_000, meterOffset: 0 });
});

it('keeps lastDoneMeter if the service has no reading', () => {
  expect(setBaseline(task, buildServiceEntry(), buildGarage()).lastDoneMeter).toBe(85_000);
});
