// Writes the README's screenshot strip from the sample garage.
import { getButton, openSampleGarage, test } from '@test/e2e/preview';

const SCREENS = [
  { path: '/', readyButton: /^Big Blue,/, colorScheme: 'light' },
  { path: '/services/new?rigId=big-blue&taskIds=oil', readyButton: 'Save', colorScheme: 'dark' },
  { path: '/rigs/big-blue/log', readyButton: /^Winterize,/, colorScheme: 'light' },
  { path: '/rigs/big-blue/tires', readyButton: /^Front left,/, colorScheme: 'dark' },
  { path: '/runs/dewinterize-run', readyButton: 'Finish', colorScheme: 'light' },
] as const;

test.use({ deviceScaleFactor: 2 });

test('writes docs/screenshots.png', async ({ page }) => {
  await openSampleGarage(page);
  const images: string[] = [];
  for (const { path, readyButton, colorScheme } of SCREENS) {
    await page.emulateMedia({ colorScheme });
    await page.goto(path, { waitUntil: 'networkidle' });
    await getButton(page, readyButton).waitFor();
    const png = await page.screenshot({ style: '#dev-panel { display: none }' });
    images.push(`<img src="data:image/png;base64,${png.toString('base64')}">`);
  }

  await page.goto('about:blank');
  await page.setContent(`<style>
    div { display: flex; gap: 10px; width: max-content; }
    img { width: 200px; border: 1px solid #888; border-radius: 12px; }
  </style><div>${images.join('')}</div>`);
  await page.locator('div').screenshot({ path: 'docs/screenshots.png', omitBackground: true });
});
