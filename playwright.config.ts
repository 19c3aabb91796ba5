import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/findChromium';

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'dev' },
  ],
  testMatch: '*.spec.ts',
  // The first page load waits for Metro to bundle the app.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Denver',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npx expo start dev --port ${PREVIEW_PORT}`,
    url: `http://localhost:${PREVIEW_PORT}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
