import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { buildGarage, buildSettings, buildTire } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { enterText, flushUpdates, pressButton, pressElement, setSwitch } from '@test/userActions';

const TIRES_URL = '/rigs/rig-1/tires';

describe('Add tire', () => {
  async function renderFilledForm() {
    const app = await renderApp({ garage: buildGarage(), url: TIRES_URL });
    await pressButton('Add tire');
    await enterText('DOT code', '1221');
    await enterText('Brand', 'Toyo');
    await enterText('Size', '245/70R19.5');
    await enterText('Target pressure', '82.5');
    await enterText('Age limit', '6');
    return app;
  }

  it('is offered by the empty state', async () => {
    await renderApp({ garage: buildGarage(), url: TIRES_URL });

    expect(screen.getByRole('heading', { name: 'No tires on this rig' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add tire' })).toBeOnTheScreen();
  });

  it('keeps the brand, size, target and age limit for the next position', async () => {
    const app = await renderFilledForm();

    await pressButton('Save and add another');
    expect(screen.getByLabelText('DOT code')).toHaveDisplayValue('');
    await enterText('DOT code', '0824');
    await pressButton('Save');

    const sharedFields = { brand: 'Toyo', size: '245/70R19.5', targetPsi: 82.5, maxAgeYears: 6 };
    expect(app.getGarage().tires).toMatchObject([
      { ...sharedFields, position: 'Front left', dotCode: '1221' },
      { ...sharedFields, position: 'Front right', dotCode: '0824' },
    ]);
  });

  it('shows no error while the next DOT code is incomplete', async () => {
    await renderFilledForm();
    await pressButton('Save and add another');

    await enterText('DOT code', '08');

    expect(screen.queryByText(/^Enter the DOT code/)).not.toBeOnTheScreen();
  });

  it('closes the unmodified next form without a confirmation', async () => {
    const app = await renderFilledForm();
    await pressButton('Save and add another');

    await pressButton('Close');

    expect(app.getPathname()).toBe(TIRES_URL);
  });

  it('saves a suggested position', async () => {
    const app = await renderFilledForm();

    await pressElement('radio', 'Rear left inner');
    await pressButton('Save');

    expect(app.getGarage().tires).toMatchObject([{ position: 'Rear left inner' }]);
  });
});

describe('Log pressure', () => {
  const tires = [
    buildTire(),
    buildTire({ id: 'tire-2', position: 'Old spare', removed: true }),
    buildTire({ id: 'tire-3', position: 'Front right' }),
  ];

  async function renderPressureForm(settings = buildSettings()) {
    const app = await renderApp({ garage: buildGarage({ tires, settings }), url: TIRES_URL });
    await pressButton('Log pressure');
    return app;
  }

  it('skips a blank tire and shows the warning of the other as text', async () => {
    await renderPressureForm();

    await enterText('Front right', '75');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Last checked Jun 15, cold' })).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Front right.*75, 6% below 80 psi$/ }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Front left.*No pressure logged yet$/ }),
    ).toBeOnTheScreen();
  });

  it('applies the "Measured cold" switch to every tire', async () => {
    const app = await renderPressureForm();

    await setSwitch('Measured cold', false);
    await enterText('Front left', '88');
    await enterText('Front right', '89');
    await pressButton('Save');

    expect(app.getGarage().pressureReadings).toMatchObject([
      { tireId: 'tire-1', psi: 88, cold: false },
      { tireId: 'tire-3', psi: 89, cold: false },
    ]);
  });

  it('accepts and shows kPa', async () => {
    await renderPressureForm(buildSettings({ pressureUnit: 'kpa' }));

    await enterText('Front left', '550');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /550, of 551.6 kPa/ })).toBeOnTheScreen();
  });

  it('omits a removed tire', async () => {
    await renderPressureForm();

    expect(screen.queryByLabelText('Old spare')).not.toBeOnTheScreen();
  });

  it.each([
    ['', /at least one tire/],
    ['800', /too large/],
  ])('saves nothing if the only entry is "%s"', async (text, expectedMessage) => {
    const app = await renderPressureForm();

    await enterText('Front left', text);
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
    expect(app.getGarage().pressureReadings).toEqual([]);
  });

  it('starts with the focus on the first tire', async () => {
    await renderPressureForm();

    expect(screen.getByLabelText('Front left')).toHaveProp('autoFocus', true);
  });

  it('moves the focus to the next tire on submit', async () => {
    await renderPressureForm();

    await flushUpdates(() => fireEvent(screen.getByLabelText('Front left'), 'submitEditing'));

    const focusedInput = jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1);
    expect(focusedInput).toHaveProperty(['props', 'aria-label'], 'Front right');
  });

  it('re-renders no other row on a keystroke', async () => {
    await renderPressureForm();
    const previousProps = screen.getByLabelText('Front right').props;

    await enterText('Front left', '8');

    expect(screen.getByLabelText('Front right').props).toBe(previousProps);
  });
});

it('lists six removed tires until the user asks for all', async () => {
  const tires = Array.from({ length: 8 }, (_, index) =>
    buildTire({ id: `tire-${index}`, removed: true }),
  );
  await renderApp({ garage: buildGarage({ tires }), url: TIRES_URL });
  expect(screen.getAllByText('Front left')).toHaveLength(6);

  await pressButton('Show all 8');

  expect(screen.getAllByText('Front left')).toHaveLength(8);
});
