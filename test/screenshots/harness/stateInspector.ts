import path from 'node:path';

import type { Page } from '@playwright/test';

import { type StateVariant, VIEWPORT_NAMES } from './matrix';
import { PROJECT_DIRECTORY } from '../../../dev/scripts/projectPaths';

/** Receives each variant of each state. A project sets `use.stateInspector` to run other checks. */
export interface StateInspector {
  viewportNames: StateVariant['viewportName'][];
  inspectState(page: Page, variant: StateVariant): Promise<void>;
}

export const screenshotInspector: StateInspector = {
  viewportNames: VIEWPORT_NAMES,
  async inspectState(page, { scenarioName, stateName, language, colorScheme, viewportName }) {
    const fileName = `${stateName}.${language}.${colorScheme}.${viewportName}.png`;
    await page.screenshot({
      path: path.join(PROJECT_DIRECTORY, 'build/screenshots', scenarioName, fileName),
      animations: 'disabled',
    });
  },
};
