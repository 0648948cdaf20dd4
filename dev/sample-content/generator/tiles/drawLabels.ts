/** The peak names, toponyms and contour elevations of a tile, as SVG elements. */
import { RADIANS_PER_DEGREE } from '@yamabiko/schema';

import { drawText } from './drawText';
import { TOPONYMS } from './mapFeatures';
import { getContourIntervalM, INDEX_CONTOUR_PERIOD } from './renderRelief';
import { isClearOfFeatures, scatterPoints } from './scatterPoints';
import { formatTilePosition, isNearTile, type Tile } from './tileGrid';
import { PEAKS } from '../terrain/landforms';
import { computeBounds, computePointDistance, type Point } from '../terrain/localPlane';
import { computeElevation } from '../terrain/terrainModel';

interface Label {
  position: Point;
  color: string;
  angleDeg?: number;
  /** Sizes and offsets are multiples of the zoom level's font size. */
  lines: { text: string; size: number; offsetY: number }[];
}

const LABEL_COLORS = {
  peak: '#3D2E22',
  water: '#23658F',
  land: '#44602F',
  facility: '#4B5058',
  contour: '#85602F',
};
const MIN_SUBTITLE_ZOOM = 15;
const CONTOUR_LABEL_SPACING_PX = 230;
const MAX_CONTOUR_SNAP_PX = 45;
const NEWTON_ITERATION_COUNT = 5;

function listNameLabels({ zoom }: Tile): Label[] {
  const hasSubtitle = zoom >= MIN_SUBTITLE_ZOOM;
  // The names of the lesser peaks would overlap at the lowest zoom level.
  const peakLabels = PEAKS.slice(0, zoom >= 14 ? undefined : 1).map(
    ({ position, name, nameEn, elevationM }) => ({
      position,
      color: LABEL_COLORS.peak,
      lines: [
        { text: name, size: 1, offsetY: hasSubtitle ? 1.7 : 1.1 },
        ...(hasSubtitle ? [{ text: `${nameEn} ${elevationM} m`, size: 0.72, offsetY: 2.8 }] : []),
      ],
    }),
  );
  const toponymLabels = TOPONYMS.filter(({ minZoom }) => zoom >= minZoom).map(
    ({ position, name, nameEn, kind }) => ({
      position,
      color: LABEL_COLORS[kind],
      lines: [
        { text: name, size: 0.95, offsetY: -0.45 },
        ...(hasSubtitle ? [{ text: nameEn, size: 0.72, offsetY: 0.65 }] : []),
      ],
    }),
  );
  return [...toponymLabels, ...peakLabels];
}

function computeGradient([x, y]: Point): Point {
  const stepM = 8;
  return [
    (computeElevation(x + stepM, y) - computeElevation(x - stepM, y)) / (2 * stepM),
    (computeElevation(x, y + stepM) - computeElevation(x, y - stepM)) / (2 * stepM),
  ];
}

/** Moves `start` onto the contour at `elevationM` by Newton's method; undefined if it diverges. */
function snapToContour(start: Point, elevationM: number): Point | undefined {
  let point = start;
  for (let iteration = 0; iteration < NEWTON_ITERATION_COUNT; iteration++) {
    const [slopeX, slopeY] = computeGradient(point);
    const step = (elevationM - computeElevation(...point)) / (slopeX ** 2 + slopeY ** 2);
    const next: Point = [point[0] + step * slopeX, point[1] + step * slopeY];
    if (!Number.isFinite(step)) return undefined;
    if (computePointDistance(point, next) < 0.5) return next;
    point = next;
  }
  return undefined;
}

function listContourLabels(tile: Tile): Label[] {
  if (tile.zoom < MIN_SUBTITLE_ZOOM) return [];
  const intervalM = getContourIntervalM(tile.zoom) * INDEX_CONTOUR_PERIOD;
  return scatterPoints(tile, CONTOUR_LABEL_SPACING_PX, 2 * MAX_CONTOUR_SNAP_PX).flatMap((start) => {
    const elevationM = Math.round(computeElevation(...start) / intervalM) * intervalM;
    const position = snapToContour(start, elevationM);
    if (
      !position ||
      computePointDistance(start, position) > MAX_CONTOUR_SNAP_PX * tile.metersPerPixel ||
      !isClearOfFeatures(position, tile, 22)
    ) {
      return [];
    }
    const [slopeX, slopeY] = computeGradient(position);
    const angleDeg = Math.atan(slopeX / slopeY) / RADIANS_PER_DEGREE;
    const lines = [{ text: String(elevationM), size: 0.66, offsetY: 0 }];
    return [{ position, color: LABEL_COLORS.contour, angleDeg, lines }];
  });
}

export function drawLabels(tile: Tile): Promise<string[]> {
  const fontSizePx = 14 * 1.12 ** (tile.zoom - 16);
  const labels = [...listContourLabels(tile), ...listNameLabels(tile)].filter(
    ({ position, lines }) => {
      const radius = Math.max(
        ...lines.map(({ text, size, offsetY }) => (text.length * size) / 2 + Math.abs(offsetY) + 1),
      );
      return isNearTile(computeBounds([position]), tile, radius * fontSizePx);
    },
  );
  return Promise.all(
    labels.map(async ({ position, color, angleDeg = 0, lines }) => {
      const images = await Promise.all(
        lines.map(({ text, size, offsetY }) =>
          drawText(text, { color, sizePx: size * fontSizePx, offsetYPx: offsetY * fontSizePx }),
        ),
      );
      return `<g transform="translate(${formatTilePosition(position, tile)}) rotate(${angleDeg})">${images.join('')}</g>`;
    }),
  );
}
