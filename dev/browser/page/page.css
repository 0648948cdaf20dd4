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
