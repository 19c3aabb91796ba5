import { expect } from '@playwright/test';
import axe from 'axe-core';

import { openSampleGarage, test } from './preview';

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

async function listViolations(page) {
  const { violations } = await page.evaluate(
    (runOnly) => globalThis.axe.run({ exclude: '#dev-panel' }, { runOnly }),
    WCAG_TAGS,
  );
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

for (const [area, screenPaths] of Object.entries(SCREEN_PATHS)) {
  test(`the ${area} screens meet WCAG AA in light and dark`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.addInitScript(axe.source);
    await openSampleGarage(page);

    for (const screenPath of screenPaths) {
      await page.goto(screenPath);
      await expect(page.getByRole('heading').first()).toBeVisible();
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        expect.soft(await listViolations(page), `${screenPath} in ${colorScheme}`).toEqual([]);
      }
    }
  });
}
