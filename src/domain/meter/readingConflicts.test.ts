import type { Rig } from '@/domain/rig/rig';
import { buildGarage, buildMeterReading, buildRig } from '@test/builders';
import type { MeterReading } from './meterReading';
import { findReadingConflicts } from './readingConflicts';

function listConflictKinds(
  storedFields: Partial<MeterReading>[],
  inputFields: Partial<MeterReading>,
  rig: Rig = buildRig(),
) {
  const meterReadings = storedFields.map((fields, index) =>
    buildMeterReading({ id: `stored-${index}`, ...fields }),
  );
  return findReadingConflicts(
    buildGarage({ rigs: [rig], meterReadings }),
    buildMeterReading(inputFields),
  ).map(({ meterKind, kind }) => `${meterKind} ${kind}`);
}

describe('a new reading', () => {
  it('accepts the same value', () => {
    expect(listConflictKinds([{ odometer: 44_600 }], { odometer: 44_600 })).toEqual([]);
  });

  it('accepts a value that precedes the first reading', () => {
    expect(
      listConflictKinds([{ odometer: 44_600 }], { date: '2025-06-01', odometer: 41_000 }),
    ).toEqual([]);
  });

  it('reports a decrease on each meter', () => {
    const kinds = listConflictKinds([{ odometer: 44_600, genHours: 10.4 }], {
      odometer: 0,
      genHours: 10.3,
    });

    expect(kinds).toEqual(['odometer decrease', 'genHours decrease']);
  });

  it('reports 198,600 to 1,999,105 as a jump', () => {
    expect(listConflictKinds([{ odometer: 198_600 }], { odometer: 1_999_105 })).toEqual([
      'odometer jump',
    ]);
  });

  it.each([
    { meterKind: 'odometer', odoUnit: 'mi', date: '2026-06-15', limit: 10_500 },
    { meterKind: 'odometer', odoUnit: 'mi', date: '2026-06-05', limit: 15_000 },
    { meterKind: 'odometer', odoUnit: 'km', date: '2026-06-05', limit: 24_140 },
    { meterKind: 'genHours', odoUnit: 'km', date: '2026-06-14', limit: 168 },
  ] as const)(
    'allows $limit on $meterKind since $date for a rig in $odoUnit',
    ({ meterKind, odoUnit, date, limit }) => {
      const stored = [{ date, [meterKind]: 0 }];
      const rig = buildRig({ odoUnit });

      expect(listConflictKinds(stored, { [meterKind]: limit }, rig)).toEqual([]);
      expect(listConflictKinds(stored, { [meterKind]: limit + 0.1 }, rig)).toEqual([
        `${meterKind} jump`,
      ]);
    },
  );

  it('accepts a back-dated value', () => {
    expect(
      listConflictKinds([{ odometer: 44_600 }], { date: '2019-03-01', odometer: 9000 }),
    ).toEqual([]);
  });

  it('compares with the value on a rig that has no readings', () => {
    expect(listConflictKinds([], { odometer: 41_000 })).toEqual(['odometer decrease']);
  });

  it('accepts a value from before a rig with no readings was added', () => {
    expect(listConflictKinds([], { date: '2019-03-01', odometer: 9000 })).toEqual([]);
  });

  it('accepts any first value for the generator', () => {
    expect(listConflictKinds([{ odometer: 44_600 }], { genHours: 90_000 })).toEqual([]);
  });
});

describe('an edited reading', () => {
  const stored = [
    { date: '2026-05-01', odometer: 44_000 },
    { date: '2026-06-01', odometer: 44_600 },
  ];

  it('is compared with the reading before it, not with its own value', () => {
    const input = { id: 'stored-1', date: '2026-06-01' };

    expect(listConflictKinds(stored, { ...input, odometer: 44_100 })).toEqual([]);
    expect(listConflictKinds(stored, { ...input, odometer: 43_000 })).toEqual([
      'odometer decrease',
    ]);
  });

  it('is checked when its new date makes it the latest', () => {
    expect(listConflictKinds(stored, { id: 'stored-0', odometer: 44_000 })).toEqual([
      'odometer decrease',
    ]);
  });

  it('accepts a confirmed jump that is unchanged', () => {
    const kinds = listConflictKinds([{ odometer: 0 }, { odometer: 90_000 }], {
      id: 'stored-1',
      odometer: 90_000,
    });

    expect(kinds).toEqual([]);
  });

  it('accepts any correction of the only reading', () => {
    expect(listConflictKinds([{ odometer: 42_000 }], { id: 'stored-0', odometer: 4200 })).toEqual(
      [],
    );
  });
});
