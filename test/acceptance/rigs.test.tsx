import { screen } from '@testing-library/react-native';

import { selectRigRecords } from '@/domain/rig/rigRecords';
import {
  buildChecklistRun,
  buildChecklistTemplate,
  buildGarage,
  buildMeterReading,
  buildPressureReading,
  buildReceiptPhoto,
  buildRig,
  buildServiceEntry,
  buildTask,
  buildTire,
} from '@test/builders';
import { renderApp, restartApp } from '@test/renderApp';
import { enterText, pressButton, selectOption } from '@test/userActions';

async function addRig(name: string, typeLabel: string, odometerText: string) {
  await pressButton('Add rig');
  await enterText('Name', name);
  await selectOption('Type', typeLabel);
  await enterText('Odometer', odometerText);
  await pressButton('Save');
}

it('acceptance check 1: a fresh install has an empty garage and no sign-in', async () => {
  const app = await renderApp();

  expect(screen.getByRole('heading', { name: 'No rigs yet' })).toBeOnTheScreen();
  expect(app.getGarage()).toEqual(buildGarage({ rigs: [] }));
  expect(screen.queryByText(/sign in|log in|password/i)).not.toBeOnTheScreen();
});

it('acceptance check 2: two added rigs are shown with their odometers', async () => {
  await renderApp();

  await addRig('Big Blue', 'Motorhome', '42,000');
  await addRig('The Jeep', 'Towed car', '18000');

  expect(
    screen.getByRole('button', { name: /^Big Blue, Motorhome · 42,000 mi/ }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^The Jeep, Towed car · 18,000 mi/ }),
  ).toBeOnTheScreen();
});

it('acceptance check 12: deleting a rig removes its records, files and reminders', async () => {
  const dateCadence = { dateInterval: 12, lastDoneDate: '2025-08-01' };
  const garage = buildGarage({
    rigs: [
      buildRig({ photoUri: 'photos/big-blue.jpg' }),
      buildRig({ id: 'jeep', name: 'The Jeep', photoUri: 'photos/jeep.jpg' }),
    ],
    tasks: [
      buildTask({ ...dateCadence, meterInterval: 5000, lastDoneMeter: 40_000 }),
      buildTask({ ...dateCadence, id: 'jeep-task', rigId: 'jeep' }),
    ],
    meterReadings: [buildMeterReading({ odometer: 42_000 })],
    serviceEntries: [buildServiceEntry()],
    receiptPhotos: [buildReceiptPhoto()],
    tires: [buildTire()],
    pressureReadings: [buildPressureReading()],
    checklistTemplates: [buildChecklistTemplate()],
    checklistRuns: [buildChecklistRun()],
  });
  const app = await renderApp({ garage });
  const { reminderScheduler } = app.device;
  expect(reminderScheduler.pending).toContainEqual(expect.objectContaining({ taskId: 'task-1' }));
  expect(reminderScheduler.pending).toContainEqual(expect.objectContaining({ rigId: 'rig-1' }));

  await pressButton(/^Big Blue,/);
  await pressButton('Edit rig');
  await pressButton('Delete rig');
  expect(app.device.dialogs.openDialog?.message).toContain(
    '1 task, 1 service, 2 photos, 1 meter reading, 1 tire, 1 checklist and 1 checklist run',
  );
  await app.answerDialog('Delete');

  expect(app.getPathname()).toBe('/');
  expect(await app.listPhotoFiles()).toEqual(['jeep.jpg']);
  expect(reminderScheduler.pending).toMatchObject([{ taskId: 'jeep-task' }]);
  const restartedApp = await restartApp(app.device);
  expect(restartedApp.getGarage()).toEqual(buildGarage(selectRigRecords(garage, 'jeep')));
});
