import { buildServiceEntry, buildTask } from '@test/builders';
import { filterEntries, sortNewestFirst } from './serviceLog';
import { createSearchIndex, searchEntries } from './serviceSearch';
import { listShops, suggestParts, suggestShops } from './serviceSuggestions';

const entries = [
  buildServiceEntry({ id: 'oil', date: '2026-05-09', parts: 'FL-820S', taskIds: ['task-1'] }),
  buildServiceEntry({
    id: 'old-oil',
    date: '2024-05-01',
    parts: 'PH2',
    shop: 'taller pena',
    taskIds: ['task-1', 'deleted'],
  }),
  buildServiceEntry({
    id: 'roof',
    date: '2025-12-31',
    system: 'roof_seals',
    description: 'Reseal (rear)',
    shop: "Bob's RV",
  }),
  buildServiceEntry({
    id: 'tires',
    date: '2026-05-09',
    system: 'tires',
    description: 'Rotate',
    shop: 'Taller Peña',
    notes: 'Invoice 4471',
  }),
];
const getIds = (list) => list.map((entry) => entry.id);

it('sorts by date, then by index, both descending', () => {
  expect(getIds(sortNewestFirst(entries))).toEqual(['tires', 'oil', 'roof', 'old-oil']);
});

it.each([
  [{ system: 'engine', year: null }, ['oil', 'old-oil']],
  [{ system: null, year: 2025 }, ['roof']],
  [{ system: 'engine', year: 2026 }, ['oil']],
] as const)('filters by %j', (filter, expectedIds) => {
  expect(getIds(filterEntries(entries, filter))).toEqual(expectedIds);
});

it.each([
  ['RESEAL', ['roof']],
  ['fl-820', ['oil']],
  ['pena', ['old-oil', 'tires']],
  ['PEÑA', ['old-oil', 'tires']],
  ['lube', ['oil', 'old-oil']],
  [' taller  oil ', ['old-oil']],
  ['bob’s', ['roof']],
  ['(rear', ['roof']],
  ['4471', ['tires']],
  ['null', []],
])('searches for "%s"', (query, expectedIds) => {
  const index = createSearchIndex(entries, [buildTask({ title: 'Engine lube' })]);

  expect(getIds(searchEntries(index, query))).toEqual(expectedIds);
});

it.each([
  ['', ['Taller Peña', "Bob's RV"]],
  ['pen', ['Taller Peña']],
  ['Taller Peña', []],
])('suggests each matching shop once for "%s", most recent first', (typedText, expected) => {
  expect(suggestShops(listShops(entries), typedText)).toEqual(expected);
});

it.each([
  ['new', 'FL-820S'],
  ['oil', 'PH2'],
])('suggests the latest parts from a service other than "%s"', (id, expected) => {
  expect(suggestParts(entries, { id, taskIds: ['task-1'] })).toBe(expected);
});
