import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';

import type { Area, TileSet } from '@yamabiko/schema';

import type { ProblemCollector } from '../problems';
import type { PackFiles } from '../publishing';
import { isTileInBounds, isTileNearBounds, type TileAddress } from './tileCoverage';

interface TileFile extends TileAddress {
  /** The same in the content directory and in the pack. */
  path: string;
  extension: TileSet['extension'];
}

interface CollectedTiles {
  /** Undefined when the pack has no base map. */
  tileSet?: TileSet;
  files: PackFiles;
}

const TILE_PATH_PATTERN = /^tiles\/(\d+)\/(\d+)\/(\d+)\.(png|jpg)$/;

async function listTileFiles(contentDirectory: string): Promise<TileFile[]> {
  const entries = await readdir(join(contentDirectory, 'tiles'), {
    recursive: true,
    withFileTypes: true,
  });
  return entries.flatMap((entry) => {
    const path = relative(contentDirectory, join(entry.parentPath, entry.name)).replaceAll(
      sep,
      '/',
    );
    const match = TILE_PATH_PATTERN.exec(path);
    if (!match || !entry.isFile()) return [];
    const [zoom, x, y] = match.slice(1, 4).map(Number);
    return { path, zoom, x, y, extension: match[4] as TileSet['extension'] };
  });
}

/** Reads the tiles around `areas` from `tiles/{z}/{x}/{y}.png` or `.jpg`. */
export async function collectTiles(
  contentDirectory: string,
  areas: Area[],
  problems: ProblemCollector,
): Promise<CollectedTiles> {
  const files: PackFiles = new Map();
  if (!existsSync(join(contentDirectory, 'tiles'))) return { files };

  const tiles = (await listTileFiles(contentDirectory)).filter((tile) =>
    areas.some((area) => isTileNearBounds(tile, area.bbox)),
  );
  for (const { id, bbox, routeGeoJson } of areas) {
    // An area without a route already has an error.
    if (!routeGeoJson || tiles.some((tile) => isTileInBounds(tile, bbox))) continue;
    problems.addWarning(
      { file: 'tiles' },
      `{z}/{x}/{y}.png or .jpg files that cover area "${id}" (bbox ${bbox.join(', ')}), which has no offline base map`,
    );
  }
  if (tiles.length === 0) return { files };

  const [{ extension }] = tiles;
  const mismatchedTile = tiles.find((tile) => tile.extension !== extension);
  if (mismatchedTile) {
    problems.addError(
      { file: mismatchedTile.path },
      `the extension .${extension}, as ${tiles[0].path} has`,
    );
  }
  for (const { path } of tiles) files.set(path, await readFile(join(contentDirectory, path)));
  const zoomLevels = new Set(tiles.map((tile) => tile.zoom));
  return {
    tileSet: { extension, minZoom: Math.min(...zoomLevels), maxZoom: Math.max(...zoomLevels) },
    files,
  };
}
