/**
 * Escape closes a modal by itself. This extends it to the simulator's pages, which cover any modal,
 * and to a sheet that is a route.
 */
export function closeOnEscape(): void {
  function findTopmostControl(selector: string): HTMLElement | undefined {
    const controls = document.querySelectorAll<HTMLElement>(selector);
    return [...controls].findLast((control) => control.checkVisibility());
  }

  function handleKeyUp(event: KeyboardEvent): void {
    if (event.key !== 'Escape') return;
    const control =
      findTopmostControl('[aria-label="Back to app"]') ??
      findTopmostControl('[data-testid="overlay-backdrop"]');
    if (!control) return;
    event.stopPropagation();
    control.click();
  }

  window.addEventListener('keyup', handleKeyUp, { capture: true });
}
