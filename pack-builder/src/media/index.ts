/** What the photo, audio and route converters share. */
export { buildMediaPath } from './mediaConverter';
export type { ConvertedMedia, MediaConverter } from './mediaConverter';
export { convertWithCache } from './mediaCache';
export type { CachedMedia } from './mediaCache';
export { openSourceFile } from './openSourceFile';
