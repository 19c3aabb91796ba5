import { buildTextContext, buildTire, TODAY } from '@test/builders';
import { US_LOCALE } from '@test/locales';
import { createPressureCheckSchema, createPressureCorrectionSchema } from './pressureForms';
import { createTireFormSchema, createTireFormValues, type TireFormContext } from './tireForm';

const PSI_CONTEXT: TireFormContext = { separators: US_LOCALE, unit: 'psi', today: TODAY };
const KPA_CONTEXT: TireFormContext = { ...PSI_CONTEXT, unit: 'kpa' };

describe('tire form', () => {
  const tire = buildTire({ targetPsi: 80 });
  const kpaValues = createTireFormValues(tire, buildTextContext({ pressureUnit: 'kpa' }));

  it('keeps the stored PSI if the kPa target is unchanged', () => {
    expect(createTireFormSchema(KPA_CONTEXT, tire).parse(kpaValues).targetPsi).toBe(80);
  });

  it('converts a changed kPa target without rounding', () => {
    const input = createTireFormSchema(KPA_CONTEXT, tire).parse({
      ...kpaValues,
      targetPressure: '350',
    });

    expect(input.targetPsi).toBeCloseTo(50.763208, 6);
  });

  it.each([
    ['position', ' ', 'Enter where this tire is on the rig'],
    ['targetPressure', '', 'Enter the target pressure'],
    ['targetPressure', '0', 'Enter a number above 0'],
    ['targetPressure', '800', 'That number is too large'],
    ['maxAgeYears', '0', 'Enter a number above 0'],
  ])('rejects %s "%s"', (fieldName, text, expectedMessage) => {
    const values = { ...createTireFormValues(tire, buildTextContext()), [fieldName]: text };

    expect(createTireFormSchema(PSI_CONTEXT).safeParse(values).error?.issues).toMatchObject([
      { path: [fieldName], message: expectedMessage },
    ]);
  });
});

describe('pressure forms', () => {
  it('skips a blank row and keeps a pressure of 0', () => {
    const rows = [
      { tireId: 'tire-1', pressure: ' ' },
      { tireId: 'tire-2', pressure: '0' },
    ];

    const check = createPressureCheckSchema(PSI_CONTEXT).parse({ date: TODAY, cold: true, rows });

    expect(check.measurements).toEqual([{ tireId: 'tire-2', psi: 0 }]);
  });

  it('keeps the stored PSI if the kPa reading is unchanged', () => {
    const values = { date: TODAY, cold: false, pressure: '551.6' };

    expect(createPressureCorrectionSchema(KPA_CONTEXT, 80).parse(values).psi).toBe(80);
  });

  it('rejects a future date', () => {
    const result = createPressureCheckSchema(PSI_CONTEXT).safeParse({
      date: '2026-06-16',
      cold: true,
      rows: [],
    });

    expect(result.error?.issues).toMatchObject([{ path: ['date'] }]);
  });
});
