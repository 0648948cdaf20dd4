/** These values key the media cache. Increment `revision` when a code change alters the output. */
export const PHOTO_SETTINGS = {
  revision: 2,
  longEdgePx: 1600,
  thumbnailShortEdgePx: 320,
  quality: 80,
};
