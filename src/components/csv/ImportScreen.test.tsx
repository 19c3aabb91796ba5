import { screen } from '@testing-library/react-native';

import { buildGarage, buildRig, buildServiceEntry, buildTask } from '@test/builders';
import { readCsvFixture } from '@test/csvPreview';
import { renderApp } from '@test/renderApp';
import { pressButton, pressElement, selectOption, setSwitch } from '@test/userActions';

const TWO_RIGS = [buildRig(), buildRig({ id: 'rig-2', name: 'Truck' })];

async function openPreview(text: string, garage = buildGarage(), url = '/csv/import?rigId=rig-1') {
  const app = await renderApp({ garage, url });
  app.device.fileExchange.fileToPick = { name: 'log.csv', bytes: new TextEncoder().encode(text) };
  await pressButton('Choose file');
  return app;
}

it('previews the layout, count, total, date range and skipped rows without saving', async () => {
  const app = await openPreview(readCsvFixture('fuelio.csv'));

  expect(screen.getByText('Fuelio export')).toBeOnTheScreen();
  expect(screen.getByLabelText('Entries 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total $800.40')).toBeOnTheScreen();
  expect(screen.getByText('Mar 1, 2025 to Apr 18, 2025')).toBeOnTheScreen();
  expect(screen.getByText(/Skipping 1 fuel row and 1 expense/)).toBeOnTheScreen();
  expect(app.getGarage().serviceEntries).toEqual([]);
});

it('imports in one commit that changes nothing but the log', async () => {
  const garage = buildGarage({
    tasks: [buildTask({ meterInterval: 5000, lastDoneMeter: 30_000 })],
  });
  const app = await openPreview(readCsvFixture('lubelogger.csv'), garage);
  const origins: string[] = [];
  app.services.garageStore.addCommitListener(({ origin }) => origins.push(origin));

  await pressButton('Import 2 entries');

  expect(origins).toEqual(['import']);
  expect(app.getGarage().serviceEntries).toMatchObject([
    { odometer: 38_200 },
    { odometer: 42_310 },
  ]);
  expect({ ...app.getGarage(), serviceEntries: [] }).toEqual(garage);
});

it('undoes an import and keeps the earlier entries', async () => {
  const garage = buildGarage({ serviceEntries: [buildServiceEntry()] });
  const app = await openPreview(readCsvFixture('lubelogger.csv'), garage);
  await pressButton('Import 2 entries');

  await pressButton('Undo import');

  expect(app.getGarage()).toEqual(garage);
  expect(screen.getByRole('button', { name: 'Import 2 entries' })).toBeOnTheScreen();
});

it('keeps the preview when the write fails', async () => {
  const app = await openPreview(readCsvFixture('lubelogger.csv'));
  app.device.faults.failMethod('setItem');

  await pressButton('Import 2 entries');

  expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
  expect(screen.getByRole('button', { name: 'Import 2 entries' })).toBeEnabled();
  expect(app.getGarage().serviceEntries).toEqual([]);
});

it('lists unreadable rows and asks before importing the rest', async () => {
  const app = await openPreview(readCsvFixture('invalid-rows.csv'));
  expect(screen.getByLabelText('Row 4, The cost “abc” isn’t a number.')).toBeOnTheScreen();

  await pressButton('Import 2 entries');
  expect(app.getGarage().serviceEntries).toEqual([]);
  await app.answerDialog('Import the rest');

  expect(app.getGarage().serviceEntries).toHaveLength(2);
});

it('requires an answer to an ambiguous date order', async () => {
  const app = await openPreview('Date,Work\n3/4/2024,Wipers');
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();

  await pressElement('radio', 'Apr 3, 2024 (day first)');
  await pressButton('Import 1 entry');

  expect(app.getGarage().serviceEntries).toMatchObject([{ date: '2024-04-03' }]);
});

it('shows the cost difference of a row that is already in the log', async () => {
  const serviceEntries = [buildServiceEntry({ description: 'Wipers', costCents: 1000 })];

  await openPreview('Date,Work,Cost\n2026-06-15,Wipers,12', buildGarage({ serviceEntries }));

  expect(screen.getByText('$12.00 in the file. The log keeps $10.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

it('applies the selected rig, units and expenses', async () => {
  const app = await openPreview(readCsvFixture('road-trip.csv'), buildGarage({ rigs: TWO_RIGS }));

  await selectOption('Import into', 'Truck');
  await selectOption('Distances are in', 'Kilometers');
  await selectOption('Costs are in', 'CAD');
  await setSwitch('Include expenses', true);
  await pressButton('Import 2 entries');

  expect(app.getGarage().serviceEntries[0]).toMatchObject({
    rigId: 'rig-2',
    description: 'Leveling blocks',
    odometer: 12_427.4,
    currency: 'CAD',
  });
});

it('imports a file with unknown headers once its columns are assigned', async () => {
  const app = await openPreview('Päivä,Työ\n2024-04-05,Wipers');

  await selectOption('Päivä', 'Date');
  await selectOption('Työ', 'Description');
  await pressButton('Import 1 entry');

  expect(app.getGarage().serviceEntries).toMatchObject([
    { date: '2024-04-05', description: 'Wipers' },
  ]);
});

it('applies a changed column role', async () => {
  const app = await openPreview('Date,Work,Hours\n2024-04-05,Wipers,2');

  await pressButton('Change columns');
  await selectOption('Hours', 'Extra note');
  await pressButton('Import 1 entry');

  expect(app.getGarage().serviceEntries).toMatchObject([{ genHours: null, notes: 'Hours: 2' }]);
});

it('imports each vehicle of a file into the rig with its name', async () => {
  const text = 'Vehicle,Date,Work\nTruck,2024-04-05,Wipers\nBig Blue,2024-04-06,Awning';
  const app = await openPreview(text, buildGarage({ rigs: TWO_RIGS }), '/csv/import');

  await pressButton('Import 1 entry');
  await pressButton('Import the next vehicle');
  await pressButton('Import 1 entry');

  expect(app.getGarage().serviceEntries).toMatchObject([
    { rigId: 'rig-1', description: 'Awning' },
    { rigId: 'rig-2', description: 'Wipers' },
  ]);
});

it('shows why a file is rejected and offers the picker again', async () => {
  await openPreview('PK\u0003\u0004');

  expect(screen.getByRole('alert')).toHaveTextContent(/CSV UTF-8/);
  expect(screen.getByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
});

it('navigates to Add rig when the garage is empty', async () => {
  const app = await renderApp({ url: '/csv/import' });

  await pressButton('Add rig');

  expect(app.getPathname()).toBe('/rigs/new');
});
