import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { chooseFile, getButton, getVisibleText, openSampleGarage, test } from './preview';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const RIG_PAGES = [
  '',
  'log',
  'tires',
  'checklists',
  'costs',
  'edit',
  'readings',
  'pressure',
  'service-book',
  'hand-over',
];

const SCREEN_PATHS = {
  garage: [
    '/',
    '/upcoming',
    '/settings',
    '/settings/seasons',
    '/costs',
    '/backup',
    '/restore',
    '/csv/import',
    '/csv/export',
    '/tasks/deleted',
  ],
  rig: [...RIG_PAGES.map((name) => `/rigs/big-blue/${name}`), '/rigs/new', '/rigs/cougar/copy'],
  meter: ['/meters/truck', '/meters/cougar', '/readings/big-blue-reading'],
  task: ['/tasks/new?rigId=big-blue', '/tasks/oil', '/tasks/oil/edit'],
  service: [
    '/services/new?rigId=cougar&taskIds=propane',
    '/services/brakes',
    '/services/brakes/edit',
    '/services/review-tasks?rigId=big-blue&taskIds=oil',
  ],
  tire: [
    '/tires/new?rigId=truck',
    '/tires/tire-3',
    '/tires/tire-3/edit',
    '/tires/tire-3/replace',
    '/pressure-readings/pressure-3-0',
  ],
  checklist: [
    '/checklists/new?rigId=big-blue',
    '/checklists/winterize',
    '/runs/winterize-run',
    '/runs/dewinterize-run',
  ],
};

async function listViolations(page: Page) {
  const { violations } = await page.evaluate(
    (runOnly) => globalThis.axe.run({ exclude: '#dev-panel' }, { runOnly }),
    WCAG_TAGS,
  );
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

async function expectNoViolations(page: Page, stateName: string): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    expect.soft(await listViolations(page), `${stateName} in ${colorScheme}`).toEqual([]);
  }
}

test.beforeEach(async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.addInitScript(axe.source);
});

for (const [area, screenPaths] of Object.entries(SCREEN_PATHS)) {
  test(`the ${area} screens meet WCAG AA in light and dark`, async ({ page }) => {
    await openSampleGarage(page);

    for (const screenPath of screenPaths) {
      await page.goto(screenPath);
      await expect(page.getByRole('heading').first()).toBeVisible();
      await expectNoViolations(page, screenPath);
    }
  });
}

test.describe('states without a route', () => {
  test('the empty garage meets WCAG AA', async ({ page }) => {
    await page.goto('/');
    await expect(getVisibleText(page, 'No rigs yet')).toBeVisible();
    await expectNoViolations(page, 'empty garage');
  });

  test('a form with field errors meets WCAG AA', async ({ page }) => {
    await page.goto('/rigs/new');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert').first()).toBeVisible();
    await expectNoViolations(page, 'field errors');
  });

  test('an option sheet meets WCAG AA', async ({ page }) => {
    await page.goto('/rigs/new');
    await getButton(page, /^Type, /).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await expectNoViolations(page, 'option sheet');
  });

  test('the CSV preview and result meet WCAG AA', async ({ page }) => {
    await openSampleGarage(page);
    await page.goto('/csv/import?rigId=truck');
    await chooseFile(page, 'Choose file', 'test/fixtures/csv/spreadsheet-us.csv');
    await expect(getButton(page, 'Import 3 entries')).toBeEnabled();
    await expectNoViolations(page, 'CSV preview');

    await getButton(page, 'Import 3 entries').click();
    await expect(getButton(page, 'View log')).toBeVisible();
    await expectNoViolations(page, 'CSV result');
  });

  test('the restore preview meets WCAG AA', async ({ page }) => {
    await openSampleGarage(page);
    await page.goto('/restore');
    await chooseFile(page, 'Choose file', 'test/fixtures/backup/version-1.json');
    await expect(getButton(page, 'Restore this backup')).toBeVisible();
    await expectNoViolations(page, 'restore preview');
  });
});
