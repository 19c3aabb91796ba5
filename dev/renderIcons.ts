// Renders every app icon in assets/ from assets/icon.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { themes } from '@/constants/theme';
import { findChromium } from './findChromium';

const BACKGROUND = `background: ${themes.light.colors.accent};`;
const SILHOUETTE = 'filter: brightness(0) invert(1);';
/** Keeps the artwork inside the circle that every Android launcher mask leaves visible. */
const ADAPTIVE_SCALE = 0.64;

const ICONS = [
  { name: 'icon', size: 1024, scale: 1, css: BACKGROUND },
  { name: 'adaptive-icon', size: 1024, scale: ADAPTIVE_SCALE, css: '' },
  { name: 'monochrome-icon', size: 1024, scale: ADAPTIVE_SCALE, css: SILHOUETTE },
  { name: 'notification-icon', size: 96, scale: 1.25, css: SILHOUETTE },
  { name: 'splash-icon', size: 1024, scale: 0.85, css: `${BACKGROUND} border-radius: 50%;` },
];

async function renderIcons(): Promise<void> {
  const svg = readFileSync('assets/icon.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, scale, css } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>div { position: fixed; inset: 0; ${css} } svg { scale: ${scale}; }</style><div>${svg}</div>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
