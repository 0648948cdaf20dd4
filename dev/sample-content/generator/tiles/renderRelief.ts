/** The raster layer of a tile: land cover, hill shading and contour lines. */
import { type Tile, TILE_SIZE_PX, unprojectPixel } from './tileGrid';
import { clampValue, computeSmoothstep, interpolateLinear } from '../math/interpolation';
import { computeLength } from '../terrain/localPlane';
import { computeElevation, computeForestDepth } from '../terrain/terrainModel';

const LOWLAND_FOREST_RGB = [208, 226, 188];
const HIGHLAND_FOREST_RGB = [180, 211, 168];
const GRASSLAND_RGB = [239, 241, 203];
const FOREST_EDGE_RGB = [150, 184, 134];
const SHADOW_FACTORS = [0.6, 0.69, 0.74];
const HIGHLIGHT_RGB = [255, 254, 236];
const CONTOUR_RGB = [146, 110, 66];

/** Offsets of the values that each lattice node holds. */
const ELEVATION = 0;
const SLOPE = 1;
const FOREST_DEPTH = 2;
const FOREST_COLOR = 3;
const GRASSLAND_COLOR = 6;
const NODE_LENGTH = 9;

/** Every fifth contour line is an index contour. */
export const INDEX_CONTOUR_PERIOD = 5;

export function getContourIntervalM(zoom: number): number {
  if (zoom >= 16) return 10;
  return zoom >= 14 ? 20 : 40;
}

/** Evaluates the terrain every `cellSizePx`, on a lattice that neighbouring tiles share. */
function sampleLattice({ origin, zoom, metersPerPixel }: Tile, cellSizePx: number): Float32Array {
  const nodeCount = TILE_SIZE_PX / cellSizePx + 1;
  // One more node on each side gives central differences at the tile's edge.
  const diagonal = Array.from({ length: nodeCount + 2 }, (_, index) => {
    const offsetPx = (index - 1) * cellSizePx;
    return unprojectPixel([origin[0] + offsetPx, origin[1] + offsetPx], zoom);
  });
  const elevations = diagonal.map(([, y]) =>
    diagonal.map((point) => computeElevation(point[0], y)),
  );
  const spanM = 2 * cellSizePx * metersPerPixel;
  const nodes = new Float32Array(nodeCount * nodeCount * NODE_LENGTH);
  for (let row = 1, offset = 0; row <= nodeCount; row++) {
    for (let column = 1; column <= nodeCount; column++, offset += NODE_LENGTH) {
      const elevationM = elevations[row][column];
      const eastSlope = (elevations[row][column + 1] - elevations[row][column - 1]) / spanM;
      const southSlope = (elevations[row + 1][column] - elevations[row - 1][column]) / spanM;
      const slope = computeLength(eastSlope, southSlope);
      // Lambertian light from the north-west, relative to level ground.
      const light = (1 + 0.62 * (eastSlope + southSlope)) / computeLength(1, slope) - 1;
      const shadow = clampValue(-1.15 * light);
      const highlight = clampValue(1.25 * light);
      const highlandWeight = computeSmoothstep(520, 950, elevationM);
      nodes[offset + ELEVATION] = elevationM;
      nodes[offset + SLOPE] = slope;
      nodes[offset + FOREST_DEPTH] = computeForestDepth(diagonal[column][0], diagonal[row][1]);
      for (let channel = 0; channel < 3; channel++) {
        const shade = interpolateLinear(1, SHADOW_FACTORS[channel], shadow);
        const forest = interpolateLinear(
          LOWLAND_FOREST_RGB[channel],
          HIGHLAND_FOREST_RGB[channel],
          highlandWeight,
        );
        nodes[offset + FOREST_COLOR + channel] = interpolateLinear(
          forest * shade,
          HIGHLIGHT_RGB[channel],
          highlight,
        );
        nodes[offset + GRASSLAND_COLOR + channel] = interpolateLinear(
          GRASSLAND_RGB[channel] * shade,
          HIGHLIGHT_RGB[channel],
          highlight,
        );
      }
    }
  }
  return nodes;
}

/** Antialiases by dividing the elevation difference by the slope, which gives a pixel distance. */
export function computeContourOpacity(
  elevationM: number,
  risePerPixelM: number,
  intervalM: number,
): number {
  const level = Math.floor(elevationM / intervalM + 0.5);
  const differenceM = Math.abs(elevationM - level * intervalM);
  if (differenceM >= 1.3 * risePerPixelM) return 0;
  const distancePx = differenceM / risePerPixelM;
  return level % INDEX_CONTOUR_PERIOD === 0
    ? 0.62 * clampValue(1.3 - distancePx)
    : 0.42 * clampValue(1 - distancePx);
}

function readScanline(scanline: Float32Array, offset: number, weight: number): number {
  return scanline[offset] + (scanline[offset + NODE_LENGTH] - scanline[offset]) * weight;
}

/** Returns the tile's RGB pixels in row order. */
export function renderRelief(tile: Tile): Uint8Array {
  const { zoom, metersPerPixel } = tile;
  const cellSizePx = zoom >= 17 ? 8 : 4;
  const nodes = sampleLattice(tile, cellSizePx);
  const intervalM = getContourIntervalM(zoom);
  const scanline = new Float32Array((TILE_SIZE_PX / cellSizePx + 1) * NODE_LENGTH);
  const pixels = new Uint8Array(TILE_SIZE_PX * TILE_SIZE_PX * 3);
  for (let y = 0, pixelOffset = 0; y < TILE_SIZE_PX; y++) {
    const rowPosition = (y + 0.5) / cellSizePx;
    const row = Math.floor(rowPosition);
    for (
      let index = 0, offset = row * scanline.length;
      index < scanline.length;
      index++, offset++
    ) {
      scanline[index] = interpolateLinear(
        nodes[offset],
        nodes[offset + scanline.length],
        rowPosition - row,
      );
    }
    for (let x = 0; x < TILE_SIZE_PX; x++) {
      const columnPosition = (x + 0.5) / cellSizePx;
      const column = columnPosition | 0;
      const weight = columnPosition - column;
      const offset = column * NODE_LENGTH;
      const depthPx = readScanline(scanline, offset + FOREST_DEPTH, weight) / metersPerPixel;
      const forestWeight = clampValue(depthPx + 0.5);
      const edgeOpacity = 0.4 * forestWeight * clampValue(1 - depthPx / 4);
      const contourOpacity = computeContourOpacity(
        readScanline(scanline, offset + ELEVATION, weight),
        readScanline(scanline, offset + SLOPE, weight) * metersPerPixel,
        intervalM,
      );
      const colorOffset = offset + (forestWeight > 0 ? FOREST_COLOR : GRASSLAND_COLOR);
      for (let channel = 0; channel < 3; channel++) {
        let value = readScanline(scanline, colorOffset + channel, weight);
        if (edgeOpacity > 0) {
          const grassland = readScanline(scanline, offset + GRASSLAND_COLOR + channel, weight);
          value = interpolateLinear(grassland, value, forestWeight);
          value = interpolateLinear(value, FOREST_EDGE_RGB[channel], edgeOpacity);
        }
        if (contourOpacity > 0)
          value = interpolateLinear(value, CONTOUR_RGB[channel], contourOpacity);
        pixels[pixelOffset++] = value + 0.5;
      }
    }
  }
  return pixels;
}
