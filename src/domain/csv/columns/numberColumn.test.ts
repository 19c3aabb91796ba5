import { buildRig } from '@test/builders';
import { previewCsv } from '@test/csvPreview';

function previewColumn(
  header: string,
  cells: string[],
  options?: Parameters<typeof previewCsv>[1],
) {
  const rows = cells.map((cell) => `2024-04-05,Wipers,"${cell}"`);
  return previewCsv([`Date,Work,${header}`, ...rows], options);
}

describe('costs', () => {
  it.each([
    ['$1,234.50', 123_450, 'USD'],
    ['1.234,50 €', 123_450, 'EUR'],
    ['1\u202f234,5', 123_450, 'USD'],
    ['CHF 1’234.50', 123_450, 'CHF'],
    ['1.234,- kr', 123_400, 'SEK'],
    ['Fr.50', 5000, 'CHF'],
    ['1,234', 123_400, 'USD'],
    ['1.234', 123_400, 'USD'],
    ['$.99', 99, 'USD'],
    ['19.9', 1990, 'USD'],
    ['84.0999999', 8410, 'USD'],
    ['$45 CAD', 4500, 'CAD'],
    [' $ -   ', 0, 'USD'],
    ['-0.00', 0, 'USD'],
    ['N/A', 0, 'USD'],
    ['-', 0, 'USD'],
  ])('reads "%s" as %i cents of %s', async (cell, costCents, currency) => {
    const { newEntries } = await previewColumn('Cost', [cell]);

    expect(newEntries).toMatchObject([{ costCents, currency }]);
  });

  it.each([
    ['-12.50', 'is negative'],
    ['($12.50)', 'is negative'],
    ['12.50-', 'is negative'],
    ['about 50', 'isn’t a number'],
    ['50-60', 'isn’t a number'],
    ['1,2,3', 'isn’t a number'],
    ['1.2k', 'isn’t a number'],
    ['#REF!', 'isn’t a number'],
    ['99999999999', 'is too large'],
  ])('reports that "%s" %s', async (cell, problem) => {
    const { errors } = await previewColumn('Cost', [cell]);

    expect(errors).toEqual([{ rowNumber: 2, message: `The cost “${cell}” ${problem}.` }]);
  });

  it('reports three digits after the decimal mark of the column', async () => {
    const { newEntries, errors } = await previewColumn('Cost', ['12.50', '89.643']);

    expect(newEntries).toMatchObject([{ costCents: 1250 }]);
    expect(errors).toEqual([{ rowNumber: 3, message: expect.stringContaining('is unclear') }]);
  });

  it('reads both decimal marks in a column with no ambiguous number', async () => {
    const { newEntries } = await previewColumn('Cost', ['12.50', '12,50']);

    expect(newEntries).toMatchObject([{ costCents: 1250 }, { costCents: 1250 }]);
  });

  it('takes the decimal mark from one unambiguous number over two ambiguous ones', async () => {
    const { newEntries } = await previewColumn('Cost', ['12.50', '89.643', '10.125']);

    expect(newEntries).toMatchObject([{ costCents: 1250 }]);
  });

  it('keeps a word that means no charge in the notes', async () => {
    const { newEntries } = await previewColumn('Cost', ['Warranty']);

    expect(newEntries).toMatchObject([{ costCents: 0, notes: 'Cost: Warranty' }]);
  });
});

describe('currencies', () => {
  it.each([
    ['Cost', '$10', 'CAD', 'CAD'],
    ['Cost', '$10', 'EUR', 'USD'],
    ['Cost', '10', 'EUR', 'EUR'],
    ['Cost (£)', '10', 'USD', 'GBP'],
    ['Cost $ (CAD)', '10', 'USD', 'CAD'],
    ['Cost (CAD)', '$10', 'USD', 'CAD'],
  ])('reads %s "%s" with Settings in %s as %s', async (header, cell, homeCurrency, expected) => {
    const { units } = await previewColumn(header, [cell], { homeCurrency });

    expect(units.currency).toBe(expected);
  });

  it('keeps the Settings currency for a bare amount beside a foreign one', async () => {
    const { newEntries } = await previewColumn('Cost', ['€10', '10']);

    expect(newEntries.map((entry) => entry.currency)).toEqual(['EUR', 'USD']);
  });

  it('takes the currency of a sum from the part that states one', async () => {
    const { newEntries } = await previewCsv(['Date,Work,Labor,Tax', '2024-04-05,Wipers,10,€2']);

    expect(newEntries).toMatchObject([{ costCents: 1200, currency: 'EUR' }]);
  });

  it('reports a sum whose parts state different currencies', async () => {
    const { errors } = await previewCsv(['Date,Work,Labor,Tax', '2024-04-05,Wipers,$10,€2']);

    expect(errors).toEqual([{ rowNumber: 2, message: 'The cost is in both USD and EUR.' }]);
  });

  it('applies the selected currency except to a row that states another', async () => {
    const choices = { currency: 'CAD' };
    const { newEntries } = await previewColumn('Cost', ['$10', '10', '€10'], { choices });

    expect(newEntries.map((entry) => entry.currency)).toEqual(['CAD', 'CAD', 'EUR']);
  });
});

describe('meters', () => {
  it.each([
    ['Odo', '38,200 mi.', 38_200],
    ['Odometer (km)', '1,000', 621.4],
    ['Mileage', '1000 km', 621.4],
    ['Miles', '1200.46', 1200.5],
    ['Odometer (mi/km)', '1000', 1000],
    ['Miles', '0', 0],
    ['Miles', 'n/a', null],
  ])('reads %s "%s" as %s miles', async (header, cell, odometer) => {
    expect((await previewColumn(header, [cell])).newEntries).toMatchObject([{ odometer }]);
  });

  it('assumes the unit of the rig when the file states none', async () => {
    const rig = buildRig({ odoUnit: 'km' });
    const { newEntries } = await previewColumn('Mileage', ['1000'], { rig });

    expect(newEntries).toMatchObject([{ odometer: 1000 }]);
  });

  it('converts only the row that states another unit', async () => {
    const { newEntries } = await previewColumn('Mileage', ['1000 km', '1000']);

    expect(newEntries).toMatchObject([{ odometer: 621.4 }, { odometer: 1000 }]);
  });

  it('prefers the selected unit to that of the header', async () => {
    const { newEntries } = await previewColumn('Km', ['1000'], { choices: { distanceUnit: 'mi' } });

    expect(newEntries).toMatchObject([{ odometer: 1000 }]);
  });

  it('reads generator hours with a unit', async () => {
    const { newEntries } = await previewColumn('Gen Hrs', ['312.4 hrs']);

    expect(newEntries).toMatchObject([{ genHours: 312.4, odometer: null }]);
  });

  it.each(['45k', '312 hrs'])('reports "%s" in the odometer column', async (cell) => {
    expect((await previewColumn('Miles', [cell])).errors).toHaveLength(1);
  });
});
