import { buildServiceEntry } from '@test/builders';
import { previewCsv } from '@test/csvPreview';

const HEADER = 'Date,Miles,Work,Cost';
const ROW = '2024-04-05,1000,Oil change,80';
const existingEntries = [
  buildServiceEntry({
    date: '2024-04-05',
    odometer: 1000,
    description: 'Oil change',
    costCents: 8000,
  }),
];

it('skips a row that matches an entry, ignoring letter case and spacing', async () => {
  const preview = await previewCsv([HEADER, '2024-04-05,1000,OIL  CHANGE,80'], { existingEntries });

  expect(preview).toMatchObject({ newEntries: [], duplicates: [{ hasDifferentCost: false }] });
});

it.each(['2024-04-06,1000,Oil change,80', '2024-04-05,,Oil change,80', '2024-04-05,1000,Oil,80'])(
  'imports "%s", which differs in one field',
  async (row) => {
    expect((await previewCsv([HEADER, row], { existingEntries })).newEntries).toHaveLength(1);
  },
);

it.each(['95', '€80'])('marks a match whose cost differs, at %s', async (cost) => {
  const preview = await previewCsv([HEADER, `2024-04-05,1000,Oil change,${cost}`], {
    existingEntries,
  });

  expect(preview).toMatchObject({ newEntries: [], duplicates: [{ hasDifferentCost: true }] });
});

it('keeps two identical rows as two entries', async () => {
  expect((await previewCsv([HEADER, ROW, ROW])).newEntries).toHaveLength(2);
});

it('imports the second of two identical rows if the log has one', async () => {
  expect((await previewCsv([HEADER, ROW, ROW], { existingEntries })).newEntries).toHaveLength(1);
});

it('matches an entry to one row only, preferring the row with its cost', async () => {
  const lines = [HEADER, '2024-04-05,1000,Oil change,15', ROW];

  expect((await previewCsv(lines, { existingEntries })).newEntries).toMatchObject([
    { costCents: 1500 },
  ]);
});

it('compares odometers in the unit of the rig', async () => {
  const lines = ['Date,Km,Work', '2024-04-05,1609.3,Oil change'];

  expect((await previewCsv(lines, { existingEntries })).duplicates).toHaveLength(1);
});
