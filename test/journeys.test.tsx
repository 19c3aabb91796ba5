import { screen } from '@testing-library/react-native';

import { buildGarage, buildRig, buildTask } from './builders';
import { renderApp } from './renderApp';
import { enterText, pressButton, setSwitch } from './userActions';

async function enterOdometer(rigName: string, text: string): Promise<void> {
  await pressButton(`Update meters for ${rigName}`);
  await enterText('Odometer', text);
}

async function logTask(title: string): Promise<void> {
  await pressButton(`Log ${title}`);
  await pressButton('Save');
}

it('keeps a motorhome’s due reading correct through a copied typo and a replaced odometer', async () => {
  const tasks = [
    buildTask({ id: 'oil', title: 'Oil', meterInterval: 5000, lastDoneMeter: 40_000 }),
    buildTask({ id: 'lube', title: 'Lube', meterInterval: 6000, lastDoneMeter: 40_000 }),
  ];
  const app = await renderApp({
    garage: buildGarage({ rigs: [buildRig({ name: 'Winnie' })], tasks }),
  });

  await app.advanceClockTo('2027-06-20');
  await enterOdometer('Winnie', '54,100');
  await pressButton('Save');
  await logTask('Oil');
  await logTask('Lube');
  await enterOdometer('Winnie', '45,100');
  await pressButton('Save');
  await app.answerDialog('The last reading was a mistake');
  expect(screen.getByText('Due in 5,000 mi · at 50,100 mi')).toBeOnTheScreen();

  await app.advanceClockTo('2028-07-10');
  await enterOdometer('Winnie', '48,000');
  await pressButton('Save');
  await enterOdometer('Winnie', '0');
  await pressButton('Save');
  await app.answerDialog('The meter was replaced');
  await pressButton('Log Oil');
  await app.pickDate('Date', '2019-05-05');
  await enterText('Odometer', '9,000');
  await pressButton('Save');

  expect(app.getGarage().serviceEntries).toHaveLength(3);
  expect(screen.getByText('Due in 2,100 mi · at 2,100 mi')).toBeOnTheScreen();
});

it('measures a fifth-wheel’s trip from the truck’s repaired reading', async () => {
  const rigs = [
    buildRig({ name: 'Truck', type: 'tow_vehicle', odoUnit: 'km', odometer: 61_200 }),
    buildRig({
      id: 'trailer',
      name: 'Cougar',
      type: 'fifth_wheel',
      odoUnit: 'km',
      odometer: 1800,
      towVehicleId: 'rig-1',
    }),
  ];
  const tasks = [
    buildTask({ id: 'oil', title: 'Oil', meterInterval: 10_000, lastDoneMeter: 51_000 }),
    buildTask({ id: 'lube', title: 'Lube', meterInterval: 10_000, lastDoneMeter: 51_000 }),
    buildTask({ rigId: 'trailer', title: 'Bearings', meterInterval: 2000, lastDoneMeter: 0 }),
  ];
  const app = await renderApp({ garage: buildGarage({ rigs, tasks }) });

  await enterOdometer('Truck', '63,100');
  await pressButton('Save');
  await logTask('Oil');
  await pressButton('Log Lube');
  await enterText('Odometer', '61,300');
  await pressButton('Save');
  await app.answerDialog('The last reading was a mistake');
  await enterOdometer('Truck', '61,500');
  await setSwitch(/Cougar/, true);
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Cougar,.* 2,100 km.*1 overdue/ })).toBeOnTheScreen();
});
