/** The lines and polygons of a tile, as SVG elements. */
import { BUILDINGS, CAR_PARKS, CHAIRLIFT, DRIVEWAYS, FOOTPATHS, ROADS } from './mapFeatures';
import { formatTilePosition, isNearTile, type Tile } from './tileGrid';
import { FLOATING_ISLANDS, MARSH, PONDS, STREAMS } from '../terrain/landforms';
import { computeBounds } from '../terrain/localPlane';
import { type Polyline, traceCurve } from '../terrain/polylines';

interface Layer {
  shapes: readonly Polyline[];
  stroke: string;
  /** At zoom 16. */
  widthPx: number;
  dashesPx?: readonly number[];
  /** A layer with a fill consists of polygons. */
  fill?: string;
}

const STROKE_MARGIN_PX = 10;
const STROKE_GROWTH_PER_ZOOM = 1.35;

/** In drawing order. */
const LAYERS: readonly Layer[] = [
  {
    shapes: STREAMS.map((line) => traceCurve(line, { stepM: 10, meanderM: 6 })),
    stroke: '#6FB0D6',
    widthPx: 1.6,
  },
  { shapes: [MARSH], stroke: 'none', widthPx: 0, fill: '#D3E8D6' },
  { shapes: PONDS.map((pond) => pond.shoreline), stroke: '#5C9FC8', widthPx: 1, fill: '#AED8EE' },
  { shapes: FLOATING_ISLANDS, stroke: '#7FB0A6', widthPx: 0.6, fill: '#CFE3B8' },
  { shapes: FOOTPATHS, stroke: '#FBF9EC', widthPx: 3.2 },
  { shapes: FOOTPATHS, stroke: '#7A5C44', widthPx: 1.1, dashesPx: [4, 3.2] },
  { shapes: DRIVEWAYS, stroke: '#A39C8C', widthPx: 4.4 },
  { shapes: ROADS, stroke: '#A39C8C', widthPx: 7 },
  { shapes: DRIVEWAYS, stroke: '#FFFFFF', widthPx: 3 },
  { shapes: ROADS, stroke: '#FFFFFF', widthPx: 5.2 },
  { shapes: CAR_PARKS, stroke: '#A39C8C', widthPx: 0.7, fill: '#ECEBE7' },
  { shapes: [CHAIRLIFT], stroke: '#55585C', widthPx: 0.9 },
  { shapes: [CHAIRLIFT], stroke: '#55585C', widthPx: 3.6, dashesPx: [0.1, 24] },
  { shapes: BUILDINGS, stroke: '#8A7B6E', widthPx: 0.6, fill: '#C4B5A6' },
];

const FEATURES = LAYERS.flatMap(({ shapes, ...style }) =>
  shapes.map((points) => ({
    style,
    points,
    bounds: computeBounds(points),
    segmentBounds: points.slice(1).map((end, index) => computeBounds([points[index], end])),
  })),
);

export function drawFeatures(tile: Tile): string[] {
  const scale = STROKE_GROWTH_PER_ZOOM ** (tile.zoom - 16);
  const visibleFeatures = FEATURES.filter(
    (feature) =>
      isNearTile(feature.bounds, tile, STROKE_MARGIN_PX) &&
      (feature.style.fill ||
        feature.segmentBounds.some((bounds) => isNearTile(bounds, tile, STROKE_MARGIN_PX))),
  );
  // Each line is drawn whole, so that its dashes continue across tile edges.
  return visibleFeatures.map(({ points, style: { stroke, widthPx, dashesPx, fill } }) => {
    const path = points.map((point) => formatTilePosition(point, tile)).join(' ');
    const dashes = dashesPx?.map((lengthPx) => lengthPx * scale).join(' ') ?? 'none';
    return `<path d="M${path}${fill ? 'Z' : ''}" fill="${fill ?? 'none'}" stroke="${stroke}" stroke-width="${widthPx * scale}" stroke-dasharray="${dashes}"/>`;
  });
}
