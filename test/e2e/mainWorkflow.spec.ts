import { expect } from '@playwright/test';

import { enterText, getButton, getVisibleText, test, toggleDevPanel } from './preview';

test('a task goes from a new rig through its reminder to a stored service', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Add rig').click();
  await enterText(page, 'Name', 'Big Blue');
  await enterText(page, 'Odometer', '42,000');
  await getButton(page, 'Save').click();

  await getButton(page, /^Big Blue,/).click();
  await getButton(page, 'Add task').click();
  await enterText(page, 'Title', 'Oil and filter');
  await page.getByRole('switch', { name: /^By miles/ }).check();
  await enterText(page, 'Every, by meter', '5000');
  await enterText(page, 'Remind me, by meter', '500');
  await enterText(page, 'Odometer when last done', '40000');
  await getButton(page, 'Save').click();

  await getButton(page, 'Update meters').click();
  await enterText(page, 'Odometer', '44600');
  await getButton(page, 'Save').click();

  await toggleDevPanel(page);
  await expect(page.getByRole('region', { name: 'Fired reminders' })).toContainText(
    'Oil and filter · Big Blue. Due in 400 mi',
  );
  await toggleDevPanel(page);

  await getButton(page, 'Log Oil and filter').click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Service logged')).toBeVisible();

  await expect(page).toHaveURL(/\/rigs\//);
  await page.reload();
  await expect(getButton(page, /^Oil and filter, Due in 5,000 mi · at 49,600 mi/)).toBeVisible();
});

// With a wrong `root` in the Unistyles Babel plugin, every flow still passes on an unstyled page.
test('the theme follows the system color scheme', async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, 'Add rig')).toHaveCSS('background-color', 'rgb(40, 98, 106)');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(getButton(page, 'Add rig')).toHaveCSS('background-color', 'rgb(127, 176, 181)');
});
