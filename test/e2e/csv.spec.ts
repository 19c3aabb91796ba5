import { expect } from '@playwright/test';

import {
  chooseFile,
  downloadFile,
  enterText,
  getButton,
  getVisibleText,
  openSampleGarage,
  test,
} from './preview';

test('an imported spreadsheet’s totals appear under Costs', async ({ page }) => {
  await page.goto('/rigs/new');
  await enterText(page, 'Name', 'Cougar');
  await enterText(page, /odometer/i, '5000');
  await getButton(page, 'Save').click();
  await getButton(page, /^Cougar,/).click();
  await page.getByRole('tab', { name: 'Log' }).click();

  await getButton(page, /^Import/).click();
  await chooseFile(page, 'Choose file', 'test/fixtures/csv/spreadsheet-us.csv');
  await getButton(page, 'Import 3 entries').click();
  await getButton(page, 'View log').click();
  await expect(getVisibleText(page, 'Repacked bearings')).toBeVisible();
  await page.getByRole('tab', { name: 'Costs' }).click();

  await expect(page.getByRole('group', { name: 'All time, $334.97' })).toBeVisible();
});

test('an exported log is recognized as already imported', async ({ page }) => {
  await openSampleGarage(page);
  await page.goto('/csv/export?rigId=big-blue');
  const download = await downloadFile(page, 'Share CSV file');

  await page.goto('/csv/import');
  await chooseFile(page, 'Choose file', await download.path());

  await expect(getVisibleText(page, 'Chockbook export')).toBeVisible();
  await expect(getVisibleText(page, /^Leaving out \d+ rows already in the log\./)).toBeVisible();
  await expect(getButton(page, 'Import')).toBeDisabled();
});
