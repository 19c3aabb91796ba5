import { buildGarage, buildServiceEntry } from '@test/builders';
import { redactCosts } from './redactCosts';
import { redactVin } from './redactVin';

const VIN = '1F66F5DY0K0A12345';

function buildGarageWithNotes(notes: string) {
  return buildGarage({ serviceEntries: [buildServiceEntry({ notes, costCents: 128_640 })] });
}

it.each([
  ['Filter $12.99, oil $ 1,040.', 'Filter [left out], oil [left out].'],
  ['Öl 1.250,50 € und 12€', 'Öl [left out] und [left out]'],
  ['USD 40 or 45 usd or 50 dollars', '[left out] or [left out] or [left out]'],
  ['WIX 51372 $9.50', 'WIX 51372 [left out]'],
  ['Labor: 80, Tax: 6.40', 'Labor: [left out], Tax: [left out]'],
  ['Subtotal (USD): 80', 'Subtotal (USD): [left out]'],
  ['Kosten: 40\nRepairs: 9.95', 'Kosten: [left out]\nRepairs: [left out]'],
  ['Parts: 40\nTorque: 140', 'Parts: [left out]\nTorque: 140'],
  ['Paid 1,286.40 by card', 'Paid [left out] by card'],
])('redacts the amounts in %j', (notes, expectedNotes) => {
  expect(redactCosts(buildGarageWithNotes(notes)).serviceEntries[0]?.notes).toBe(expectedNotes);
});

it('keeps numbers that are not amounts', () => {
  const notes = '7 qt of 5W-30, gap 0.05 in, 450 lb-ft at 44,600 mi\nPart #: 51372';

  expect(redactCosts(buildGarageWithNotes(notes)).serviceEntries[0]?.notes).toBe(notes);
});

it.each([VIN, VIN.toLowerCase(), '1F6-6F5DY0 K0A12345', 'K0A12345'])(
  'redacts the VIN written as %s',
  (vinText) => {
    const records = redactVin(buildGarageWithNotes(`Recall for ${vinText}.`), VIN);

    expect(records.serviceEntries[0]?.notes).toBe('Recall for [left out].');
  },
);

it('does not search the text for a placeholder VIN', () => {
  const records = redactVin(buildGarageWithNotes('Final drive'), 'N/A');

  expect(records.serviceEntries[0]?.notes).toBe('Final drive');
});
