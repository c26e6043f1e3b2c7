import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';

const previewDirectory = process.env.PREVIEW_DIRECTORY ?? 'dist-preview';
const previewPort = process.env.PREVIEW_PORT ?? '4173';
const baseURL = `http://127.0.0.1:${previewPort}`;

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    hasTouch: true,
    isMobile: true,
    colorScheme: 'dark',
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  fullyParallel: true,
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.capture.ts' },
  ],
  webServer: {
    command: `npm run serve:preview -- "${previewDirectory}" ${previewPort}`,
    url: baseURL,
  },
});
