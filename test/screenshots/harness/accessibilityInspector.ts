import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { StateInspector } from './stateInspector';

const CONTROL_SELECTOR =
  'button, a, input, textarea, [role=button], [role=link], [role=checkbox], [role=radio], [role=switch], [role=slider], [role=tab]';

export async function listAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Lists controls that are smaller than 44 points, or that extend past the window and cannot scroll. */
export function listUnreachableControls(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll((controls) =>
    controls.flatMap((control) => {
      // Each map marker has a row in the map's panel.
      if (!control.checkVisibility() || control.closest('[aria-hidden=true], [data-testid=map]'))
        return [];
      const { width, height, left, right } = control.getBoundingClientRect();
      let ancestor = control.parentElement;
      while (ancestor && !/auto|scroll/.test(getComputedStyle(ancestor).overflowX))
        ancestor = ancestor.parentElement;
      const isClipped = !ancestor && (left < -1 || right > innerWidth + 1);
      const isTooSmall = Math.round(Math.min(width, height)) < 44;
      return isClipped || isTooSmall
        ? [`${control.ariaLabel}: ${width} x ${height} at x = ${left}`]
        : [];
    }),
  );
}

export const accessibilityInspector: StateInspector = {
  viewportNames: ['phone', 'largeText'],
  async inspectState(page, { stateName, colorScheme, viewportName }) {
    const variantName = `${stateName}.${colorScheme}.${viewportName}`;
    expect.soft(await listUnreachableControls(page), variantName).toEqual([]);
    if (viewportName === 'phone')
      expect.soft(await listAxeViolations(page), variantName).toEqual([]);
  },
};
