/** Converts an image into an upright sRGB WebP and its thumbnail, both without metadata. */
import type { Photo } from '@yamabiko/schema';
import sharp from 'sharp';
import type { Sharp } from 'sharp';

import { buildMediaPath } from '../media';
import type { ConvertedMedia, MediaConverter } from '../media';
import { InvalidFileError } from '../problems';

export type PhotoFields = Pick<Photo, 'localPath' | 'thumbnailPath' | 'widthPx' | 'heightPx'>;

/** Increment `revision` when a code change alters the output. */
const PHOTO_SETTINGS = { revision: 1, longEdgePx: 1600, thumbnailShortEdgePx: 320, quality: 80 };

async function decodeHeic(sourceBytes: Uint8Array): Promise<Sharp> {
  // sharp's prebuilt binary has no HEVC decoder.
  const { default: decode } = await import('heic-decode');
  const { width, height, data } = await decode({ buffer: sourceBytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

async function convertPhoto(sourceBytes: Uint8Array): Promise<ConvertedMedia<PhotoFields>> {
  const { longEdgePx, thumbnailShortEdgePx, quality } = PHOTO_SETTINGS;
  const { format, compression } = await sharp(sourceBytes).metadata();
  const source =
    compression === 'hevc' ? await decodeHeic(sourceBytes) : sharp(sourceBytes).autoOrient();
  const { data: image, info } = await source
    .resize(longEdgePx, longEdgePx, { fit: 'inside', withoutEnlargement: format !== 'svg' })
    .webp({ quality })
    .toBuffer({ resolveWithObject: true });
  const thumbnail = await sharp(image)
    .resize(thumbnailShortEdgePx, thumbnailShortEdgePx, {
      fit: 'outside',
      withoutEnlargement: true,
    })
    .webp({ quality })
    .toBuffer();

  const localPath = buildMediaPath('photos', image, 'webp');
  const thumbnailPath = buildMediaPath('photos', thumbnail, 'webp');
  return {
    fields: { localPath, thumbnailPath, widthPx: info.width, heightPx: info.height },
    files: new Map([
      [localPath, image],
      [thumbnailPath, thumbnail],
    ]),
  };
}

export const photoConverter: MediaConverter<PhotoFields> = {
  cacheKey: JSON.stringify({ photo: PHOTO_SETTINGS }),
  convert: (sourceBytes) =>
    convertPhoto(sourceBytes).catch((cause: unknown) => {
      throw new InvalidFileError('a decodable JPEG, PNG, WebP, HEIC or SVG image', { cause });
    }),
};
