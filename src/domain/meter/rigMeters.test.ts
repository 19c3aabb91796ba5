import { buildMeterReading, buildRig } from '@test/builders';
import { getRigMeters } from './rigMeters';

const rig = buildRig({ odometer: 100, genHours: 5 });

it('uses the values on the rig when it has no reading', () => {
  const otherRigReading = buildMeterReading({ rigId: 'rig-2', odometer: 900 });

  expect(getRigMeters([otherRigReading], rig)).toEqual({ odometer: 100, genHours: 5 });
});

it('prefers the later date over the higher index', () => {
  const readings = [
    buildMeterReading({ date: '2026-06-10', odometer: 44_600 }),
    buildMeterReading({ date: '2019-03-01', odometer: 9000 }),
  ];

  expect(getRigMeters(readings, rig).odometer).toBe(44_600);
});

it('prefers the higher index on the same date, even for a value of 0', () => {
  const readings = [buildMeterReading({ odometer: 88_000 }), buildMeterReading({ odometer: 0 })];

  expect(getRigMeters(readings, rig).odometer).toBe(0);
});

it('reads each meter from the latest reading that has it', () => {
  const readings = [
    buildMeterReading({ odometer: 200, genHours: 7 }),
    buildMeterReading({ odometer: 300, genHours: null }),
  ];

  expect(getRigMeters(readings, rig)).toEqual({ odometer: 300, genHours: 7 });
});

it('treats a reading of 0 hours as a value', () => {
  expect(getRigMeters([buildMeterReading({ genHours: 0 })], rig).genHours).toBe(0);
});
