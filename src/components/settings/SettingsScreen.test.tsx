import { screen } from '@testing-library/react-native';

import { toLocalDate } from '@/utils/calendarDate';
import { buildGarage, buildTask } from '@test/builders';
import { renderApp, restartApp } from '@test/renderApp';
import { selectOption } from '@test/userActions';

it.each([
  ['Distance', 'Kilometers', { distanceUnit: 'km' }],
  ['Pressure', 'kPa', { pressureUnit: 'kpa' }],
  ['Currency', 'CAD', { currency: 'CAD' }],
])('keeps %s set to %s across a restart', async (label, optionLabel, expected) => {
  const { device } = await renderApp({ url: '/settings' });

  await selectOption(label, optionLabel);

  expect((await restartApp(device)).getGarage().settings).toMatchObject(expected);
});

it('reschedules pending reminders to a new reminder hour', async () => {
  const garage = buildGarage({ tasks: [buildTask({ fixedDueDate: '2026-12-01' })] });
  const { device } = await renderApp({ garage, url: '/settings' });

  await selectOption('Remind me around', /^6:00\sPM/);

  expect(device.reminderScheduler.pending).toMatchObject([
    { fireAt: toLocalDate('2026-12-01', 18) },
  ]);
});

it('reports a failed write and keeps the previous setting', async () => {
  const { device } = await renderApp({ url: '/settings' });
  device.faults.failMethod('setItem');

  await selectOption('Pressure', 'kPa');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pressure, psi' })).toBeOnTheScreen();
});
