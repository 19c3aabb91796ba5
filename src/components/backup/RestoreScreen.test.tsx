import { screen } from '@testing-library/react-native';

import { encodeJson, FULL_GARAGE } from '@test/backupHarness';
import minimalBackup from '@test/fixtures/backup/minimal-backup.json';
import fullBackup from '@test/fixtures/backup/version-1.json';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';
import type { Garage } from '@/domain/garage';

async function openBackup(backup: object, garage?: Garage) {
  const app = await renderApp({ garage, url: garage ? '/settings' : '/' });
  app.device.reminderScheduler.permission = 'undetermined';
  app.device.fileExchange.fileToPick = { name: 'backup.json', bytes: encodeJson(backup) };
  await pressButton(/^Restore a backup/);
  await pressButton('Choose file');
  return app;
}

it('restores the minimal backup into an empty garage without a confirmation', async () => {
  await openBackup(minimalBackup);

  await pressButton('Restore this backup');

  expect(screen.getByRole('button', { name: /^Big Blue,.*44,600 mi/ })).toBeVisible();
});

it('schedules the restored reminders and sends no meter notification', async () => {
  const { device } = await openBackup(minimalBackup);
  const scheduleSpy = jest.spyOn(device.reminderScheduler, 'schedule');

  await pressButton('Restore this backup');

  expect(scheduleSpy).toHaveBeenCalledWith(
    expect.objectContaining({ cadence: 'date', fireAt: new Date(2026, 6, 18, 9) }),
  );
  expect(scheduleSpy).not.toHaveBeenCalledWith(expect.objectContaining({ cadence: 'meter' }));
});

it('shows the contents of the backup beside the records that it will replace', async () => {
  await openBackup(minimalBackup, FULL_GARAGE);

  expect(screen.getByLabelText('Services, Backup: 1, This phone: 2')).toBeVisible();
  expect(screen.getByText(/all records of Big Blue and The Truck/)).toBeVisible();
});

it('keeps the existing records if the confirmation is cancelled', async () => {
  const { answerDialog, device, getGarage } = await openBackup(minimalBackup, FULL_GARAGE);

  await pressButton('Restore this backup');
  expect(device.dialogs.openDialog?.message).toContain('2 rigs, 2 tasks, 2 services and 2 photos');
  await answerDialog('Cancel');

  expect(getGarage()).toEqual(FULL_GARAGE);
});

it('replaces records, settings, photos and the snapshot after the confirmation', async () => {
  const { answerDialog, device, getGarage } = await openBackup(minimalBackup, FULL_GARAGE);

  await pressButton('Restore this backup');
  await answerDialog('Replace');

  expect(getGarage()).toMatchObject({ settings: minimalBackup.settings, rigs: minimalBackup.rigs });
  expect([...device.files.contents.keys()]).toEqual(['document/snapshots/1.json']);
});

it('adds a handed-over rig and keeps the existing rigs and settings', async () => {
  const { getGarage } = await openBackup({ ...minimalBackup, scope: 'rig' }, FULL_GARAGE);

  await pressButton('Add to my garage');

  expect(getGarage()).toMatchObject({
    settings: FULL_GARAGE.settings,
    rigs: [...FULL_GARAGE.rigs, { type: 'motorhome' }],
  });
});

it('shows why a file is rejected and offers no restore', async () => {
  await openBackup({ ...minimalBackup, version: 2 });

  expect(screen.getByRole('alert')).toHaveTextContent(/made by a newer version of Chockbook/);
  expect(screen.queryByRole('button', { name: 'Restore this backup' })).toBeNull();
});

it('reports missing photos before the restore', async () => {
  await openBackup({ ...fullBackup, files: [] });

  expect(screen.getByText(/^This file is missing 2 photos/)).toBeVisible();
});

it('reports a failed commit', async () => {
  const { device, getGarage } = await openBackup(fullBackup);
  device.faults.failMethod('setItem');

  await pressButton('Restore this backup');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t restore, so nothing was changed/);
  expect(getGarage().rigs).toEqual([]);
});

it('deletes the staged photos when the screen closes', async () => {
  const { device } = await openBackup(fullBackup);
  expect(device.files.contents.size).toBe(2);

  await pressButton('Back');

  expect(device.files.contents.size).toBe(0);
});
