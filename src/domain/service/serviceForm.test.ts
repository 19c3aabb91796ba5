import {
  buildGarage,
  buildMeterReading,
  buildRig,
  buildSettings,
  buildTask,
  TODAY,
} from '@test/builders';
import { GERMAN_LOCALE, US_LOCALE } from '@test/locales';
import { logService } from '@test/serviceChanges';
import { createFormatter } from '@/utils/formatter';
import { createServiceFormSchema } from './serviceFormSchema';
import { createEditServiceValues, createNewServiceValues } from './serviceFormValues';
import { previewLinkedTasks } from './servicePreview';

const formatter = createFormatter(US_LOCALE);
const garage = buildGarage({
  tasks: [
    buildTask({
      meterInterval: 5000,
      dateInterval: 12,
      lastDoneMeter: 40_000,
      lastDoneDate: '2025-08-01',
    }),
    buildTask({ id: 'generator', meterInterval: 150, meterKind: 'genHours' }),
    buildTask({
      id: 'propane',
      title: 'Propane',
      system: 'propane_appliances',
      fixedDueDate: '2026-06-30',
    }),
    buildTask({ id: 'roof', title: 'Roof', seasons: ['fall'], lastSeasonDone: '2025-fall' }),
    buildTask({ id: 'other-rig', rigId: 'rig-2' }),
  ],
});
const context = { garage, rig: buildRig(), today: TODAY, formatter, separators: US_LOCALE };

const buildValues = (fields) => ({
  ...createNewServiceValues('service-1', context),
  description: 'Work',
  ...fields,
});
const parseForm = (fields) =>
  createServiceFormSchema(garage, US_LOCALE, TODAY).safeParse(buildValues(fields));

describe('initial values', () => {
  it.each([
    ['2026-06-09', '44,600'],
    ['2026-06-08', ''],
  ])('prefill a reading from %s as "%s"', (date, expected) => {
    const meterReadings = [buildMeterReading({ date, odometer: 44_600, genHours: 312 })];

    const values = createNewServiceValues('service-1', {
      ...context,
      garage: { ...garage, meterReadings },
    });

    expect(values).toMatchObject({ odometer: expected, genHours: '' });
  });

  it('take the currency of Settings', () => {
    const canadianGarage = buildGarage({ settings: buildSettings({ currency: 'CAD' }) });

    const values = createNewServiceValues('service-1', { ...context, garage: canadianGarage });

    expect(values.currency).toBe('CAD');
  });

  it('link only tasks of the rig, and take the system of the first', () => {
    const taskIds = ['deleted', 'other-rig', 'propane', 'propane'];

    expect(createNewServiceValues('service-1', context, { taskIds })).toMatchObject({
      taskIds: ['propane'],
      system: 'propane_appliances',
    });
  });

  it.each([US_LOCALE, GERMAN_LOCALE])(
    'parse back to the edited entry in $languageTag',
    (locale) => {
      const logged = logService(garage, { odometer: 45_100.5, genHours: 0, costCents: 125_050 });
      const [entry] = logged.serviceEntries;

      const values = createEditServiceValues(entry, {
        garage: logged,
        formatter: createFormatter(locale),
      });

      expect(createServiceFormSchema(logged, locale, TODAY).parse(values).entry).toEqual(entry);
    },
  );
});

describe('validation', () => {
  it.each([
    ['a future date', { date: '2026-06-16' }, ['date']],
    ['a third decimal in a cost', { cost: '1.234' }, ['cost']],
    ['a negative reading', { odometer: '-1' }, ['odometer']],
    ['no description and no task', { description: ' ' }, ['description']],
    ['a meter task without its reading', { taskIds: ['task-1'] }, ['odometer']],
    ['an unanswered next due date', { taskIds: ['propane'] }, ['nextDueDates']],
    [
      'a next due date on the service date',
      { taskIds: ['propane'], nextDueDates: { propane: TODAY } },
      ['nextDueDates'],
    ],
    ['two invalid fields', { cost: '12abc', taskIds: ['task-1'] }, ['cost', 'odometer']],
  ])('rejects %s', (_, fields, expectedFieldNames) => {
    expect(parseForm(fields).error.issues.map(({ path }) => path[0])).toEqual(expectedFieldNames);
  });

  it('accepts an unchanged date that a change of time zone put in the future', () => {
    const date = '2026-06-16';
    const schema = createServiceFormSchema(logService(garage, { date }), US_LOCALE, TODAY);

    expect(schema.safeParse(buildValues({ date })).success).toBe(true);
  });

  it.each([
    ['the service is too old to move the baseline', { taskIds: ['task-1'], date: '2019-03-01' }],
    ['the rig has no generator', { taskIds: ['generator'] }],
  ])('requires no reading if %s', (_, fields) => {
    expect(parseForm(fields).success).toBe(true);
  });

  it.each([
    [{ cost: '' }, { costCents: 0 }],
    [{ cost: '19.99' }, { costCents: 1999 }],
    [{ doneBy: 'self', shop: 'High Desert RV' }, { shop: null }],
    [{ doneBy: 'shop', shop: ' High Desert RV ' }, { shop: 'High Desert RV' }],
    [
      { description: '', odometer: '0', taskIds: ['task-1', 'roof'] },
      { description: 'Oil and filter, Roof' },
    ],
  ])('saves %j as %j', (fields, expected) => {
    expect(parseForm(fields).data.entry).toMatchObject(expected);
  });
});

it.each([
  ['Next due at 49,600 mi or Jun 15, 2027', { taskIds: ['task-1'], odometer: '44,600' }],
  ['Next due Jun 15, 2027', { taskIds: ['task-1'], odometer: '' }],
  ['Next due Sep 1, 2026', { taskIds: ['roof'], date: '2026-08-10' }],
  [
    'Done again since · Still due at 45,000 mi or Aug 1, 2026',
    { taskIds: ['task-1'], date: '2019-03-01' },
  ],
  ['Saving archives this task', { taskIds: ['propane'], nextDueDates: { propane: null } }],
])('previews "%s"', (expected, fields) => {
  expect(previewLinkedTasks(buildValues(fields), context)[0].summary).toBe(expected);
});
