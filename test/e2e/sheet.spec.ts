import { expect } from '@playwright/test';

import { answerDialog, enterText, getButton, openSampleGarage, test } from './preview';

test('keeps a typed value after a tap outside the sheet and "Keep editing"', async ({ page }) => {
  await openSampleGarage(page);
  await getButton(page, 'Update meters for Big Blue').click();
  await enterText(page, 'Odometer', '44700');

  await page.mouse.click(100, 20);
  await answerDialog(page, 'Keep editing');

  await expect(page.getByRole('textbox', { name: 'Odometer', exact: true })).toHaveValue('44700');
});
