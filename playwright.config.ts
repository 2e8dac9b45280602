import { defineConfig } from '@playwright/test';

import {
  createServerConfigs,
  findChromium,
  PREVIEW_URL,
} from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screens/capture.ts' },
  ],
  globalSetup: './e2e/support/build-bundle.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update'],
    },
  },
  webServer: createServerConfigs(),
});
