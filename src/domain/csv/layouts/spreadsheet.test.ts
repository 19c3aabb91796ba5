import { previewCsv } from '@test/csvPreview';
import { assignColumnRole } from '../columnRole';
import { readTable } from '../readTable';

const HEADER = 'Date,Work,Cost';

describe('headers', () => {
  it.each([
    ['ServiceDate,odo_reading,Work Performed,Price', ['date', 'odometer', 'description', 'cost']],
    ['Next due date,Date,Next due miles,Miles', ['labeledNote', 'date', 'labeledNote', 'odometer']],
    ['Date,Running total,Cost/mile,Amount', ['date', 'labeledNote', 'labeledNote', 'cost']],
    ['Date,Miles,Total miles,Hours', ['date', 'labeledNote', 'odometer', 'genHours']],
    ['Date,Labor hours,Service center,Work order', ['date', 'labeledNote', 'shop', 'labeledNote']],
    ['Date,Odom.,Work,Part number', ['date', 'odometer', 'description', 'labeledNote']],
    ['Date,Miles driven,Mileage,Work', ['date', 'labeledNote', 'odometer', 'description']],
    ['Datum,km-Stand,Beschreibung,Kosten', ['date', 'odometer', 'description', 'cost']],
  ])('maps %s', (header, expectedRoles) => {
    expect(readTable(`${header}\n2024-04-05,a,b,c`).columnRoles).toEqual(expectedRoles);
  });

  it('skips a title block that names a date', async () => {
    const lines = [
      'Vehicle,Cougar,Date bought',
      'VIN,4YD123,',
      'Date,Work,Cost',
      '2024-04-05,Wipers,10',
    ];

    expect(await previewCsv(lines)).toMatchObject({
      newEntries: [{ costCents: 1000 }],
      errors: [],
    });
  });

  it('follows repeated headers, including one in another order', async () => {
    const { newEntries, errors } = await previewCsv([
      'Date,Miles,Work,Cost',
      '2023-04-05,100,Wipers,10',
      'Date,Miles,Work,Cost',
      '2024-04-05,200,Fuse,20',
      'Date,Amount,Description,Odometer',
      '2025-04-05,30,Hose,300',
    ]);

    expect(errors).toEqual([]);
    expect(newEntries).toMatchObject([
      { odometer: 100, description: 'Wipers', costCents: 1000 },
      { odometer: 200, description: 'Fuse', costCents: 2000 },
      { odometer: 300, description: 'Hose', costCents: 3000 },
    ]);
  });

  it('does not classify an undated record as a header', async () => {
    const preview = await previewCsv([HEADER, 'date lost,Roof repair,', '2024-04-05,Wipers,10']);

    expect(preview).toMatchObject({
      newEntries: [{ costCents: 1000 }],
      errors: [{ rowNumber: 2 }],
    });
  });

  it('reads every row of a file with no header once the roles are assigned', async () => {
    const { newEntries } = await previewCsv(['2024-04-05,Wipers,10', '2024-04-06,Fuse,2'], {
      choices: { columnRoles: ['date', 'description', 'cost'] },
    });

    expect(newEntries).toMatchObject([{ costCents: 1000 }, { costCents: 200 }]);
  });

  it('moves a single role away from the column that had it', () => {
    expect(assignColumnRole(['date', 'notes'], 1, 'date')).toEqual(['labeledNote', 'date']);
  });
});

describe('cost columns', () => {
  it.each([
    ['Parts,Labor', '40,60', 10_000],
    ['Parts cost,Labor cost,Tax', '$40,$60,$8.25', 10_825],
    ['Parts,Labor,Total', '40,60,108.25', 10_825],
    ['Parts,Labor,Total', '40,60,', 10_000],
    ['Price,Qty,Total', '5,4,20', 2000],
    ['Amount,Invoice total', '10,11', 1100],
    ['Paid,Price', 'yes,20', 2000],
    ['Part #,Parts cost,Labor', '51372,40,60', 10_000],
    ['Parts,Labor,Shop fees,Other cost', '40,60,5,3', 10_800],
    ['Parts,Labor,Total w/ tax', '40,60,108', 10_800],
    ['Parts,Labor,Total incl. labor', '40,60,100', 10_000],
    ['Parts,Parts cost,Labor', '51372,40,60', 10_000],
    ['Item,Cost', '17,', 0],
    ['Maintenance,Repairs', '40,60', 10_000],
  ])('reads %s "%s" as %i cents', async (headers, cells, costCents) => {
    const { newEntries } = await previewCsv([`Date,Work,${headers}`, `2024-04-05,Brakes,${cells}`]);

    expect(newEntries).toMatchObject([{ costCents }]);
  });

  it('does not parse a part number as a cost', async () => {
    const { newEntries } = await previewCsv(['Date,Work,Parts,Cost', '2024-04-05,Filter,51372,']);

    expect(newEntries).toMatchObject([{ parts: '51372', costCents: 0 }]);
  });
});

describe('rows', () => {
  it.each([
    '2024,,',
    'Total 2024,,10',
    ',Subtotal:,25000',
    ',Total maintenance cost,10',
    '2024-12-31,2024 total,10',
    ',,$10.00',
  ])('omits the summary row "%s"', async (row) => {
    const preview = await previewCsv([HEADER, '2024-04-05,Wipers,10', row]);

    expect(preview).toMatchObject({ newEntries: [{ description: 'Wipers' }], errors: [] });
  });

  it('reports an undated record whose description starts with "Total"', async () => {
    const { errors } = await previewCsv([HEADER, ',Total brake overhaul,900']);

    expect(errors).toEqual([{ rowNumber: 2, message: 'The date is missing.' }]);
  });

  it('reads a record with a date and an odometer whose description is "Total"', async () => {
    const { newEntries } = await previewCsv([`${HEADER},Miles`, '2024-04-05,Total,80,38200']);

    expect(newEntries).toMatchObject([{ description: 'Total', costCents: 8000 }]);
  });

  it('numbers rows as a spreadsheet does', async () => {
    const { errors } = await previewCsv([
      'Log',
      '',
      HEADER,
      '2024-04-05,"Two\nlines",1',
      '',
      'x,Fuse,1',
    ]);

    expect(errors).toMatchObject([{ rowNumber: 6 }]);
  });

  it.each(['5" hose', '"Big" repair', '"Unclosed quote'])(
    'does not merge rows at the unmatched quote in %s',
    async (description) => {
      const lines = [HEADER, `2024-04-05,${description},10`, '2024-04-06,"Fuse, 5 A",2'];

      expect((await previewCsv(lines)).newEntries).toMatchObject([
        { description, costCents: 1000 },
        { description: 'Fuse, 5 A', costCents: 200 },
      ]);
    },
  );

  it.each(['Brakes,$1,212.35,', 'Pads, rotors,212,Front'])(
    'reports the unquoted comma in "%s"',
    async (cells) => {
      const { errors } = await previewCsv([`${HEADER},Notes`, `2024-04-05,${cells}`]);

      expect(errors).toEqual([{ rowNumber: 2, message: expect.stringContaining('more cells') }]);
    },
  );

  it('reports two unescaped quotes that enclose a row', async () => {
    const { errors } = await previewCsv([HEADER, '2024-04-05,"Tires,10', '2024-04-06,Hose 5",2']);

    expect(errors).toEqual([{ rowNumber: 2, message: expect.stringContaining('quotation mark') }]);
  });

  it('skips fill-ups and expense categories', async () => {
    const { newEntries, selection } = await previewCsv([
      'Date,Type,Work,Gallons,Cost',
      '2024-04-05,,,40,150',
      '2024-04-06,Insurance,Renewal,,900',
      '2024-04-06,Purchase,Trailer,,52000',
      '2024-04-07,Repair,Antifreeze,3,15',
    ]);

    expect(newEntries).toMatchObject([{ description: 'Antifreeze' }]);
    expect(selection.rowCounts).toMatchObject({ fuel: 1, expense: 2 });
  });
});
