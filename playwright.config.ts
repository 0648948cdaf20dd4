import { defineConfig } from '@playwright/test';

import type { AppOptions } from './test/browser/fixtures';
import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from './test/browser/fixtures/chromium';

export default defineConfig<AppOptions>({
  globalSetup: './test/browser/fixtures/globalSetup.ts',
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'browser', testDir: 'test/browser', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.screenshots.ts',
      timeout: 300_000,
      use: { packSource: process.env.CONTENT_DIRECTORY ? 'contentDirectory' : 'sample' },
    },
  ],
});
