import { encodeJson } from '@test/backupHarness';
import minimalBackup from '@test/fixtures/backup/minimal-backup.json';
import { US_LOCALE } from '@test/locales';
import { UserFacingError } from '@/utils/errors';
import { inspectBackup } from './inspectBackup';

const OPTIONS = { now: new Date(2026, 5, 15, 12), locale: US_LOCALE };

it('reports the statuses, reminders, tires and totals of a backup', async () => {
  expect(await inspectBackup(encodeJson(minimalBackup), OPTIONS)).toMatchObject({
    tasks: [{ id: 'task-1', status: 'due_soon' }],
    reminders: [{ taskId: 'task-1', cadence: 'date', fireAt: '2026-07-18T15:00:00.000Z' }],
    tires: [{ id: 'tire-1', ageYears: 5.2, pressureLevel: 'warning' }],
    totals: [{ rigId: 'rig-1', year: 2025, currency: 'USD', costCents: 12_000 }],
  });
});

it('rejects a file that fails the integrity check', async () => {
  const bytes = encodeJson({ ...minimalBackup, tires: [] });

  await expect(inspectBackup(bytes, OPTIONS)).rejects.toThrow(UserFacingError);
});
