import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';

import { drawFeatures } from './drawFeatures';
import { drawLabels } from './drawLabels';
import { drawSymbols } from './drawSymbols';
import { renderRelief } from './renderRelief';
import { listTiles, type Tile, TILE_SIZE_PX } from './tileGrid';

/** sharp composites and encodes on its thread pool while this thread renders the next relief. */
const CONCURRENT_TILE_COUNT = 8;
const JPEG_QUALITY = 84;

/** Returns the tile as a JPEG file. */
export async function renderTile(tile: Tile): Promise<Buffer> {
  const elements = [...drawFeatures(tile), ...drawSymbols(tile), ...(await drawLabels(tile))];
  const overlay = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE_PX}" height="${TILE_SIZE_PX}" stroke-linecap="round" stroke-linejoin="round">${elements.join('')}</svg>`;
  return sharp(renderRelief(tile), {
    raw: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 3 },
  })
    .composite([{ input: Buffer.from(overlay) }])
    .jpeg({ quality: JPEG_QUALITY, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

/** Writes every tile to `outputDirectory` as `{z}/{x}/{y}.jpg`. */
export async function generateTiles(outputDirectory: string): Promise<void> {
  const pendingTiles = listTiles().values();
  await Promise.all(
    Array.from({ length: CONCURRENT_TILE_COUNT }, async () => {
      for (const tile of pendingTiles) {
        const columnDirectory = join(outputDirectory, String(tile.zoom), String(tile.column));
        await mkdir(columnDirectory, { recursive: true });
        await writeFile(join(columnDirectory, `${tile.row}.jpg`), await renderTile(tile));
      }
    }),
  );
}
