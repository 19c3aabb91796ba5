import { type Download, expect, type Locator, type Page, test as baseTest } from '@playwright/test';

/** A test that fails on an uncaught page error, and that a source edit cannot reload. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens lower in the stack stay in the page, hidden, so text queries must filter them out. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function enterText(page: Page, label: string | RegExp, text: string): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export function answerDialog(page: Page, label: string): Promise<void> {
  return getButton(page.getByRole('alertdialog'), label).click();
}

/** Presses the button with `name` and answers the file chooser that it opens. */
export async function chooseFile(
  page: Page,
  name: string | RegExp,
  filePath: string,
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, name).click(),
  ]);
  await chooser.setFiles(filePath);
}

/** Presses the button with `name` and resolves to the download that it starts. */
export async function downloadFile(page: Page, name: string): Promise<Download> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, name).click(),
  ]);
  return download;
}

export function toggleDevPanel(page: Page): Promise<void> {
  return page.getByText('Dev panel').click();
}

export async function openSampleGarage(page: Page): Promise<void> {
  await page.goto('/');
  await toggleDevPanel(page);
  await getButton(page, 'Load sample garage').click();
  await expect(getButton(page, /^Big Blue,/)).toBeVisible({ timeout: 60_000 });
}
