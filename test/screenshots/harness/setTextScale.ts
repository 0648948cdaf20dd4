import type { Page } from '@playwright/test';

/**
 * Approximates the system's text size by scaling react-native-web's style rules. Icons and tab
 * labels have inline sizes, and do not scale on a phone either. `maxFontSizeMultiplier` and
 * `fontScale` have no effect in a browser.
 */
export async function setTextScale(page: Page, textScale: number): Promise<void> {
  await page.evaluate((scale) => {
    const { sheet } = document.querySelector<HTMLStyleElement>('#react-native-stylesheet')!;
    const scaledRules = Array.from(sheet!.cssRules, ({ cssText }) => cssText)
      .filter((cssText) => /^\.r-[\w-]+ \{ (font-size|line-height):/.test(cssText))
      .map((cssText) => cssText.replace(/[\d.]+(?=px)/, (size) => String(Number(size) * scale)));
    const scaledSheet = new CSSStyleSheet();
    scaledSheet.replaceSync(scaledRules.join('\n'));
    document.adoptedStyleSheets = scale === 1 ? [] : [scaledSheet];
  }, textScale);
}
