import fc from 'fast-check';

import { RIG_SYSTEMS } from '@/domain/rig/rigSystem';
import { buildRig, buildServiceEntry } from '@test/builders';
import { previewCsv } from '@test/csvPreview';
import { toServiceEntry } from './importChanges';
import { formatServiceLogCsv } from './serviceLogCsv';

const RIGS = [buildRig(), buildRig({ id: 'rig-2', name: '=Truck; "red"', odoUnit: 'km' })];
const TEXT_FRAGMENTS = [
  ...'=+-@\'",;|\t\r\n \u00a0é🚐a1',
  'N/A',
  'Total',
  'Self',
  '## Costs',
  '1.5',
];

const textArbitrary = fc.string({ unit: fc.constantFrom(...TEXT_FRAGMENTS), maxLength: 5 });
const meterArbitrary = fc.option(fc.nat(99_999_990).map((tenths) => tenths / 10));
const entryArbitrary = fc
  .record({
    rigId: fc.constantFrom('rig-1', 'rig-2'),
    system: fc.constantFrom(...RIG_SYSTEMS),
    description: textArbitrary,
    odometer: meterArbitrary,
    genHours: meterArbitrary,
    costCents: fc.nat(),
    currency: fc.constantFrom('USD', 'CAD', 'EUR', 'THB'),
    doneBy: fc.constantFrom('self' as const, 'shop' as const),
    shop: textArbitrary.map((text) => text || null),
    parts: textArbitrary,
    notes: textArbitrary,
  })
  .map(buildServiceEntry);

it.each(['.', ','])('imports every field back unchanged with decimal mark "%s"', (decimalMark) =>
  fc.assert(
    fc.asyncProperty(fc.array(entryArbitrary, { minLength: 1 }), async (entries) => {
      const csv = formatServiceLogCsv(RIGS, entries, decimalMark);

      for (const rig of RIGS) {
        const expectedEntries = entries.filter((entry) => entry.rigId === rig.id);
        if (expectedEntries.length === 0) continue;
        const { newEntries } = await previewCsv([csv], { rig });
        expect(newEntries.map((entry) => toServiceEntry(entry, 'service-1', rig.id))).toEqual(
          expectedEntries,
        );
      }
    }),
    { seed: 5, numRuns: 60 },
  ),
);

it('writes a byte order mark, CRLF line endings and the oldest entry first', () => {
  const entries = [
    buildServiceEntry({ odometer: 44_600.5, costCents: 8640, doneBy: 'shop', shop: 'Valley RV' }),
    buildServiceEntry({ date: '2024-04-05', system: 'roof_seals', description: 'Reseal' }),
  ];

  expect(formatServiceLogCsv(RIGS, entries, '.').split('\r\n')).toEqual([
    '\ufeffRig,Date,System,Description,Odometer,Distance unit,Generator hours,Cost,Currency,Done by,Shop,Parts,Notes',
    'Big Blue,2024-04-05,Roof and seals,Reseal,,mi,,0.00,USD,Self,,,',
    'Big Blue,2026-06-15,Engine,Oil and filter,44600.5,mi,,86.40,USD,Shop,Valley RV,,',
    '',
  ]);
});

it('uses semicolons where the decimal mark is a comma', () => {
  const entries = [buildServiceEntry({ costCents: 8640 })];

  expect(formatServiceLogCsv(RIGS, entries, ',')).toContain(';86,40;USD;');
});

it.each(['=1+1', '+1', '-5 °F', '@shop', ' =1', '=1\n2'])('escapes the formula %j', (notes) => {
  expect(formatServiceLogCsv(RIGS, [buildServiceEntry({ notes })], '.')).toContain(`"'${notes}"`);
});

it('distinguishes two rigs with the same name', async () => {
  const rigs = [buildRig(), buildRig({ id: 'rig-2' })];
  const entries = rigs.map((rig) => buildServiceEntry({ rigId: rig.id }));

  const { selection } = await previewCsv([formatServiceLogCsv(rigs, entries, '.')]);

  expect(selection.vehicleNames).toEqual(['Big Blue', 'Big Blue (2)']);
});
