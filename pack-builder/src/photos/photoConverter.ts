import type { MediaConverter } from '../media';
import { InvalidFileError } from '../problems';
import type { PhotoFields } from './convertPhoto';
import { PHOTO_SETTINGS } from './photoSettings';

export const photoConverter: MediaConverter<PhotoFields> = {
  cacheKey: JSON.stringify({ photo: PHOTO_SETTINGS }),
  async convertSource(sourceBytes) {
    // A build whose photos are all cached does not load sharp.
    const { convertPhoto } = await import('./convertPhoto');
    return convertPhoto(sourceBytes).catch((cause: unknown) => {
      throw new InvalidFileError('a decodable JPEG, PNG, WebP, HEIC or SVG image', { cause });
    });
  },
};
