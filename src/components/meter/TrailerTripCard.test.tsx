import { screen } from '@testing-library/react-native';

import type { Rig } from '@/domain/rig/rig';
import { buildGarage, buildRig, buildTask } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { enterText, pressButton, pressElement, setSwitch } from '@test/userActions';

const DISTANCE_LABEL = 'Distance towed, Cougar';

const truck = buildRig({ id: 'truck', name: 'F-350', type: 'tow_vehicle', odometer: 61_200 });
const cougar = buildRig({
  id: 'cougar',
  name: 'Cougar',
  type: 'fifth_wheel',
  odometer: 1800,
  towVehicleId: 'truck',
});
const bearingsTask = buildTask({ rigId: 'cougar', meterInterval: 2000, lastDoneMeter: 0 });

function openSheet(rigId: string, trailers: Rig[] = [cougar]) {
  const garage = buildGarage({ rigs: [truck, ...trailers], tasks: [bearingsTask] });
  return renderApp({ garage, url: `/meters/${rigId}` });
}

async function enterTowedTrip(odometerText: string, trailers?: Rig[]) {
  const app = await openSheet('truck', trailers);
  await enterText('Odometer', odometerText);
  await setSwitch('Towed Cougar', true);
  return app;
}

describe('updating a trailer', () => {
  it('adds a trip to the distance towed', async () => {
    await openSheet('cougar');
    await enterText('Trip distance', '150');
    expect(screen.getByText('New total: 1,950 mi')).toBeOnTheScreen();

    await pressButton('Save');

    expect(screen.getByText('Fifth-wheel · 1,950 mi')).toBeOnTheScreen();
  });

  it('accepts a new total', async () => {
    await openSheet('cougar');
    await pressElement('radio', 'New total');
    await enterText('Distance towed', '1,900');

    await pressButton('Save');

    expect(screen.getByText('Fifth-wheel · 1,900 mi')).toBeOnTheScreen();
  });
});

describe('updating a tow vehicle', () => {
  it('adds its distance to the trailer, whose due task notifies', async () => {
    const app = await enterTowedTrip('61,500');

    await pressButton('Save');

    expect(screen.getByText('Tow vehicle · 61,500 mi')).toBeOnTheScreen();
    expect(screen.getByText('Fifth-wheel · 2,100 mi')).toBeOnTheScreen();
    expect(app.device.reminderScheduler.fired).toMatchObject([
      { taskId: bearingsTask.id, cadence: 'meter' },
    ]);
  });

  it('adds nothing unless the switch is turned on', async () => {
    const app = await openSheet('truck');
    await enterText('Odometer', '61,500');

    await pressButton('Save');

    expect(app.getGarage().meterReadings).toMatchObject([{ rigId: 'truck' }]);
  });

  it('adds the distance only to the selected trailer', async () => {
    const app = await enterTowedTrip('61,500', [{ ...cougar, id: 'boat', name: 'Boat' }, cougar]);

    await pressButton('Save');

    expect(app.getGarage().meterReadings).toMatchObject([{ rigId: 'truck' }, { rigId: 'cougar' }]);
  });

  it('converts the distance to the unit of the trailer', async () => {
    const app = await enterTowedTrip('61,500', [{ ...cougar, odoUnit: 'km' }]);

    await pressButton('Save');

    expect(app.getGarage().meterReadings[1]).toMatchObject({ odometer: 2282.8 });
  });

  it('updates the distance with the odometer until the distance is edited', async () => {
    await enterTowedTrip('61,500');
    await enterText('Odometer', '61,600');
    expect(screen.getByLabelText(DISTANCE_LABEL)).toHaveDisplayValue('400');
    await enterText(DISTANCE_LABEL, '120');
    await enterText('Odometer', '61,700');

    await pressButton('Save');

    expect(screen.getByText('Fifth-wheel · 1,920 mi')).toBeOnTheScreen();
  });

  it('requires a typed distance when the odometer was replaced', async () => {
    const app = await enterTowedTrip('40');
    await pressButton('Save');
    expect(screen.getByText('Enter the distance towed')).toBeOnTheScreen();

    await enterText(DISTANCE_LABEL, '90');
    await pressButton('Save');
    await app.answerDialog('The meter was replaced');

    expect(screen.getByText('Fifth-wheel · 1,890 mi')).toBeOnTheScreen();
  });

  it('clears the distance error once a distance is derived from the odometer', async () => {
    await enterTowedTrip('6,150');
    await pressButton('Save');

    await enterText('Odometer', '61,500');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('saves neither reading when the trailer’s jump is cancelled', async () => {
    const app = await enterTowedTrip('61,500');
    await enterText(DISTANCE_LABEL, '3,000,000');
    await pressButton('Save');

    await app.answerDialog('Cancel');

    expect(app.getGarage().meterReadings).toEqual([]);
  });
});
