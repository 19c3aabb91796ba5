import { screen } from '@testing-library/react-native';

import { decodeJson, FULL_GARAGE } from '@test/backupHarness';
import { renderApp, restartApp } from '@test/renderApp';
import { flushUpdates, pressButton, setSwitch } from '@test/userActions';
import { updateSettings } from '@/domain/settings/settingsChanges';

describe('Back up', () => {
  const renderBackup = () => renderApp({ garage: FULL_GARAGE, url: '/backup' });

  it('shares one dated JSON file with every record', async () => {
    const { device } = await renderBackup();

    await pressButton('Share backup file');

    const [file] = device.fileExchange.sharedFiles;
    expect(file.name).toBe('Chockbook backup 2026-06-15.json');
    expect(file.mimeType).toBe('application/json');
    expect(decodeJson(file.bytes)).toMatchObject(FULL_GARAGE);
  });

  it('shows the export date in Settings after a restart', async () => {
    const { device } = await renderBackup();
    await pressButton('Save to a folder');

    await restartApp(device, '/settings');

    expect(device.fileExchange.savedFiles).toHaveLength(1);
    expect(screen.getByText('Last exported Jun 15, 2026')).toBeVisible();
  });

  it('records no export if the directory picker is cancelled', async () => {
    const { device } = await renderBackup();
    device.fileExchange.saveToDirectory = async () => false;

    await pressButton('Save to a folder');

    expect(screen.getByText('No backup exported yet')).toBeVisible();
  });

  it('reports a failed write and shares nothing', async () => {
    const { device } = await renderBackup();
    device.faults.failMethod('writeFile');

    await pressButton('Share backup file');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t export the file/);
    expect(device.fileExchange.sharedFiles).toEqual([]);
  });

  it('reports an omitted photo', async () => {
    const { device } = await renderBackup();
    device.files.contents.delete('document/photos/photo-1.jpg');

    await pressButton('Share backup file');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Exported without 1 photo/);
  });
});

describe('Hand over', () => {
  const renderHandOver = () => renderApp({ garage: FULL_GARAGE, url: '/rigs/rig-1/hand-over' });

  it('shares one rig without costs or receipts by default', async () => {
    const { device } = await renderHandOver();

    await pressButton('Share with buyer');

    expect(decodeJson(device.fileExchange.sharedFiles[0].bytes)).toMatchObject({
      scope: 'rig',
      rigs: [{ name: 'Big Blue' }],
      serviceEntries: [{ costCents: 0 }],
      files: [{ path: 'photos/rig-1.jpg' }],
    });
  });

  it('includes costs and receipts once they are switched on', async () => {
    const { device } = await renderHandOver();

    await setSwitch('Include costs and receipts', true);
    await pressButton('Share with buyer');

    expect(decodeJson(device.fileExchange.sharedFiles[0].bytes)).toMatchObject({
      serviceEntries: [{ costCents: 48_765 }],
      files: [{ path: 'photos/rig-1.jpg' }, { path: 'photos/photo-1.jpg' }],
    });
  });

  it('does not count as a backup', async () => {
    const { device } = await renderHandOver();
    await pressButton('Share with buyer');

    await restartApp(device, '/backup');

    expect(screen.getByText('No backup exported yet')).toBeVisible();
  });
});

describe('the Garage’s backup prompt', () => {
  const queryPrompt = () => screen.queryByText(/without a backup/);

  async function renderChangedGarage() {
    const app = await renderApp({ garage: FULL_GARAGE });
    const commitEdit = () =>
      flushUpdates(() =>
        app.services.garageStore.commitChange((garage) =>
          updateSettings(garage, { reminderHour: garage.settings.reminderHour + 1 }),
        ),
      );
    await commitEdit();
    return { ...app, commitEdit };
  }

  it('appears 30 days after the oldest change that has no backup', async () => {
    const { advanceClockTo, commitEdit } = await renderChangedGarage();

    await advanceClockTo('2026-07-14');
    await commitEdit();
    expect(queryPrompt()).toBeNull();

    await advanceClockTo('2026-07-15');
    expect(queryPrompt()).toBeVisible();
  });

  it('stays hidden after an export while nothing changes', async () => {
    const { advanceClockTo } = await renderChangedGarage();
    await advanceClockTo('2026-07-15');

    await pressButton('Back up');
    await pressButton('Share backup file');
    await pressButton('Back');
    await advanceClockTo('2027-01-01');

    expect(queryPrompt()).toBeNull();
  });

  it('returns a week after "Not now"', async () => {
    const { advanceClockTo } = await renderChangedGarage();
    await advanceClockTo('2026-07-15');

    await pressButton('Not now');
    expect(queryPrompt()).toBeNull();

    await advanceClockTo('2026-07-22');
    expect(queryPrompt()).toBeVisible();
  });
});
