import { buildGarage, buildTask } from '@test/builders';
import { US_LOCALE } from '@test/locales';
import { createDefaultSettings, DEFAULT_START_MONTHS } from './settings';
import { updateSettings } from './settingsChanges';

it.each([
  ['US', 'USD', { hemisphere: 'north', distanceUnit: 'mi', pressureUnit: 'psi' }],
  ['AU', 'AUD', { hemisphere: 'south', distanceUnit: 'km', pressureUnit: 'psi' }],
  ['DE', 'EUR', { hemisphere: 'north', distanceUnit: 'km', pressureUnit: 'kpa' }],
])('derives the first-run settings for region %s', (regionCode, currency, expected) => {
  expect(createDefaultSettings({ ...US_LOCALE, regionCode, currencyCode: currency })).toMatchObject(
    { ...expected, currency },
  );
});

const seasonTask = buildTask({
  seasons: ['fall'],
  lastDoneDate: '2025-09-03',
  lastSeasonDone: '2025-fall',
});

it('derives lastSeasonDone again when the start months change', () => {
  const garage = updateSettings(buildGarage({ tasks: [seasonTask] }), {
    seasonStartMonths: DEFAULT_START_MONTHS.south,
  });

  expect(garage.tasks[0].lastSeasonDone).toBe('2025-spring');
});

it('keeps the tasks when the start months are saved unchanged', () => {
  const garage = buildGarage({ tasks: [seasonTask] });

  expect(
    updateSettings(garage, { seasonStartMonths: { ...DEFAULT_START_MONTHS.north } }).tasks,
  ).toBe(garage.tasks);
});

it('derives lastSeasonDone again when a single start month changes', () => {
  const seasonStartMonths = { ...DEFAULT_START_MONTHS.north, fall: 10 };

  const { tasks } = updateSettings(buildGarage({ tasks: [seasonTask] }), { seasonStartMonths });

  expect(tasks[0].lastSeasonDone).toBe('2025-summer');
});

it('clears the lastSeasonDone of a task with no lastDoneDate when the start months change', () => {
  const garage = buildGarage({ tasks: [{ ...seasonTask, lastDoneDate: null }] });

  const { tasks } = updateSettings(garage, { seasonStartMonths: DEFAULT_START_MONTHS.south });

  expect(tasks[0].lastSeasonDone).toBeNull();
});
