import { buildPressureReading, buildTextContext, buildTire, TODAY } from '@test/builders';
import { convertToPsi, getPressureLevel } from './pressure';
import { summarizePressure } from './pressureSummary';
import type { PressureReading } from './tire';
import { getTireAgeYears, listTireStatuses } from './tireStatus';
import { describeAgeWarning, describePressureWarning, formatPressure } from './tireText';

const textContext = buildTextContext();

function getStatus(pressureReadings: PressureReading[], tire = buildTire(), today = TODAY) {
  return listTireStatuses({ tires: [tire], pressureReadings }, today)[0]!;
}

function buildReading(day: number, psi: number, temperature: 'cold' | 'hot' = 'cold') {
  return buildPressureReading({
    date: `2026-06-0${day}T14:00:00.000Z`,
    psi,
    cold: temperature === 'cold',
  });
}

describe('age', () => {
  it('counts years from the Monday of the DOT week', () => {
    expect(getTireAgeYears({ mfgWeek: 12, mfgYear: 2021 }, '2026-06-15')).toBe(5.2);
  });

  it.each([
    ['2026-03-03', 4.9, null],
    ['2026-03-05', 5, 'At your 5-year limit'],
    ['2026-06-15', 5.2, 'Past your 5-year limit'],
  ])('compares the limit with the age displayed on %s', (today, expectedAge, expectedWarning) => {
    const status = getStatus([], buildTire({ maxAgeYears: 5 }), today);

    expect(status.ageYears).toBe(expectedAge);
    expect(describeAgeWarning(status, textContext)).toBe(expectedWarning);
  });

  it('has no warning without a limit', () => {
    expect(getStatus([], buildTire({ mfgYear: 2001 })).isPastAgeLimit).toBe(false);
  });
});

describe('pressure', () => {
  it.each([
    [90, 80, 'psi', 'normal'],
    [76, 80, 'psi', 'normal'],
    [75.9, 80, 'psi', 'warning'],
    [72, 80, 'psi', 'warning'],
    [71.9, 80, 'psi', 'critical'],
    [0, 80, 'psi', 'critical'],
    [475, 500, 'kpa', 'normal'],
    [450, 500, 'kpa', 'warning'],
    [449, 500, 'kpa', 'critical'],
  ] as const)('rates %d of %d %s as %s', (pressure, target, unit, expectedLevel) => {
    expect(getPressureLevel(convertToPsi(pressure, unit), convertToPsi(target, unit))).toBe(
      expectedLevel,
    );
  });

  it('reads 350 kPa back as 350', () => {
    const metricContext = buildTextContext({ pressureUnit: 'kpa' });

    expect(formatPressure(convertToPsi(350, 'kpa'), metricContext)).toBe('350 kPa');
  });

  it('uses the latest cold reading by date', () => {
    expect(getStatus([buildReading(2, 75), buildReading(1, 60)]).pressureLevel).toBe('warning');
  });

  it('uses the higher index of two readings with the same timestamp', () => {
    expect(getStatus([buildReading(1, 60), buildReading(1, 80)]).pressureLevel).toBe('normal');
  });

  it('ignores the readings of other tires', () => {
    expect(getStatus([buildPressureReading({ tireId: 'tire-2' })]).pressureLevel).toBe('unknown');
  });

  it('shows a later hot reading without improving the level', () => {
    const status = getStatus([buildReading(1, 75), buildReading(2, 88, 'hot')]);

    expect(status.pressureLevel).toBe('warning');
    expect(summarizePressure(status, textContext)).toEqual({
      value: '75',
      comparison: '6% below 80 psi',
      otherReading: 'Later 88 psi hot',
    });
  });

  it('takes a worse level from a later hot reading', () => {
    const status = getStatus([buildReading(1, 80), buildReading(2, 68, 'hot')]);

    expect(status.pressureLevel).toBe('critical');
    expect(describePressureWarning(status, textContext)).toBe('15% below 80 psi, hot');
  });

  it('ignores a hot reading from before the latest cold reading', () => {
    const status = getStatus([buildReading(1, 60, 'hot'), buildReading(2, 80)]);

    expect(summarizePressure(status, textContext)).toEqual({
      value: '80',
      comparison: 'of 80 psi',
      otherReading: null,
    });
  });

  it('has an unknown level if the only reading is hot and not low', () => {
    const status = getStatus([buildReading(1, 88, 'hot')]);

    expect(status.pressureLevel).toBe('unknown');
    expect(summarizePressure(status, textContext)).toMatchObject({
      value: '88 hot',
      comparison: 'of 80 psi',
    });
  });
});
