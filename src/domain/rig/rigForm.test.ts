import { TODAY } from '@test/builders';
import { US_LOCALE } from '@test/locales';
import { createNewRigFormValues, createRigFormSchema, type RigFormValues } from './rigForm';

function parseForm(fields: Partial<RigFormValues>) {
  const values = { ...createNewRigFormValues('mi'), name: 'Big Blue', odometer: '0', ...fields };
  return createRigFormSchema(US_LOCALE, TODAY).safeParse(values);
}

it.each([
  ['1899', false],
  ['1900', true],
  ['2028', true],
  ['2029', false],
])('validates model year %s as %s in 2026', (year, expected) => {
  expect(parseForm({ year }).success).toBe(expected);
});

it('ignores invalid hours that are hidden with the generator', () => {
  expect(parseForm({ hasGenerator: false, genHours: '12abc' }).data?.genHours).toBeNull();
});

it('clears the tow vehicle of a rig that is not a trailer', () => {
  expect(parseForm({ type: 'motorhome', towVehicleId: 'truck' }).data?.towVehicleId).toBeNull();
});
