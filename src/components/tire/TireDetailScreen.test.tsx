import { screen } from '@testing-library/react-native';

import { buildGarage, buildPressureReading, buildSettings, buildTire, TODAY } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { enterText, openRigTab, pressButton } from '@test/userActions';

const TIRES = [buildTire({ brand: 'Toyo' }), buildTire({ id: 'tire-2', position: 'Front right' })];
const READINGS = [
  buildPressureReading({ psi: 68 }),
  buildPressureReading({ id: 'pressure-2', tireId: 'tire-2' }),
];

async function renderDetail(settings = buildSettings()) {
  const app = await renderApp({
    garage: buildGarage({ tires: TIRES, pressureReadings: READINGS, settings }),
  });
  await openRigTab('Tires');
  await pressButton(/^Front left,/);
  return app;
}

async function replaceTire() {
  await pressButton('Replace tire');
  await enterText('DOT code', '0826');
  await pressButton('Save');
}

it('charts a corrected reading', async () => {
  await renderDetail();

  await pressButton(/^68 psi cold, 15% below 80 psi/);
  await enterText('Pressure', '78');
  await pressButton('Save');

  expect(screen.getByRole('img', { name: /Target 80 psi.*Latest 78 psi/ })).toBeOnTheScreen();
});

it.each([
  ['Delete', ['pressure-2']],
  ['Cancel', ['pressure-1', 'pressure-2']],
])('asks before deleting a reading, and "%s" leaves %j', async (answer, expectedIds) => {
  const app = await renderDetail();

  await pressButton('Delete 68 psi cold, Jun 10, 2026');
  await app.answerDialog(answer);

  expect(app.getGarage().pressureReadings.map(({ id }) => id)).toEqual(expectedIds);
});

it('changes only the edited field of a tire shown in kPa', async () => {
  const app = await renderDetail(buildSettings({ pressureUnit: 'kpa' }));

  await pressButton('Edit tire');
  await enterText('Brand', 'Michelin');
  await pressButton('Save');

  expect(app.getGarage().tires[0]).toEqual({ ...TIRES[0], brand: 'Michelin' });
});

it('keeps a replaced tire and its readings under Removed', async () => {
  const app = await renderDetail();

  await replaceTire();

  expect(screen.getByRole('heading', { name: 'Removed' })).toBeOnTheScreen();
  expect(screen.getByText('DOT 1221 · Removed Jun 15, 2026')).toBeOnTheScreen();
  expect(app.getGarage()).toMatchObject({
    pressureReadings: READINGS,
    tires: [
      { id: 'tire-1', removed: true, removedDate: TODAY },
      { position: 'Front left', brand: 'Toyo', dotCode: '0826', removed: false },
      { id: 'tire-2' },
    ],
  });
});

it('returns to the Garage on Back after a replacement', async () => {
  const app = await renderDetail();
  await replaceTire();

  await pressButton('Back');

  expect(app.getPathname()).toBe('/');
});

it('restores a removed tire', async () => {
  const app = await renderDetail();
  await pressButton('Remove from rig');
  expect(screen.getByText('Removed Jun 15, 2026')).toBeOnTheScreen();

  await pressButton('Put back on rig');

  expect(app.getGarage().tires).toEqual(TIRES);
});

it('deletes a tire with its readings after a confirmation that counts them', async () => {
  const app = await renderDetail();

  await pressButton('Delete tire');
  expect(app.device.dialogs.openDialog?.message).toContain('1 pressure reading');
  await app.answerDialog('Delete');

  expect(app.getGarage()).toMatchObject({
    tires: [{ id: 'tire-2' }],
    pressureReadings: [{ id: 'pressure-2' }],
  });
  expect(app.getPathname()).toBe('/rigs/rig-1/tires');
});
