import type { Page } from '@playwright/test';

import { createLocalizedLocators, type LocalizedLocators } from './localizedLocators';
import { COLOR_SCHEMES, LANGUAGES, LOCALES, VIEWPORT_SIZES, type StateVariant } from './matrix';
import { setTextScale } from './setTextScale';
import { screenshotInspector, type StateInspector } from './stateInspector';
import { waitForStablePage } from './waitForStablePage';
import { test as appTest, type AppFixtures } from '../../browser/fixtures';

const HIDDEN_HANDLE_STYLE = '[data-testid="simulator-handle"] { display: none !important; }';

export interface ScenarioContext extends AppFixtures, LocalizedLocators {
  page: Page;
  language: StateVariant['language'];
  /** Captures the page in every colour scheme and viewport, then restores the phone viewport. */
  captureState(stateName: string): Promise<void>;
}

const test = appTest.extend<{ stateInspector: StateInspector }>({
  stateInspector: [screenshotInspector, { option: true }],
});

async function inspectVariants(
  page: Page,
  inspector: StateInspector,
  state: Pick<StateVariant, 'scenarioName' | 'stateName' | 'language'>,
): Promise<void> {
  const styleElement = await page.addStyleTag({ content: HIDDEN_HANDLE_STYLE });
  for (const viewportName of inspector.viewportNames) {
    await page.setViewportSize(VIEWPORT_SIZES[viewportName]);
    await setTextScale(page, viewportName === 'largeText' ? 2 : 1);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForStablePage(page);
      await inspector.inspectState(page, { ...state, colorScheme, viewportName });
    }
  }
  await setTextScale(page, 1);
  await page.setViewportSize(VIEWPORT_SIZES.phone);
  await page.emulateMedia({ colorScheme: 'light' });
  await styleElement.evaluate((element) => element.parentNode?.removeChild(element));
  await waitForStablePage(page);
}

/** Declares one test per language. `runScenario` opens the app and calls `captureState`. */
export function defineScenario(
  scenarioName: string,
  runScenario: (context: ScenarioContext) => Promise<void>,
): void {
  for (const language of LANGUAGES) {
    test.describe(language, () => {
      test.use({ locale: LOCALES[language] });
      test(scenarioName, ({ page, server, simulator, errorMonitor, stateInspector }) =>
        runScenario({
          page,
          server,
          simulator,
          errorMonitor,
          language,
          ...createLocalizedLocators(page, language),
          captureState: (stateName) =>
            test.step(stateName, () =>
              inspectVariants(page, stateInspector, { scenarioName, stateName, language }),
            ),
        }),
      );
    });
  }
}
