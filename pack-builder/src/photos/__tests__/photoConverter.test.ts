import sharp from 'sharp';
import { expect, test } from 'vitest';

import { photoConverter } from '..';

test('a rotated photo with a GPS tag comes out upright, resized and without metadata', async () => {
  const source = await sharp({
    create: { width: 2000, height: 1000, channels: 3, background: 'green' },
  })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '36/1 6/1 0/1' } })
    .jpeg()
    .toBuffer();
  const { fields, files } = await photoConverter.convert(source);
  const readMetadata = async (path) => {
    const { width, height, exif, xmp, icc } = await sharp(files.get(path)).metadata();
    return { width, height, exif, xmp, icc };
  };

  expect(fields).toMatchObject({ widthPx: 800, heightPx: 1600 });
  expect(await readMetadata(fields.localPath)).toEqual({ width: 800, height: 1600 });
  expect(await readMetadata(fields.thumbnailPath)).toEqual({ width: 320, height: 640 });
});

test('an SVG is rendered at full size and keeps its transparency', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 10"><circle r="5"/></svg>';
  const { fields, files } = await photoConverter.convert(Buffer.from(svg));
  expect(await sharp(files.get(fields.localPath)).metadata()).toMatchObject({
    width: 1600,
    hasAlpha: true,
  });
});

test.each(['', 'not an image'])('rejects %j', async (text) => {
  await expect(photoConverter.convert(Buffer.from(text))).rejects.toThrow(
    'expected a decodable JPEG',
  );
});
