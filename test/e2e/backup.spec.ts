import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import {
  chooseFile,
  downloadFile,
  getButton,
  getVisibleText,
  openSampleGarage,
  test,
  toggleDevPanel,
} from './preview';

async function exportBackup(page: Page) {
  await getButton(page, 'Settings').click();
  await getButton(page, /^Back up,/).click();
  const download = await downloadFile(page, 'Share backup file');
  const filePath = await download.path();
  return { filePath, backup: JSON.parse(await readFile(filePath, 'utf8')) };
}

test('a garage with photos exports and restores into an empty one', async ({ page }) => {
  await openSampleGarage(page);
  const original = await exportBackup(page);
  expect(original.backup.files.length).toBeGreaterThan(0);

  await toggleDevPanel(page);
  await getButton(page, /^Erase/).click();
  await expect(getVisibleText(page, 'No rigs yet')).toBeVisible();
  await getButton(page, 'Restore a backup').click();
  await chooseFile(page, 'Choose file', original.filePath);
  await getButton(page, 'Restore this backup').click();
  await expect(getButton(page, /^Big Blue,/)).toBeVisible();

  // The browser's history is updated after the screen, so an earlier reload would open /restore.
  await expect(page).toHaveURL('/');
  await page.reload();
  const restored = await exportBackup(page);
  expect(restored.backup).toEqual({ ...original.backup, exportedAt: expect.any(String) });
});
