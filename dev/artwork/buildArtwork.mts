/** Renders the SVG files in `sources/` into the committed images under `assets/`. */
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, 'sources');
const ASSET_DIRECTORY = path.join(import.meta.dirname, '../../assets');
const ARTWORK_DIRECTORY = path.join(ASSET_DIRECTORY, 'artwork');

/**
 * Renders one source at its own `width` and `height`. Platform icons become PNG, which Expo's
 * config requires; every other source becomes WebP.
 */
async function renderSource(fileName: string): Promise<void> {
  const { name } = path.parse(fileName);
  // The renderer resolves `xi:include` only for a file path input, and only at or below its directory.
  const image = sharp(path.join(SOURCE_DIRECTORY, fileName));
  const { size } = name.includes('icon')
    ? await (name === 'icon' ? image.removeAlpha() : image)
        .png({ compressionLevel: 9 })
        .toFile(path.join(ASSET_DIRECTORY, `${name}.png`))
    : await image
        .webp({ quality: 92, smartSubsample: true, lossless: name === 'logo' })
        .toFile(path.join(ARTWORK_DIRECTORY, `${name}.webp`));
  console.log(`${name}: ${size} bytes`);
}

await mkdir(ARTWORK_DIRECTORY, { recursive: true });
const fileNames = await readdir(SOURCE_DIRECTORY);
await Promise.all(fileNames.filter((fileName) => fileName.endsWith('.svg')).map(renderSource));
