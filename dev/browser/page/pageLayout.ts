/**
 * `wide` draws a phone beside the panel; `embedded` is the app in that phone's iframe; `full` is
 * the app in the whole window, with the panel folded.
 */
type PageLayout = 'wide' | 'embedded' | 'full';

const WIDE_WINDOW_QUERY = '(min-width: 860px) and (min-height: 500px)';

export const EMBEDDED_APP_URL = '?layout=embedded';

/** Reads the `layout` query parameter. Without one, the page reloads when the window changes class. */
export function selectPageLayout(): PageLayout {
  const requestedLayout = new URLSearchParams(location.search).get('layout');
  if (requestedLayout === 'embedded' || requestedLayout === 'full') return requestedLayout;
  const mediaQuery = matchMedia(WIDE_WINDOW_QUERY);
  mediaQuery.addEventListener('change', () => location.reload());
  return mediaQuery.matches ? 'wide' : 'full';
}
