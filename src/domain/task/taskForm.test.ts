import { DEFAULT_START_MONTHS } from '@/domain/settings/settings';
import { createFormatter } from '@/utils/formatter';
import { buildTask, TODAY } from '@test/builders';
import { GERMAN_LOCALE, US_LOCALE } from '@test/locales';
import type { Cadence } from './task';
import { createTaskFormSchema, createTaskFormValues } from './taskForm';

const schema = createTaskFormSchema(US_LOCALE, DEFAULT_START_MONTHS.north, TODAY);
const blankValues = createTaskFormValues(buildTask(), createFormatter(US_LOCALE));

function enableCadence(cadence: Cadence, fields: object, values = blankValues) {
  const cadenceValues = { ...values.cadences[cadence], isEnabled: true, ...fields };
  return { ...values, cadences: { ...values.cadences, [cadence]: cadenceValues } };
}

function listInvalidFields(values: object) {
  return schema.safeParse(values).error?.issues.map((issue) => issue.path.at(-1)) ?? [];
}

it('reports a blank title, a missing cadence and a future baseline together', () => {
  const values = { ...blankValues, title: ' ', lastDoneDate: '2026-06-16' };

  expect(listInvalidFields(values)).toEqual(['title', 'cadences', 'lastDoneDate']);
});

it.each<[Cadence, object, string]>([
  ['meter', {}, 'meterInterval'],
  ['meter', { meterInterval: '0', meterLead: '5' }, 'meterInterval'],
  ['meter', { meterInterval: '12abc' }, 'meterInterval'],
  ['meter', { meterInterval: '5,000', meterLead: '-1' }, 'meterLead'],
  ['meter', { meterInterval: '5,000', lastDoneMeter: '-1' }, 'lastDoneMeter'],
  ['date', {}, 'dateInterval'],
  ['date', { dateInterval: '0' }, 'dateInterval'],
  ['date', { dateInterval: '1.5' }, 'dateInterval'],
  ['date', { dateInterval: '99999' }, 'dateInterval'],
  ['season', { seasonLeadDays: '7' }, 'seasons'],
])('rejects the %s cadence %j at %s', (cadence, fields, expectedField) => {
  expect(listInvalidFields(enableCadence(cadence, fields))).toEqual([expectedField]);
});

it.each<[Cadence, object, string, number]>([
  ['meter', { meterInterval: '5,000' }, 'meterLead', 5000],
  ['date', { dateInterval: '10', dateUnit: 'day' }, 'dateLeadDays', 10],
  ['date', { dateInterval: '1', dateUnit: 'month' }, 'dateLeadDays', 28],
  ['date', { dateInterval: '2', dateUnit: 'month' }, 'dateLeadDays', 59],
  ['date', { dateInterval: '12', dateUnit: 'month' }, 'dateLeadDays', 365],
  ['date', { dateInterval: '1', dateUnit: 'year' }, 'dateLeadDays', 365],
  ['season', { seasons: ['fall'] }, 'seasonLeadDays', 365],
  ['season', { seasons: ['fall', 'winter'] }, 'seasonLeadDays', 91],
])('requires for the %s cadence %j a %s below %i', (cadence, fields, leadField, limit) => {
  const validateLead = (lead: number) =>
    listInvalidFields(enableCadence(cadence, { ...fields, [leadField]: String(lead) }));

  expect(validateLead(limit - 1)).toEqual([]);
  expect(validateLead(limit)).toEqual([leadField]);
});

it('neither validates nor stores the fields of a disabled cadence', () => {
  const values = enableCadence('meter', {
    isEnabled: false,
    meterInterval: 'x',
    lastDoneMeter: '5',
  });

  const input = schema.parse(enableCadence('date', { dateInterval: '6' }, values));

  expect(input).toMatchObject({ meterKind: null, meterInterval: null, lastDoneMeter: null });
});

it.each([
  ['0', 0],
  ['', null],
])('parses the baseline reading "%s" as %s', (lastDoneMeter, expected) => {
  const values = enableCadence('meter', { meterInterval: '100', lastDoneMeter });

  expect(schema.parse(values).lastDoneMeter).toBe(expected);
});

it.each([US_LOCALE, GERMAN_LOCALE])('round-trips a task in $languageTag', (locale) => {
  const task = buildTask({
    meterInterval: 5000,
    meterLead: 0,
    lastDoneMeter: 40_000.5,
    fixedDueDate: '2027-06-30',
    dateLeadDays: 30,
    seasons: ['fall'],
  });
  const localeSchema = createTaskFormSchema(locale, DEFAULT_START_MONTHS.north, TODAY);

  const input = localeSchema.parse(createTaskFormValues(task, createFormatter(locale)));

  expect(task).toMatchObject(input);
});
