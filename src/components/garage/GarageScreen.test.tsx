import { screen } from '@testing-library/react-native';

import {
  buildGarage,
  buildPressureReading,
  buildRig,
  buildSettings,
  buildTask,
  buildTire,
} from '@test/builders';
import { renderApp } from '@test/renderApp';
import { openRigTab, pressButton } from '@test/userActions';

const okTask = buildTask({ dateInterval: 12, dateLeadDays: 14, lastDoneDate: '2025-08-01' });

it('lists the due tasks of every rig, most urgent first', async () => {
  const rigs = [buildRig(), buildRig({ id: 'rig-2', name: 'The Jeep' })];
  const tasks = [
    buildTask({ meterInterval: 5000, meterLead: 500, lastDoneMeter: 37_400 }),
    buildTask({
      id: 'task-2',
      rigId: 'rig-2',
      title: 'Wipers',
      dateInterval: 12,
      lastDoneDate: '2025-06-03',
    }),
  ];
  await renderApp({ garage: buildGarage({ rigs, tasks }) });

  const [firstRow, secondRow] = screen.getAllByRole('button', {
    name: /^(Wipers|Oil and filter),/,
  });

  expect(firstRow).toHaveAccessibleName('Wipers, 12 days overdue · Jun 3, 2026, The Jeep');
  expect(secondRow).toHaveAccessibleName('Oil and filter, Due in 400 mi · at 42,400 mi, Big Blue');
});

it('adds the conversion when Settings has the other distance unit', async () => {
  await renderApp({ garage: buildGarage({ settings: buildSettings({ distanceUnit: 'km' }) }) });

  expect(screen.getByText('Motorhome · 42,000 mi (67,592 km)')).toBeOnTheScreen();
});

it('refreshes the counts when the app returns to the foreground on a later date', async () => {
  const app = await renderApp({ garage: buildGarage({ tasks: [okTask] }) });
  expect(screen.getByText('Nothing due')).toBeOnTheScreen();

  await app.advanceClockTo('2026-08-02');

  expect(screen.getByText('1 overdue')).toBeOnTheScreen();
});

it('returns to the Garage from any tab of a rig', async () => {
  const app = await renderApp({ garage: buildGarage() });
  await openRigTab('Tires');
  expect(app.getPathname()).toBe('/rigs/rig-1/tires');

  await pressButton('Back');

  expect(app.getPathname()).toBe('/');
});

it('shows "Not found" for a link to a deleted rig', async () => {
  const app = await renderApp({ garage: buildGarage(), url: '/rigs/deleted' });

  await pressButton('Go to Garage');

  expect(app.getPathname()).toBe('/');
});

it('counts the low and the old tires on the card, but no removed tire', async () => {
  const tires = [
    buildTire(),
    buildTire({ id: 'old', maxAgeYears: 5 }),
    buildTire({ id: 'removed', maxAgeYears: 5, removed: true }),
  ];

  await renderApp({
    garage: buildGarage({ tires, pressureReadings: [buildPressureReading({ psi: 75 })] }),
  });

  expect(screen.getByText('2 tire warnings')).toBeOnTheScreen();
});
