import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/find-chromium';

const PREVIEW_URL = 'http://localhost:8081';

export default defineConfig({
  timeout: 300_000,
  reporter: 'list',
  fullyParallel: true,
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Dubai',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'npm run dev',
    url: PREVIEW_URL,
    reuseExistingServer: true,
    timeout: 180_000,
    env: { BROWSER: 'none', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
  projects: [
    { name: 'browser', testDir: 'test/browser', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'scripts/screenshots',
      testMatch: '*.states.ts',
      use: { actionTimeout: 30_000, deviceScaleFactor: 1.5 },
    },
  ],
});
