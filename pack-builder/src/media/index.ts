/** What the photo and audio converters share. */
export { buildMediaPath } from './mediaConverter';
export type { ConvertedMedia, MediaConverter } from './mediaConverter';
export { convertWithCache } from './mediaCache';
