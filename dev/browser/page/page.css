:root {
  color-scheme: light dark;
}

/* A phone's scroll indicators take no width. */
:root:not([data-layout='wide']) * {
  scrollbar-width: none;
}
