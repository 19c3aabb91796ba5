import { buildRig, buildServiceEntry, buildTextContext } from '@test/builders';
import { listSystemBars, listYearBars } from './costBreakdown';
import { buildCostColumns } from './costTable';
import { formatTotals } from './costText';
import { listYearTotals, sumCostsByCurrency } from './costTotals';

const ENTRIES = [
  buildServiceEntry({ date: '2026-01-01', costCents: 1000 }),
  buildServiceEntry({ date: '2026-03-01', costCents: 4000, system: 'tires' }),
  buildServiceEntry({ date: '2026-04-01', costCents: 90_000, currency: 'CAD' }),
  buildServiceEntry({ date: '2026-05-01', costCents: 0, currency: 'MXN', system: 'chassis' }),
  buildServiceEntry({ date: '2024-12-31', costCents: 10_000, rigId: 'rig-2' }),
];

it('sums each currency separately and omits a zero total', () => {
  expect(sumCostsByCurrency(ENTRIES)).toEqual([
    { currency: 'CAD', costCents: 90_000 },
    { currency: 'USD', costCents: 15_000 },
  ]);
});

it('totals by rig, year of the service date and currency', () => {
  expect(listYearTotals(ENTRIES)).toEqual([
    { rigId: 'rig-1', year: 2026, currency: 'CAD', costCents: 90_000 },
    { rigId: 'rig-1', year: 2026, currency: 'USD', costCents: 5000 },
    { rigId: 'rig-2', year: 2024, currency: 'USD', costCents: 10_000 },
  ]);
});

it('formats the Settings currency first and any other with its ISO code', () => {
  expect(formatTotals(sumCostsByCurrency(ENTRIES), buildTextContext())).toEqual([
    '$150.00',
    'CAD\u00a0900.00',
  ]);
});

it.each([
  ['USD', [1, 0, 0.5]],
  ['CAD', [0, 0, 1]],
])('scales the bars of consecutive years to %s alone', (currency, expectedFractions) => {
  const bars = listYearBars(listYearTotals(ENTRIES), currency);

  expect(bars.map((bar) => bar.key)).toEqual([2024, 2025, 2026]);
  expect(bars.map((bar) => bar.fraction)).toEqual(expectedFractions);
});

it('adds no empty bars after a mistyped year', () => {
  const entries = [...ENTRIES, buildServiceEntry({ date: '1026-01-01', costCents: 1 })];

  expect(listYearBars(listYearTotals(entries), 'USD').map((bar) => bar.key)).toEqual([
    1026, 2024, 2025, 2026,
  ]);
});

it.each([
  [2026, ['tires', 'engine']],
  [2025, []],
  [null, ['engine', 'tires']],
])('ranks the systems that have a cost in year %s', (year, expectedSystems) => {
  expect(listSystemBars(ENTRIES, year, 'USD').map((bar) => bar.key)).toEqual(expectedSystems);
});

it('builds the rig by year table with totals in both directions', () => {
  const columns = buildCostColumns(
    [buildRig(), buildRig({ id: 'rig-2' })],
    listYearTotals(ENTRIES),
  );

  const centsByColumn = columns.map(({ label, cells }) => [
    label,
    cells.map(({ totals }) => totals.map((total) => total.costCents)),
  ]);
  expect(centsByColumn).toEqual([
    ['All time', [[90_000, 5000], [10_000], [90_000, 15_000]]],
    ['2026', [[90_000, 5000], [], [90_000, 5000]]],
    ['2024', [[], [10_000], [10_000]]],
  ]);
});

describe('with entries that are not in date order', () => {
  const dates = ['2025-01-01', '2024-01-01', '2026-01-01'];
  const entries = dates.map((date) => buildServiceEntry({ date, costCents: 1 }));

  it('lists the year totals oldest first', () => {
    expect(listYearTotals(entries).map((total) => total.year)).toEqual([2024, 2025, 2026]);
  });

  it('lists the table columns newest first', () => {
    const columns = buildCostColumns([buildRig()], listYearTotals(entries));

    expect(columns.map((column) => column.label)).toEqual(['All time', '2026', '2025', '2024']);
  });
});
