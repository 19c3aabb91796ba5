import { screen } from '@testing-library/react-native';

import type { Garage } from '@/domain/garage';
import { buildGarage, buildMeterReading, buildRig, buildTask, TODAY } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { enterText, pressButton, pressElement, selectOption, setSwitch } from '@test/userActions';

const reading = buildMeterReading({ odometer: 44_600, genHours: 312 });
const trailer = buildRig({
  id: 'cougar',
  name: 'Cougar',
  type: 'fifth_wheel',
  towVehicleId: 'rig-1',
});

function renderEditRig(fields: Partial<Garage> = {}, rigId = 'rig-1') {
  const garage = buildGarage({
    rigs: [buildRig({ hasGenerator: true }), trailer],
    meterReadings: [reading],
    tasks: [buildTask({ meterInterval: 5000, lastDoneMeter: 40_000 })],
    ...fields,
  });
  return renderApp({ garage, url: `/rigs/${rigId}/edit` });
}

describe('Add rig', () => {
  it('saves every field and the first reading', async () => {
    const app = await renderApp({ url: '/rigs/new' });
    await enterText('Name', ' Big Blue ');
    await pressElement('radio', 'Kilometers');
    await enterText('Odometer', '67,500');
    await setSwitch('Has a generator', true);
    await enterText('Generator hours', '310.5');
    await enterText('Make', 'Winnebago');
    await enterText('Model', 'Vista');
    await enterText('Year', '2019');
    await enterText('VIN', '1f66f5dy0k0a00000');
    await pressButton('Choose from library');

    await pressButton('Save');

    expect(app.getGarage()).toMatchObject({
      rigs: [
        {
          name: 'Big Blue',
          odoUnit: 'km',
          hasGenerator: true,
          make: 'Winnebago',
          model: 'Vista',
          year: 2019,
          vin: '1F66F5DY0K0A00000',
          photoUri: expect.stringMatching(/^photos\//),
        },
      ],
      meterReadings: [{ date: TODAY, odometer: 67_500, genHours: 310.5 }],
    });
  });

  it('shows each error and keeps the typed text', async () => {
    await renderApp({ url: '/rigs/new' });
    await enterText('Odometer', '-5');
    await enterText('Year', '19');

    await pressButton('Save');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(screen.getByText('This can’t be negative')).toBeOnTheScreen();
    expect(screen.getByText('Enter a year from 1900 to 2028')).toBeOnTheScreen();
    expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('-5');
  });

  it('starts a trailer at 0 and links its tow vehicle', async () => {
    const app = await renderApp({ garage: buildGarage(), url: '/rigs/new' });
    await enterText('Name', 'Cougar');
    await selectOption('Type', 'Fifth-wheel');
    await selectOption('Towed by', 'Big Blue');
    expect(screen.getByLabelText('Distance towed')).toHaveDisplayValue('');

    await pressButton('Save');

    expect(app.getGarage().rigs[1]).toMatchObject({ odometer: 0, towVehicleId: 'rig-1' });
  });
});

describe('Edit rig', () => {
  it('appends a reading only for a changed meter', async () => {
    const app = await renderEditRig();
    await enterText('Odometer', '44,900');

    await pressButton('Save');

    expect(app.getGarage().meterReadings).toMatchObject([
      reading,
      { odometer: 44_900, genHours: null },
    ]);
  });

  it('keeps the hours and ignores their hidden field when the generator is turned off', async () => {
    const app = await renderEditRig();
    await enterText('Generator hours', 'abc');
    await setSwitch('Has a generator', false);

    await pressButton('Save');

    expect(screen.getByText('Motorhome · 44,600 mi')).toBeOnTheScreen();
    expect(app.getGarage().meterReadings).toEqual([reading]);
  });

  it('shows a reading corrected in the list and still guards the other edits', async () => {
    const app = await renderEditRig();
    await enterText('Name', 'Old Blue');
    await pressButton(/^Past readings/);
    await pressButton(/^44,600 mi/);
    await enterText('Odometer', '44,060');
    await pressButton('Save');

    await pressButton('Back');

    expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('44,060');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Old Blue');
    await pressButton('Close');
    expect(app.device.dialogs.openDialog?.title).toBe('Discard changes?');
  });

  it('deletes the file of a replaced photo', async () => {
    const app = await renderEditRig({ rigs: [buildRig({ photoUri: 'photos/old.jpg' })] });
    expect(await app.listPhotoFiles()).toEqual(['old.jpg']);

    await pressButton('Remove Photo');
    await pressButton('Take photo');
    await pressButton('Save');

    const filePaths = (await app.listPhotoFiles()).map((fileName) => `photos/${fileName}`);
    expect(filePaths).toEqual([app.getGarage().rigs[0].photoUri]);
    expect(filePaths).not.toContain('photos/old.jpg');
  });

  it('deletes a rig with unsaved edits after one confirmation', async () => {
    const app = await renderEditRig();
    await enterText('Name', 'Old Blue');
    await pressButton('Delete rig');

    await app.answerDialog('Delete');

    expect(app.device.dialogs.openDialog).toBeNull();
    expect(app.getPathname()).toBe('/');
  });
});

describe('a unit change', () => {
  it.each([
    { answer: 'Convert', odoUnit: 'km', odometer: 71_776.7, meterInterval: 8046.7 },
    { answer: 'Only relabel', odoUnit: 'km', odometer: 44_600, meterInterval: 5000 },
    { answer: 'Cancel', odoUnit: 'mi', odometer: 44_600, meterInterval: 5000 },
  ])(
    'saves $odometer $odoUnit after "$answer"',
    async ({ answer, odoUnit, odometer, meterInterval }) => {
      const app = await renderEditRig({ rigs: [buildRig()] });
      await pressElement('radio', 'Kilometers');
      await app.answerDialog(answer);

      await pressButton('Save');

      expect(app.getGarage()).toMatchObject({
        rigs: [{ odoUnit }],
        meterReadings: [{ odometer }],
        tasks: [{ meterInterval }],
      });
    },
  );

  it('restores the odometer field when the original unit is selected again', async () => {
    const app = await renderEditRig();
    await pressElement('radio', 'Kilometers');
    await app.answerDialog('Convert');
    expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('71,776.7');

    await pressElement('radio', 'Miles');

    expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('44,600');
  });
});

describe('the tow vehicle link', () => {
  it('is the only part of the trailer that deleting the vehicle changes', async () => {
    const app = await renderEditRig();
    await pressButton('Delete rig');
    expect(app.device.dialogs.openDialog?.message).toContain(
      'Cougar will no longer have a tow vehicle.',
    );

    await app.answerDialog('Delete');

    expect(app.getGarage().rigs).toEqual([{ ...trailer, towVehicleId: null }]);
  });

  it.each([
    { rigId: 'rig-1', typeLabel: 'Travel trailer' },
    { rigId: 'cougar', typeLabel: 'Other' },
  ])('is removed when the type of $rigId becomes $typeLabel', async ({ rigId, typeLabel }) => {
    const app = await renderEditRig({}, rigId);
    await selectOption('Type', typeLabel);

    await pressButton('Save');

    expect(app.getGarage().rigs[1]).toMatchObject({ id: 'cougar', towVehicleId: null });
  });
});
