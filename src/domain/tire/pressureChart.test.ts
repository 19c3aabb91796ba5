import { addCalendarDays, toLocalDate } from '@/utils/calendarDate';
import { buildPressureReading, buildTextContext, TODAY } from '@test/builders';
import { buildPressureChart } from './pressureChart';
import { filterRecentReadings, listTireReadings } from './pressureHistory';

/** Returns one reading per day, ending on `TODAY`. */
function buildDailyReadings(psiValues: number[]) {
  return psiValues.map((psi, index) => {
    const date = toLocalDate(addCalendarDays(TODAY, index + 1 - psiValues.length)).toISOString();
    return buildPressureReading({ id: `pressure-${index}`, date, psi });
  });
}

function buildChart(psiValues: number[]) {
  return buildPressureChart(buildDailyReadings(psiValues), 80, buildTextContext());
}

it('has no chart without readings', () => {
  expect(buildChart([])).toBeNull();
});

it('centers a single reading', () => {
  expect(buildChart([80])?.points).toMatchObject([{ x: 0.5 }]);
});

it('scales points by time and pressure', () => {
  expect(buildChart([90, 75, 60])).toMatchObject({
    ticks: [90, 75, 60],
    points: [
      { x: 0, y: 0, level: 'normal' },
      { x: 0.5, y: 0.5, level: 'warning' },
      { x: 1, y: 1, level: 'critical' },
    ],
  });
});

it('summarizes the readings for screen readers', () => {
  expect(buildChart([82, 68, 79])?.summary).toBe(
    'Pressure chart, Jun 13, 2026 to Jun 15, 2026. Target 80 psi. Lowest 68 psi. Highest 82 psi. Latest 79 psi',
  );
});

it('keeps a single pressure drop when it downsamples thousands of readings', () => {
  const points = buildChart(
    Array.from({ length: 3000 }, (_, index) => (index === 1234 ? 40 : 80)),
  )!.points;

  expect(points.length).toBeLessThan(70);
  expect(points).toContainEqual(
    expect.objectContaining({ id: 'pressure-1234', level: 'critical' }),
  );
});

it('lists the readings of one tire in date order', () => {
  const readings = buildDailyReadings([80, 79, 78]);
  const storedReadings = [buildPressureReading({ tireId: 'tire-2' }), ...readings].reverse();

  expect(listTireReadings(storedReadings, 'tire-1')).toEqual(readings);
});

it('includes the first day of a recent period', () => {
  const [firstReading] = filterRecentReadings(buildDailyReadings(Array(100).fill(80)), 3, TODAY);

  expect(firstReading?.date).toBe(toLocalDate('2026-03-15').toISOString());
});
