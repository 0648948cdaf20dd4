/** These values key the media cache. Increment `revision` when a code change alters the output. */
export const PHOTO_SETTINGS = {
  revision: 2,
  longEdgePx: 1600,
  /** A phone's width at 3x. A drawing has less detail to zoom into than a photograph. */
  svgLongEdgePx: 1200,
  thumbnailShortEdgePx: 320,
  /** Effort 2 encodes twice as fast as the default of 4, and files are about 4% larger. */
  webpOptions: { quality: 80, effort: 2 },
};
