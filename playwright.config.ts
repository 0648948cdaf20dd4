import { defineConfig } from '@playwright/test';

import type { AppOptions } from './test/browser/fixtures';
import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from './test/browser/fixtures/chromium';
import { accessibilityInspector } from './test/screenshots/harness/accessibilityInspector';
import type { StateInspector } from './test/screenshots/harness/stateInspector';

const scenarioFiles = {
  testDir: 'test/screenshots',
  testMatch: '*.screenshots.ts',
  timeout: 600_000,
};
const packSource = process.env.CONTENT_DIRECTORY ? 'contentDirectory' : 'sample';

export default defineConfig<AppOptions & { stateInspector: StateInspector }>({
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
    { name: 'screenshots', ...scenarioFiles, use: { packSource } },
    {
      name: 'accessibility',
      // Both languages render the same elements, and English text is the longer.
      grep: / en /,
      ...scenarioFiles,
      use: { packSource, stateInspector: accessibilityInspector },
    },
  ],
});
