import { buildRig } from '@test/builders';
import { previewCsv, readCsvFixture } from '@test/csvPreview';

it.each([
  ['fuelly.csv', 'Registration', 31_000],
  ['fuelio.csv', 'Bridge', 1200],
  ['drivvo.csv', 'Parking', 4500],
  ['road-trip.csv', 'Leveling blocks', 3999],
])('adds only the expense of %s on request', async (fileName, description, costCents) => {
  const lines = [readCsvFixture(fileName)];

  const { newEntries } = await previewCsv(lines, { choices: { includesExpenses: true } });

  expect(newEntries).toHaveLength((await previewCsv(lines)).newEntries.length + 1);
  expect(newEntries).toContainEqual(expect.objectContaining({ description, costCents }));
});

it('reads a German LubeLogger export without a question', async () => {
  const preview = await previewCsv([
    'Odometer,Date,Description,Notes,Cost,Tags,extrafield_Shop',
    '38200,05.01.2024,Bremsen,,"1.234,50 €",,Autohaus',
  ]);

  expect(preview).toMatchObject({
    dateQuestion: null,
    newEntries: [{ date: '2024-01-05', costCents: 123_450, currency: 'EUR', shop: 'Autohaus' }],
  });
});

describe('a Fuelly export with two vehicles', () => {
  const lines = [
    readCsvFixture('fuelly.csv'),
    '"Jeep","JK",900.0,20,2025-01-02,,"","service","wiper_blades","",,',
    '"JEEP","JK",950.0,30,2025-01-03,,"","service","engine_oil,oil_filter","",,',
  ];

  it('preselects the first vehicle', async () => {
    expect((await previewCsv(lines)).selection).toMatchObject({
      vehicleNames: ['Truck', 'Jeep'],
      vehicleName: 'Truck',
      otherVehicleRowCount: 2,
    });
  });

  it('preselects the vehicle named like the rig, in any letter case', async () => {
    const { newEntries } = await previewCsv(lines, { rig: buildRig({ name: 'jeep' }) });

    expect(newEntries).toMatchObject([
      { description: 'Wiper blades' },
      { description: 'Engine oil, oil filter' },
    ]);
  });
});

describe('Fuelio', () => {
  const lines = [
    '"## Vehicle"',
    'Name,DistUnit,FuelUnit,ImportCSVDateFormat',
    'Van,1,0,dd.MM.yyyy',
    '"## Costs"',
    'CostTitle,Date,Odo,CostTypeID,Notes,Cost,isTemplate,isIncome',
    'Belt,03.04.2025,1000,1,,10,0,0',
    'Template,03.04.2025,0,1,,10,1,0',
    'Refund,03.04.2025,0,2,,10,0,1',
  ];

  it('takes the distance unit and the date order from the vehicle section', async () => {
    expect(await previewCsv(lines, { rig: buildRig({ odoUnit: 'km' }) })).toMatchObject({
      dateQuestion: null,
      newEntries: [{ date: '2025-04-03', odometer: 1609.3 }],
    });
  });

  it('never imports a template or income', async () => {
    const { newEntries } = await previewCsv(lines, { choices: { includesExpenses: true } });

    expect(newEntries).toMatchObject([{ description: 'Belt' }]);
  });
});

it.each([
  ['#Servicio', 'Odómetro (mi),Fecha,Costo total,Tipo de servicio,Local,Observación', ''],
  ['##Service', 'Одометр (mi),Дата,Стоимость,Вид сервиса,Место,Заметки', ''],
  ['##Service', 'Odometer (mi),Date,Total cost,Type of service,Local service,Driver,Notes', ','],
])('reads a Drivvo section %s with the header %s', async (title, header, extraCells) => {
  const row = `1000,2025-06-12 12:00:08,96.4,Aceite,Taller Sol,${extraCells}5W-30`;

  expect((await previewCsv([title, header, row])).newEntries).toMatchObject([
    { odometer: 1000, costCents: 9640, description: 'Aceite', shop: 'Taller Sol', notes: '5W-30' },
  ]);
});

it('labels the last column of a Drivvo export that does not end with the notes', async () => {
  const { newEntries } = await previewCsv([
    '##Service',
    'Odometer (mi),Date,Total cost,Type of service,Local service,Driver,Payment,Notes,Title,Discount',
    '1000,2025-06-12 12:00:08,96.4,Oil change,,,,5W-30,,0',
  ]);

  expect(newEntries).toMatchObject([{ notes: '5W-30\nDiscount: 0' }]);
});

it('keeps the currency code of a Road Trip row', async () => {
  const text = readCsvFixture('road-trip.csv').replace(
    '"Repair",,,,,0,,1',
    '"Repair",,,,,0,CAD,0.7',
  );

  expect((await previewCsv([text])).totals).toEqual([{ currency: 'CAD', costCents: 41_000 }]);
});
