import { readFileSync } from 'node:fs';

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
  const { fields, files } = await photoConverter.convertSource(source);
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
  const { fields, files } = await photoConverter.convertSource(Buffer.from(svg));
  expect(await sharp(files.get(fields.localPath)).metadata()).toMatchObject({
    width: 1200,
    hasAlpha: true,
  });
});

test.each(['', 'not an image'])('rejects %j', async (text) => {
  await expect(photoConverter.convertSource(Buffer.from(text))).rejects.toThrow(
    'expected a decodable JPEG',
  );
});

const SRGB_GREEN = { r: 40, g: 180, b: 60 };
/** `SRGB_GREEN` as Display P3 pixels, with the ICC profile. */
const HEIC_BYTES = readFileSync(new URL('./display-p3.heic', import.meta.url));
const createGreenImage = () =>
  sharp({ create: { width: 64, height: 96, channels: 3, background: SRGB_GREEN } });

function replaceProfileWithPrimaries(heicBytes) {
  const bytes = Buffer.from(heicBytes);
  bytes.write('nclx\x00\x0c\x00\x0d\x00\x06\x80', bytes.indexOf('colrprof') + 4, 'latin1');
  return bytes;
}

test.each([
  ['a Display P3 JPEG', () => createGreenImage().withIccProfile('p3').jpeg().toBuffer()],
  ['a HEIC file with a Display P3 profile', () => HEIC_BYTES],
  ['a HEIC file that only names the P3 primaries', () => replaceProfileWithPrimaries(HEIC_BYTES)],
])('%s comes out in sRGB', async (_name, createSource) => {
  const { fields, files } = await photoConverter.convertSource(await createSource());
  const pixel = await sharp(files.get(fields.localPath)).raw().toBuffer();
  const deviations = Object.values(SRGB_GREEN).map((value, index) =>
    Math.abs(value - pixel[index]),
  );
  expect(Math.max(...deviations)).toBeLessThan(10);
});

test.each([
  ['JPEG', () => createGreenImage().jpeg().toBuffer()],
  ['HEIC', () => HEIC_BYTES],
])('rejects a truncated %s file', async (_name, createSource) => {
  const source = await createSource();
  await expect(photoConverter.convertSource(source.subarray(0, -30))).rejects.toThrow(
    'expected a decodable',
  );
});
