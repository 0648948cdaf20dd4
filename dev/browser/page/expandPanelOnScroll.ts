const TOGGLE_SELECTOR = '[data-testid="map-panel-toggle"]';

/**
 * A touch raises the map's panel before it scrolls. The mouse wheel and keyboard focus bypass that
 * gesture: they scroll the lowered panel's content, or the container that clips the panel.
 */
export function expandPanelOnScroll(): void {
  let lastInputType = 'pointerdown';

  function handleScroll({ target }: Event): void {
    if (lastInputType === 'pointerdown') return;
    const toggle = document.querySelector<HTMLElement>(TOGGLE_SELECTOR);
    if (!toggle || !(target instanceof HTMLElement) || target.scrollTop === 0) return;
    if (target.contains(toggle)) target.scrollTop = 0;
    else if (target.dataset.testid !== 'map-panel-content') return;
    if (toggle.ariaExpanded === 'false') toggle.click();
  }

  for (const type of ['pointerdown', 'wheel', 'keydown'])
    document.addEventListener(type, () => (lastInputType = type), { capture: true });
  document.addEventListener('scroll', handleScroll, { capture: true });
}
