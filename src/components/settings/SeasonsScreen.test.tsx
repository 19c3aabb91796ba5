import { screen } from '@testing-library/react-native';

import { buildGarage } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { pressButton, pressConcurrently, pressElement, selectOption } from '@test/userActions';

async function renderChangedForm() {
  const app = await renderApp({ garage: buildGarage(), url: '/settings' });
  await pressButton(/^Seasons/);
  await pressElement('radio', 'Southern');
  return app;
}

it('resets the start months when the hemisphere changes', async () => {
  const app = await renderChangedForm();

  await pressButton('Save');

  expect(app.getGarage().settings.seasonStartMonths).toEqual({
    spring: 9,
    summer: 12,
    fall: 3,
    winter: 6,
  });
  expect(screen.getByRole('button', { name: 'Seasons, Southern' })).toBeOnTheScreen();
  expect(screen.getByText('Seasons saved')).toBeOnTheScreen();
});

it('rejects start months that are out of order', async () => {
  const app = await renderChangedForm();

  await selectOption('Spring', 'April');
  await pressButton('Save');

  expect(screen.getByRole('alert', { name: /different month/ })).toBeOnTheScreen();
  expect(app.getGarage().settings.hemisphere).toBe('north');
});

it('keeps the form and the stored settings when the write fails', async () => {
  const app = await renderChangedForm();
  app.device.faults.failMethod('setItem');

  await pressButton('Save');

  expect(screen.getByRole('alert', { name: /Couldn’t save/ })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Southern' })).toBeChecked();
  expect(app.getGarage().settings.hemisphere).toBe('north');
});

it('saves once on a double tap', async () => {
  const app = await renderChangedForm();
  const commitListener = jest.fn();
  app.services.garageStore.addCommitListener(commitListener);

  await pressConcurrently('button', ['Save', 'Save']);

  expect(commitListener).toHaveBeenCalledTimes(1);
});

it.each([
  ['Keep editing', '/settings/seasons'],
  ['Discard', '/settings'],
])(
  'asks before closing a changed form, and "%s" results in %s',
  async (answer, expectedPathname) => {
    const app = await renderChangedForm();

    await pressButton('Close');
    await app.answerDialog(answer);

    expect(app.getPathname()).toBe(expectedPathname);
  },
);
