/** The vegetation, summit and car park symbols of a tile, as SVG elements. */
import { CAR_PARKS } from './mapFeatures';
import { isClearOfFeatures, scatterPoints } from './scatterPoints';
import { formatTilePosition, isNearTile, type Tile } from './tileGrid';
import { MARSH_TUFTS, PEAKS } from '../terrain/landforms';
import { computeBounds, computeCenter, type Point } from '../terrain/localPlane';
import { sampleNoise } from '../terrain/noise';
import { computeElevation, computeForestDepth } from '../terrain/terrainModel';

interface Glyph {
  /** Relative path commands from the symbol's position, in pixels at `MIN_DETAIL_ZOOM`. */
  path: string;
  attributes: string;
}

const BROADLEAF: Glyph = {
  path: 'm0 5v-3m-1.8 0a2.4 2.4 0 0 1-.9-4.5a2.7 2.7 0 0 1 5.4 0a2.4 2.4 0 0 1-.9 4.5z',
  attributes: 'fill="#6FA36240" stroke="#4F854980" stroke-width=".8"',
};
const CONIFER: Glyph = {
  path: 'm0 5v-2m-3.4 0l3.4-8.5 3.4 8.5z',
  attributes: 'fill="#4F8A6240" stroke="#3F785280" stroke-width=".8"',
};
const GRASS: Glyph = {
  path: 'm0 2v-4.5m-1.8 4.5l-1.2-3m4.8 3l1.2-3',
  attributes: 'fill="none" stroke="#97A055B3" stroke-width=".8"',
};
const MARSH: Glyph = {
  path: 'm-3 1.5h6m-3 0v-3.5m-1.4 3.5l-.8-2.4m3.6 2.4l.8-2.4',
  attributes: 'fill="none" stroke="#4F93A8" stroke-width=".7"',
};
const SUMMIT: Glyph = { path: 'm0-6l6 10.5h-12z', attributes: 'fill="#4A3728" stroke="#FBF9EC"' };
const CAR_PARK: Glyph = {
  path: 'm-2 3.6v-7.2h2.4a2.1 2.1 0 0 1 0 4.2h-2.4',
  attributes: 'fill="none" stroke="#5B6673" stroke-width="1.5"',
};

const MIN_DETAIL_ZOOM = 16;
const SYMBOL_GROWTH_PER_ZOOM = 1.22;
const SYMBOL_RADIUS_PX = 8;
const VEGETATION_SPACING_PX = 42;

function selectVegetationGlyph([x, y]: Point): Glyph {
  if (computeForestDepth(x, y) < 0) return GRASS;
  const isPlantation = sampleNoise(x / 400, y / 400, 21) < -0.15 && computeElevation(x, y) < 620;
  return isPlantation ? CONIFER : BROADLEAF;
}

export function drawSymbols(tile: Tile): string[] {
  const scale = SYMBOL_GROWTH_PER_ZOOM ** (tile.zoom - MIN_DETAIL_ZOOM);
  const radiusPx = SYMBOL_RADIUS_PX * scale;
  // Symbols of a kind share one path, because the SVG renderer's cost is mostly per element.
  const paths = new Map<Glyph, string>();
  function addSymbol(glyph: Glyph, position: Point): void {
    if (!isNearTile(computeBounds([position]), tile, radiusPx)) return;
    const subpath = `M${formatTilePosition(position, tile, scale)}${glyph.path}`;
    paths.set(glyph, (paths.get(glyph) ?? '') + subpath);
  }

  if (tile.zoom >= MIN_DETAIL_ZOOM) {
    for (const point of scatterPoints(tile, VEGETATION_SPACING_PX * scale, radiusPx)) {
      const edgeDistancePx = Math.abs(computeForestDepth(...point)) / tile.metersPerPixel;
      if (edgeDistancePx > radiusPx && isClearOfFeatures(point, tile, 1.4 * radiusPx)) {
        addSymbol(selectVegetationGlyph(point), point);
      }
    }
    for (const outline of CAR_PARKS) addSymbol(CAR_PARK, computeCenter(outline));
  }
  if (tile.zoom > MIN_DETAIL_ZOOM) for (const point of MARSH_TUFTS) addSymbol(MARSH, point);
  for (const { position } of PEAKS) addSymbol(SUMMIT, position);
  return [...paths].map(
    ([{ attributes }, path]) => `<path transform="scale(${scale})" d="${path}" ${attributes}/>`,
  );
}
