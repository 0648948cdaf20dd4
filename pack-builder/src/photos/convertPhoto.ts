/** Converts an image into an upright sRGB WebP and its thumbnail, both without metadata. */
import type { Photo } from '@yamabiko/schema';
import sharp from 'sharp';

import { buildMediaPath, type ConvertedMedia } from '../media';
import { decodeHeic } from './decodeHeic';
import { PHOTO_SETTINGS } from './photoSettings';

export type PhotoFields = Pick<Photo, 'localPath' | 'thumbnailPath' | 'widthPx' | 'heightPx'>;

export async function convertPhoto(sourceBytes: Uint8Array): Promise<ConvertedMedia<PhotoFields>> {
  const { longEdgePx, svgLongEdgePx, thumbnailShortEdgePx, webpOptions } = PHOTO_SETTINGS;
  const { format, compression, icc } = await sharp(sourceBytes).metadata();
  const decodableBytes = compression === 'hevc' ? await decodeHeic(sourceBytes, icc) : sourceBytes;
  const edgePx = format === 'svg' ? svgLongEdgePx : longEdgePx;
  const { data: image, info } = await sharp(decodableBytes)
    .autoOrient()
    .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: format !== 'svg' })
    .webp(webpOptions)
    .toBuffer({ resolveWithObject: true });
  const thumbnail = await sharp(image)
    .resize(thumbnailShortEdgePx, thumbnailShortEdgePx, {
      fit: 'outside',
      withoutEnlargement: true,
    })
    .webp(webpOptions)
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
