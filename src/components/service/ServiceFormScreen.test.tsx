import { screen } from '@testing-library/react-native';

import { buildGarage, buildMeterReading, buildServiceEntry, buildTask } from '@test/builders';
import { renderApp, restartApp } from '@test/renderApp';
import { enterText, pressButton, pressElement, selectOption } from '@test/userActions';

const NEW_SERVICE_URL = '/services/new?rigId=rig-1';

const garage = buildGarage({
  tasks: [
    buildTask({ meterInterval: 4000, lastDoneMeter: 40_000, lastDoneDate: '2025-08-01' }),
    buildTask({ id: 'propane', title: 'Propane', fixedDueDate: '2026-06-30' }),
    buildTask({ id: 'roof', title: 'Roof', system: 'roof_seals', seasons: ['fall'] }),
    buildTask({ id: 'anode', title: 'Anode', dateInterval: 12 }),
  ],
  meterReadings: [buildMeterReading({ odometer: 44_600 })],
  serviceEntries: [
    buildServiceEntry({
      date: '2025-08-01',
      taskIds: ['task-1'],
      parts: 'FL-820S',
      doneBy: 'shop',
      shop: 'High Desert RV',
    }),
  ],
});

const renderForm = (params = 'taskIds=task-1') =>
  renderApp({ garage, url: `${NEW_SERVICE_URL}&${params}` });
const getNewEntry = (app) => app.getGarage().serviceEntries[1];

it('saves every field, with the suggested shop and parts', async () => {
  const app = await renderForm();

  await enterText('Cost', '1,250.5');
  await selectOption('Currency', 'CAD');
  await pressButton('Choose from library');
  await pressElement('radio', 'A shop');
  await pressButton('High Desert RV');
  await enterText('Description', 'Synthetic oil');
  await pressButton('Same as last time: FL-820S');
  await enterText('Notes', 'Drain plug is worn');
  await pressButton('Save');

  expect(getNewEntry(app)).toMatchObject({
    costCents: 125_050,
    currency: 'CAD',
    shop: 'High Desert RV',
    description: 'Synthetic oil',
    parts: 'FL-820S',
    notes: 'Drain plug is worn',
  });
  expect(app.getGarage().receiptPhotos).toMatchObject([{ serviceId: getNewEntry(app).id }]);
});

it('offers suggested tasks unchecked, and prefills the description and system', async () => {
  const app = await renderForm(
    'suggestedTaskIds=roof,anode&description=Winterize&system=water_plumbing',
  );

  await pressElement('checkbox', 'Roof');
  await pressButton('Save');

  expect(getNewEntry(app)).toMatchObject({
    taskIds: ['roof'],
    description: 'Winterize',
    system: 'water_plumbing',
  });
});

it('takes the system from a task selected under More', async () => {
  await renderForm('taskIds=');

  await pressButton('More…');
  await pressElement('checkbox', 'Roof');
  await pressButton('Done');

  expect(screen.getByRole('checkbox', { name: 'Roof' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'System, Roof and seals' })).toBeOnTheScreen();
});

it('clears the error of a required reading when its task is unchecked', async () => {
  await renderForm();
  await enterText('Odometer', '');
  await pressButton('Save');
  expect(screen.getByRole('alert', { name: /needs this reading/ })).toBeOnTheScreen();

  await pressElement('checkbox', 'Oil and filter');

  expect(screen.queryByRole('alert', { name: /needs this reading/ })).toBeNull();
});

it('shows the next due value of each of several tasks', async () => {
  await renderForm('taskIds=task-1,anode');

  expect(screen.getByLabelText('Oil and filter, Next due at 48,600 mi')).toBeOnTheScreen();
  expect(screen.getByLabelText('Anode, Next due Jun 15, 2027')).toBeOnTheScreen();
});

describe('readings', () => {
  it('clears a prefilled reading when an earlier date is selected', async () => {
    const app = await renderForm();

    await app.pickDate('Date', '2019-03-01');

    expect(screen.getByLabelText('Odometer')).toHaveDisplayValue('');
    expect(screen.queryByRole('button', { name: /^Still/ })).toBeNull();
  });

  it('saves a typed, back-dated reading without a confirmation', async () => {
    const app = await renderForm();

    await enterText('Odometer', '9,000');
    await app.pickDate('Date', '2019-03-01');
    await pressButton('Save');

    expect(getNewEntry(app)).toMatchObject({ date: '2019-03-01', odometer: 9000 });
    expect(app.getGarage().tasks).toEqual(garage.tasks);
  });

  it.each([
    ['446,000', 'Cancel', [44_600]],
    ['446,000', 'Save anyway', [44_600, 446_000]],
    ['44,060', 'The last reading was a mistake', [44_060]],
  ])('asks about %s and applies "%s"', async (text, answer, expectedValues) => {
    const app = await renderForm();

    await enterText('Odometer', text);
    await pressButton('Save');
    await app.answerDialog(answer);

    expect(app.getGarage().meterReadings.map(({ odometer }) => odometer)).toEqual(expectedValues);
  });
});

describe('a task with a set due date', () => {
  it('requires its next due date', async () => {
    const app = await renderForm('taskIds=propane');
    await pressButton('Save');
    expect(screen.getByRole('alert', { name: /“Propane” is next due/ })).toBeOnTheScreen();

    await app.pickDate('Next due date', '2031-06-30');
    await pressButton('Save');

    expect(app.getGarage().tasks[1].fixedDueDate).toBe('2031-06-30');
  });

  it('is archived if it does not repeat', async () => {
    const app = await renderForm('taskIds=propane');

    await pressElement('checkbox', 'Doesn’t repeat');
    await pressButton('Save');

    expect(app.getGarage().tasks[1].archived).toBe(true);
  });
});

describe('draft recovery', () => {
  async function restartDuringSecondPhoto(url = `${NEW_SERVICE_URL}&taskIds=task-1`) {
    const { device } = await renderApp({ garage, url });
    await enterText('Cost', '86.40');
    await pressButton('Take photo');
    jest.spyOn(device.photoPicker, 'takePhoto').mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Take photo');
    device.photoPicker.pendingUris = ['file:///picked/pending.jpg'];
    return restartApp(device);
  }

  it('restores the values, the earlier photo and the pending photo', async () => {
    const app = await restartDuringSecondPhoto();

    await pressButton('Save');

    expect(getNewEntry(app)).toMatchObject({ costCents: 8640, taskIds: ['task-1'] });
    expect(app.getGarage().receiptPhotos).toHaveLength(2);
    expect(await app.listPhotoFiles()).toHaveLength(2);
  });

  it('updates the same entry after an interrupted edit', async () => {
    const app = await restartDuringSecondPhoto('/services/service-1/edit');

    await pressButton('Save');

    expect(app.getGarage().serviceEntries).toMatchObject([{ id: 'service-1', costCents: 8640 }]);
  });

  it('leaves no file and no draft after a discard', async () => {
    const app = await restartDuringSecondPhoto();

    await pressButton('Close');
    await app.answerDialog('Discard');

    expect(await app.listPhotoFiles()).toEqual([]);
    expect((await restartApp(app.device)).getPathname()).toBe('/');
  });

  it('keeps no draft after the picker returns', async () => {
    const { device } = await renderForm();

    await pressButton('Take photo');

    expect((await restartApp(device)).getPathname()).toBe('/');
  });

  it('adds the photo even if the draft cannot be stored', async () => {
    const app = await renderForm();
    app.device.faults.failMethod('setItem');

    await pressButton('Take photo');

    expect(await app.listPhotoFiles()).toHaveLength(1);
  });
});
