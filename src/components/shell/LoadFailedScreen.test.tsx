import { screen } from '@testing-library/react-native';

import { FULL_GARAGE } from '@test/backupHarness';
import { createFakeDevice, type FakeDevice } from '@test/fakes/fakeDevice';
import { renderApp, restartApp } from '@test/renderApp';
import { storeGarage } from '@test/storeGarage';
import { flushUpdates, pressButton } from '@test/userActions';
import { writeSnapshot } from '@/lib/recovery/snapshotFile';
import { toLocalDate } from '@/utils/calendarDate';

const RECOVER_LABEL = 'Recover records from Jun 10, 2026';

const STORE_FAULTS: Record<string, (device: FakeDevice) => unknown> = {
  'a failed read': ({ faults }) => faults.failMethod('getItem'),
  'invalid JSON': ({ storage }) => storage.values.set('tasks/1/0', '[{"id":'),
  'a missing manifest': ({ storage }) => storage.values.delete('manifest'),
};

async function createDeviceWithSnapshot() {
  const device = createFakeDevice();
  await storeGarage(device, FULL_GARAGE);
  await writeSnapshot(device.files, FULL_GARAGE, toLocalDate('2026-06-10', 22));
  return device;
}

describe.each(Object.entries(STORE_FAULTS))('after %s', (_, injectFault) => {
  it('offers Retry and leaves every stored value and file unchanged', async () => {
    const device = await createDeviceWithSnapshot();
    injectFault(device);
    const expectedValues = new Map(device.storage.values);
    const expectedFiles = new Map(device.files.contents);
    await renderApp({ device });

    await pressButton('Retry');
    await flushUpdates(() => device.lifecycle.emitEvent('background'));

    expect(screen.getByRole('heading', { name: 'Couldn’t open your records' })).toBeVisible();
    expect(device.storage.values).toEqual(expectedValues);
    expect(device.files.contents).toEqual(expectedFiles);
  });

  it('stores the snapshot’s records once the user chooses them', async () => {
    const device = await createDeviceWithSnapshot();
    injectFault(device);
    const { answerDialog } = await renderApp({ device });

    await pressButton(RECOVER_LABEL);
    await answerDialog('Recover');

    expect(screen.getByRole('button', { name: /^Big Blue,/ })).toBeVisible();
    device.faults.clearFaults();
    expect((await restartApp(device)).getGarage()).toEqual(FULL_GARAGE);
  });
});

it('opens the garage when Retry succeeds', async () => {
  const device = await createDeviceWithSnapshot();
  STORE_FAULTS['a failed read'](device);
  await renderApp({ device });
  device.faults.clearFaults();

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: /^Big Blue,/ })).toBeVisible();
});

it('offers recovery again after a failed recovery', async () => {
  const device = await createDeviceWithSnapshot();
  device.storage.values.clear();
  device.faults.failMethod('setItem');
  const { answerDialog } = await renderApp({ device });

  await pressButton(RECOVER_LABEL);
  await answerDialog('Recover');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: RECOVER_LABEL })).toBeVisible();
});

it('resets to an empty garage that offers Restore if there is no snapshot', async () => {
  const device = createFakeDevice();
  device.storage.values.set('manifest', '{');
  const { answerDialog } = await renderApp({ device });

  await pressButton('Start with an empty garage');
  await answerDialog('Erase');

  expect(screen.getByRole('button', { name: 'Restore a backup' })).toBeVisible();
});

it('offers only Retry for a store from a newer version', async () => {
  const device = await createDeviceWithSnapshot();
  device.storage.values.set('manifest', '{"version":2}');

  await renderApp({ device });

  expect(screen.getByText(/Update the app to open them/)).toBeVisible();
  expect(screen.getByRole('button')).toHaveAccessibleName('Retry');
});
