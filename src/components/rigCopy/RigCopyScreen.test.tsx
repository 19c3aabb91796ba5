import { screen } from '@testing-library/react-native';

import { buildChecklistTemplate, buildGarage, buildRig, buildTask } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { pressButton, pressElement, selectOption } from '@test/userActions';

const GARAGE = buildGarage({
  rigs: [
    buildRig({ hasGenerator: true }),
    buildRig({ id: 'trailer', name: 'Cougar', type: 'fifth_wheel', odoUnit: 'km' }),
    buildRig({ id: 'truck', name: 'Truck', type: 'tow_vehicle' }),
  ],
  tasks: [
    buildTask({
      title: 'Bearings',
      notes: 'Red grease',
      meterInterval: 5000,
      lastDoneMeter: 40_000,
    }),
    buildTask({ id: 'task-2', title: 'Roof', seasons: ['fall'], lastSeasonDone: '2025-fall' }),
    buildTask({ id: 'task-3', title: 'Generator oil', meterInterval: 100, meterKind: 'genHours' }),
  ],
  checklistTemplates: [buildChecklistTemplate()],
});

async function renderCopyScreen() {
  const app = await renderApp({ garage: GARAGE, url: '/rigs/trailer/checklists' });
  await pressButton('Copy from another rig');
  return app;
}

it('copies only the selected tasks and checklists, converting distances', async () => {
  const app = await renderCopyScreen();

  await pressElement('checkbox', 'Bearings, Every 8,046.7 km');
  await pressElement('checkbox', 'Winterize, 1 step');
  await pressButton('Copy 1 task and 1 checklist');

  expect(app.getGarage().tasks.filter(({ rigId }) => rigId === 'trailer')).toMatchObject([
    { title: 'Bearings', notes: 'Red grease', meterInterval: 8046.7, lastDoneMeter: null },
  ]);
  expect(screen.getByRole('button', { name: 'Start Winterize' })).toBeOnTheScreen();
});

it('lists each candidate as not copyable, with its reason, after everything is copied', async () => {
  await renderCopyScreen();
  await pressButton('Select all');
  await pressButton('Copy 2 tasks and 1 checklist');

  await pressButton('Copy from another rig');

  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Bearings, Already on Cougar')).toBeOnTheScreen();
  expect(screen.getByLabelText('Generator oil, Cougar has no generator')).toBeOnTheScreen();
});

it('deselects one record after "Select all"', async () => {
  await renderCopyScreen();
  await pressButton('Select all');

  await pressElement('checkbox', /^Winterize/);

  expect(screen.getByRole('button', { name: 'Copy 2 tasks' })).toBeEnabled();
});

it('clears the selection when the source rig changes', async () => {
  await renderCopyScreen();
  await pressButton('Select all');

  await selectOption('Copy from', 'Truck');
  expect(screen.getByRole('heading', { name: 'Nothing to copy' })).toBeOnTheScreen();
  await selectOption('Copy from', 'Big Blue');

  expect(screen.getByRole('button', { name: 'Choose what to copy' })).toBeDisabled();
});

it('keeps the selection and copies nothing when the write fails', async () => {
  const app = await renderCopyScreen();
  await pressButton('Select all');
  app.device.faults.failMethod('setItem');

  await pressButton('Copy 2 tasks and 1 checklist');

  expect(screen.getByRole('alert', { name: /Couldn’t save/ })).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  expect(app.getGarage()).toEqual(GARAGE);
});

it('shows an empty state if the garage has no other rig', async () => {
  await renderApp({ garage: buildGarage(), url: '/rigs/rig-1/copy' });

  expect(screen.getByRole('heading', { name: 'No other rig' })).toBeOnTheScreen();
});
