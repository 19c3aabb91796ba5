import { buildMeterReading, buildRig } from '@test/builders';
import { findAdjacentReadings, groupReadingsByYear } from './readingHistory';

const earlier = buildMeterReading({ id: 'earlier', odometer: 44_000 });
const later = buildMeterReading({ id: 'later', odometer: 44_600 });

it.each([
  ['the other meter', { genHours: 312 }],
  ['another rig', { rigId: 'rig-2', odometer: 18_000 }],
])('skips a reading of %s to find the previous reading', (_, fields) => {
  const readings = [earlier, buildMeterReading(fields), later];

  expect(findAdjacentReadings(readings, later, 'odometer').previous).toBe(earlier);
});

it('hides a reading of hours alone while the rig has no generator', () => {
  const readings = [earlier, buildMeterReading({ genHours: 312 })];

  expect(groupReadingsByYear(readings, buildRig()).get(2026)).toEqual([earlier]);
});
