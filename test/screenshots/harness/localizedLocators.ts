import type { Locator, Page } from '@playwright/test';
import type { Area } from '@yamabiko/schema';

import type { StateVariant } from './matrix';
import { getButton, openTab } from '../../browser/fixtures/locators';

export interface LocalizedLocators {
  /** Returns the value for the scenario's language. */
  selectText<Text>(english: Text, japanese: Text): Text;
  /** A string must equal the button's whole label. */
  getButton(english: string | RegExp, japanese: string | RegExp): Locator;
  getAreaButton(area: Area): Locator;
  openTab(english: string, japanese: string): Promise<void>;
}

export function createLocalizedLocators(
  page: Page,
  language: StateVariant['language'],
): LocalizedLocators {
  const selectText: LocalizedLocators['selectText'] = (english, japanese) =>
    language === 'ja' ? japanese : english;
  return {
    selectText,
    getButton: (english, japanese) => getButton(page, selectText(english, japanese)),
    getAreaButton: ({ name, nameEn }) =>
      page.getByRole('button', { name: selectText(nameEn ?? name, name) }),
    openTab: (english, japanese) => openTab(page, selectText(english, japanese)),
  };
}
