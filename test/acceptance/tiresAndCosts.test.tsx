import { screen } from '@testing-library/react-native';

import { buildGarage, buildServiceEntry } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { enterText, openRigTab, pressButton } from '@test/userActions';

async function submitTire(dotCode: string) {
  await pressButton('Add tire');
  await enterText('DOT code', dotCode);
  await enterText('Target pressure', '80');
  await pressButton('Save');
}

it('acceptance check 7: DOT code 1221 is aged from week 12 of 2021, and 5821 is rejected', async () => {
  const app = await renderApp({ garage: buildGarage() });
  await openRigTab('Tires');

  await submitTire('1221');

  expect(screen.getByText('DOT 1221 · 5.2 years')).toBeOnTheScreen();

  await submitTire('5821');

  expect(
    screen.getByRole('alert', { name: "Enter the DOT code's last 4 digits as week and year" }),
  ).toBeOnTheScreen();
  expect(app.getGarage().tires).toMatchObject([{ dotCode: '1221', mfgWeek: 12, mfgYear: 2021 }]);
});

it('acceptance check 9: Costs shows 110.50 for 2026 and 230.50 for all time', async () => {
  const serviceEntries = [
    buildServiceEntry({ id: 'service-1', date: '2025-09-01', costCents: 12_000 }),
    buildServiceEntry({ id: 'service-2', date: '2026-02-01', costCents: 8050 }),
    buildServiceEntry({ id: 'service-3', date: '2026-05-01', costCents: 3000 }),
  ];
  await renderApp({ garage: buildGarage({ serviceEntries }) });

  await openRigTab('Costs');

  expect(screen.getByRole('button', { name: /^Year, 2026/ })).toHaveTextContent(/\$110\.50/);
  expect(screen.getByRole('group', { name: /^All time/ })).toHaveTextContent(/\$230\.50/);
});
