:root {
  color-scheme: light dark;
}

/* A phone's scroll indicators take no width. */
:root:not([data-layout='wide']) * {
  scrollbar-width: none;
}

/* A browser that takes over the touch to scroll would leave the slider's drag unfinished. */
[role='slider'] {
  touch-action: none;
}

/*
 * On a phone, the tabs keep their layout beneath another screen. With `display: none`, their
 * virtualized lists would measure every row as empty and lose the scroll position.
 */
[aria-hidden='true'][style*='display: none']:has([role='tablist']) {
  display: flex !important;
  visibility: hidden;
}

/* A browser fetches a font on first use, and the first scientific name may be shown offline. */
body::after {
  content: 'a';
  position: fixed;
  visibility: hidden;
  font-family: NotoSans_400Regular_Italic;
}

/* In a browser, Reanimated inlines a view's style, which loses `pointerEvents: 'box-none'`. */
[data-testid='map-controls'] {
  pointer-events: none;
}
