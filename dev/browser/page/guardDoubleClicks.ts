/**
 * The mouse equivalent of `useGuardedPress`, which reads touch data that a click does not have.
 * Discards the second click of a double click when the first has put another control under it.
 */
export function guardDoubleClicks(): void {
  let lastControl: Element | null | undefined;
  let lastLabel: string | null | undefined;

  function handleClick(event: MouseEvent): void {
    const control = (event.target as Element).closest('[tabindex]');
    const isSameControl = control === lastControl && control?.ariaLabel === lastLabel;
    if (event.detail === 2 && !isSameControl) {
      event.stopPropagation();
      event.preventDefault();
    }
    lastControl = control;
    lastLabel = control?.ariaLabel;
  }

  window.addEventListener('click', handleClick, { capture: true });
}
