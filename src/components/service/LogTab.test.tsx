import { screen } from '@testing-library/react-native';

import { buildGarage, buildReceiptPhoto, buildServiceEntry, buildTask } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { enterText, pressButton, pressElement, selectOption } from '@test/userActions';

const LOG_URL = '/rigs/rig-1/log';
const OIL_ROW = 'Oil change, May 9 · 40,000 mi · 1 receipt, $84.10';
const ROOF_ROW = 'Reseal skylight, Sep 27 · Taller Peña';

const garage = buildGarage({
  tasks: [
    buildTask({ dateInterval: 12, lastDoneDate: '2026-05-09', baselineServiceId: 'service-1' }),
  ],
  serviceEntries: [
    buildServiceEntry({
      id: 'roof',
      date: '2025-09-27',
      system: 'roof_seals',
      description: 'Reseal skylight',
      doneBy: 'shop',
      shop: 'Taller Peña',
    }),
    buildServiceEntry({
      date: '2026-05-09',
      description: 'Oil change',
      odometer: 40_000,
      costCents: 8410,
      taskIds: ['task-1'],
    }),
  ],
  receiptPhotos: [buildReceiptPhoto()],
});

const renderLog = (query = '') => renderApp({ garage, url: LOG_URL + query });
const listRowTitles = () =>
  screen.queryAllByText(/^(Oil change|Reseal skylight)$/).map((element) => element.props.children);

it('lists entries newest first, and ignores invalid filter parameters', async () => {
  await renderLog('?system=hull&year=soon');

  expect(listRowTitles()).toEqual(['Oil change', 'Reseal skylight']);
});

it('searches without accents', async () => {
  await renderLog();

  await enterText('Search the log', 'PENA');

  expect(listRowTitles()).toEqual(['Reseal skylight']);
});

it('offers to clear filters that match nothing', async () => {
  await renderLog('?year=2025');
  await selectOption('System', 'Engine');
  expect(listRowTitles()).toEqual([]);

  await pressButton('Show all services');

  expect(listRowTitles()).toHaveLength(2);
});

it('clears an earlier search when a Costs row opens the same filter again', async () => {
  await renderLog('?system=engine&year=2026');
  await enterText('Search the log', 'skylight');
  await pressElement('tab', 'Costs');

  await pressButton('Engine, $84.10');

  expect(listRowTitles()).toEqual(['Oil change']);
});

it('keeps a selected filter across a change of tab', async () => {
  await renderLog();
  await selectOption('Year', '2025');

  await pressElement('tab', 'Costs');
  await pressElement('tab', 'Log');

  expect(listRowTitles()).toEqual(['Reseal skylight']);
});

it('keeps the search when a filter is selected', async () => {
  await renderLog();
  await enterText('Search the log', 'oil');

  await selectOption('Year', '2026');

  expect(screen.getByLabelText('Search the log')).toHaveDisplayValue('oil');
});

it('links to the CSV export above the list', async () => {
  const app = await renderLog();

  await pressButton('CSV import and export');
  await pressButton(/^Export to CSV/);

  expect(app.getPathname()).toBe('/csv/export');
});

it('links to the CSV import from the empty state', async () => {
  const app = await renderApp({ garage: buildGarage(), url: LOG_URL });

  await pressButton('Import from CSV');

  expect(app.getPathname()).toBe('/csv/import');
});

describe('service detail', () => {
  it('shows an edit, and so does the log', async () => {
    await renderLog();
    await pressButton(ROOF_ROW);

    await pressButton('Edit service');
    await enterText('Cost', '46');
    await pressButton('Save');

    expect(screen.getByLabelText('Cost $46.00')).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByRole('button', { name: `${ROOF_ROW}, $46.00` })).toBeOnTheScreen();
  });

  it('returns to the log after deleting a service without tasks', async () => {
    const app = await renderLog();
    await pressButton(ROOF_ROW);

    await pressButton('Delete service');
    await app.answerDialog('Delete');

    expect(listRowTitles()).toEqual(['Oil change']);
  });

  it('deletes the receipt files, and names and opens the task to check', async () => {
    const app = await renderLog();
    await pressButton(OIL_ROW);

    await pressButton('Delete service');
    expect(app.device.dialogs.openDialog.message).toMatch(/1 receipt photo\. “Oil and filter”/);
    await app.answerDialog('Delete');
    await pressButton('Oil and filter, Last done May 9, 2026');

    expect(app.getPathname()).toBe('/tasks/task-1');
    expect(await app.listPhotoFiles()).toEqual([]);
  });

  it('asks to check a task that an edit unlinks', async () => {
    await renderApp({ garage, url: '/services/service-1/edit' });

    await pressElement('checkbox', 'Oil and filter');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Check this task' })).toBeOnTheScreen();
  });
});
