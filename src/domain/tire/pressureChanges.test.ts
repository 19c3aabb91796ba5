import { toCalendarDate, toLocalDate } from '@/utils/calendarDate';
import { buildGarage, buildPressureReading, TODAY } from '@test/builders';
import { addPressureReadings, correctPressureReading } from './pressureChanges';

/** This instant is on the next day in UTC. */
const NOW = toLocalDate(TODAY, 23);

function addReadingOn(date: string) {
  const check = { date, cold: true, measurements: [{ tireId: 'tire-1', psi: 80 }] };
  return addPressureReadings(buildGarage(), check, NOW, () => 'pressure-1').pressureReadings[0]!;
}

it('stores a check from today at the current time', () => {
  expect(addReadingOn(TODAY).date).toBe(NOW.toISOString());
});

it('stores a back-dated check on its local date', () => {
  expect(toCalendarDate(addReadingOn('2026-05-01').date)).toBe('2026-05-01');
});

it.each([
  ['2026-06-10', '2026-06-10T14:00:00.000Z'],
  ['2026-06-09', toLocalDate('2026-06-09').toISOString()],
])('stores a June 10 reading corrected to %s at %s', (date, expectedTimestamp) => {
  const reading = buildPressureReading({ date: '2026-06-10T14:00:00.000Z' });
  const garage = buildGarage({ pressureReadings: [reading] });

  const result = correctPressureReading(garage, reading, { date, cold: false, psi: 78 }, NOW);

  expect(result.pressureReadings).toEqual([
    { ...reading, date: expectedTimestamp, cold: false, psi: 78 },
  ]);
});
