import { expect } from '@playwright/test';

import {
  answerDialog,
  chooseFile,
  enterText,
  getButton,
  getVisibleText,
  openSampleGarage,
  test,
} from './preview';

const TIRE_POSITIONS = [
  'Front left',
  'Front right',
  'Rear left outer',
  'Rear left inner',
  'Rear right inner',
  'Rear right outer',
];

async function openRigTab(page, rigName, tabName) {
  await openSampleGarage(page);
  await getButton(page, new RegExp(`^${rigName},`)).click();
  await page.getByRole('tab', { name: tabName }).click();
}

test('a JPEG receipt is stored at 2000 px and survives a reload', async ({ page }) => {
  await openRigTab(page, 'F-350', 'Log');
  await getButton(page, 'Log service').click();
  await enterText(page, 'Description', 'Oil change');
  await chooseFile(page, 'Choose from library', 'test/fixtures/photos/receipt.jpg');
  await getButton(page, 'Save').click();
  await getButton(page, /^Oil change,.*1 receipt/).click();
  await expect(getButton(page, /^View Receipt/)).toBeVisible();

  await page.reload();
  await getButton(page, /^View Receipt/).click();

  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalHeight', 2000);
});

test('six tires are added consecutively and their pressures are logged on one screen', async ({
  page,
}) => {
  await openRigTab(page, 'F-350', 'Tires');
  await getButton(page, 'Add tire').click();
  await enterText(page, 'Target pressure', '80');
  for (const position of TIRE_POSITIONS) {
    await enterText(page, 'Position', position);
    await enterText(page, 'DOT code', 'DOT U2LL LMLR 1221');
    await getButton(
      page,
      position === TIRE_POSITIONS.at(-1) ? 'Save' : 'Save and add another',
    ).click();
    await expect(getVisibleText(page, `${position} saved`)).toBeVisible();
  }

  await getButton(page, 'Log pressure').click();
  for (const [index, psi] of ['80', '80', '80', '68', '80', '79'].entries()) {
    await expect(page.getByRole('textbox', { name: TIRE_POSITIONS[index] })).toBeFocused();
    // react-native-web applies `selectTextOnFocus` on a timer, which can fire between keystrokes.
    await page.keyboard.insertText(psi);
    await page.keyboard.press('Enter');
  }
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Rear left inner,.*15% below 80 psi/)).toBeVisible();
  await expect(getButton(page, /^Rear right outer,.*79/)).toBeVisible();
});

test('a checklist run survives a reload and finishes with its count', async ({ page }) => {
  await openRigTab(page, 'Big Blue', 'Checklists');
  await getButton(page, 'Start Winterize').click();
  const checkbox = page.getByRole('checkbox', { name: 'Drain water heater' });
  await checkbox.click();
  await expect(checkbox).toBeChecked();

  await page.goto('/rigs/big-blue/checklists');
  await getButton(page, 'Resume Winterize').click();
  await getButton(page, 'Finish').click();
  await answerDialog(page, 'Finish anyway');
  await answerDialog(page, 'Not now');

  await expect(getButton(page, /^Winterize, Finished .*1 of 6/)).toBeVisible();
});
