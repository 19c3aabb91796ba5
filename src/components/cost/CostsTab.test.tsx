import { screen } from '@testing-library/react-native';

import { buildGarage, buildRig, buildServiceEntry } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { openRigTab, pressButton, pressElement, selectOption } from '@test/userActions';

const GARAGE = buildGarage({
  rigs: [buildRig(), buildRig({ id: 'rig-2', name: 'Jeep' })],
  serviceEntries: [
    buildServiceEntry({
      id: 'service-1',
      date: '2024-09-01',
      description: 'Belts',
      costCents: 12_000,
    }),
    buildServiceEntry({ id: 'service-2', description: 'Coolant', costCents: 8050 }),
    buildServiceEntry({
      id: 'service-3',
      description: 'Patch',
      system: 'tires',
      costCents: 4000,
      currency: 'CAD',
    }),
    buildServiceEntry({ id: 'service-4', rigId: 'rig-2', costCents: 500 }),
  ],
});

async function renderCostsTab() {
  const app = await renderApp({ garage: GARAGE });
  await openRigTab('Costs');
  return app;
}

function listVisibleDescriptions() {
  return ['Belts', 'Coolant', 'Patch'].filter((description) => screen.queryByText(description));
}

it.each(['/rigs/rig-1/costs', '/costs'])(
  'shows an empty state at %s if no service has a cost',
  async (url) => {
    await renderApp({ garage: buildGarage({ serviceEntries: [buildServiceEntry()] }), url });

    expect(screen.getByRole('heading', { name: 'No costs yet' })).toBeOnTheScreen();
  },
);

it('shows each currency separately', async () => {
  await renderCostsTab();

  expect(screen.getByRole('group', { name: 'All time, $200.50, CAD 40.00' })).toBeOnTheScreen();
});

it('selects a year by its bar', async () => {
  await renderCostsTab();

  await pressElement('radio', '2024, $120.00');

  expect(screen.getByRole('button', { name: 'Engine, $120.00' })).toBeOnTheScreen();
});

it('shows a message for a year without costs', async () => {
  await renderCostsTab();

  await pressElement('radio', '2025, $0.00');

  expect(screen.getByText('No costs were logged in 2025.')).toBeOnTheScreen();
});

it('opens the log filtered by system and year, from which Back returns to the Garage', async () => {
  const app = await renderCostsTab();

  await pressButton('Engine, $80.50');
  expect(listVisibleDescriptions()).toEqual(['Coolant']);
  await pressButton('Back');

  expect(app.getPathname()).toBe('/');
});

it('replaces the previous log filter when all years are selected', async () => {
  await renderCostsTab();
  await pressButton('Tires, CAD 40.00');
  await pressElement('tab', 'Costs');

  await selectOption('Year', 'All years');
  await pressButton('Engine, $200.50');

  expect(listVisibleDescriptions()).toEqual(['Belts', 'Coolant']);
});

it('opens the rig by year table from Settings', async () => {
  await renderApp({ garage: GARAGE, url: '/settings' });

  await pressButton(/^Garage costs/);

  expect(screen.getByRole('group', { name: 'Jeep, 2026, $5.00' })).toBeOnTheScreen();
  expect(
    screen.getByRole('group', { name: 'All rigs, All time, $205.50, CAD 40.00' }),
  ).toBeOnTheScreen();
});
