import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { ROUTE_LINES } from '../routes/routeLines';
import { computeBounds, computeCenter } from '../terrain/localPlane';
import { renderTile } from '../tiles/generateTiles';
import { computeContourOpacity } from '../tiles/renderRelief';
import { scatterPoints } from '../tiles/scatterPoints';
import {
  createTile,
  listTiles,
  projectPoint,
  TILE_SIZE_PX,
  unprojectPixel,
} from '../tiles/tileGrid';

const getTileIndex = (offsetPx) => Math.floor(offsetPx / TILE_SIZE_PX);
const findTile = (point, zoom) => createTile(zoom, ...projectPoint(point, zoom).map(getTileIndex));

async function readMapColor(point) {
  const [left, top] = projectPoint(point, 18).map(
    (offsetPx) => Math.floor(offsetPx) % TILE_SIZE_PX,
  );
  const [red, green, blue] = await sharp(await renderTile(findTile(point, 18)))
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return { red, green, blue };
}

describe('tile grid', () => {
  it('unprojects a projected point to the same point', () => {
    expect(unprojectPixel(projectPoint([1200, -800], 17), 17)).toEqual([
      expect.closeTo(1200),
      expect.closeTo(-800),
    ]);
  });

  it.each([
    [320, 568],
    [390, 844],
    [820, 1180],
    [1180, 820],
  ])('covers a %i x %i view fitted to each route', (width, height) => {
    const tileKeys = new Set(
      listTiles().map(({ zoom, column, row }) => `${zoom}/${column}/${row}`),
    );
    for (const { areaId, line } of ROUTE_LINES) {
      const { minX, minY, maxX, maxY } = computeBounds(line.map((point) => projectPoint(point, 0)));
      const fittedScale = 0.8 * Math.min(width / (maxX - minX), height / (maxY - minY));
      const zoom = Math.min(Math.round(Math.log2(fittedScale)), 18);
      const [centerX, centerY] = projectPoint(computeCenter(line), zoom);
      const tilePixelRatio = 2 ** zoom / fittedScale;
      const cornerKeys = [-width / 2, width / 2].flatMap((offsetX) =>
        [-height / 2, height / 2].map(
          (offsetY) =>
            `${zoom}/${getTileIndex(centerX + offsetX * tilePixelRatio)}/${getTileIndex(centerY + offsetY * tilePixelRatio)}`,
        ),
      );
      expect(
        cornerKeys.filter((key) => !tileKeys.has(key)),
        areaId,
      ).toEqual([]);
    }
  });
});

describe('computeContourOpacity', () => {
  it('fades with the distance in pixels, whatever the slope', () => {
    expect(computeContourOpacity(610.5, 1, 10)).toBeCloseTo(computeContourOpacity(610, 1, 10) / 2);
    expect(computeContourOpacity(610.05, 0.1, 10)).toBeCloseTo(computeContourOpacity(610.5, 1, 10));
    expect(computeContourOpacity(615, 1, 10)).toBe(0);
  });

  it('is greater on an index contour', () => {
    expect(computeContourOpacity(650, 1, 10)).toBeGreaterThan(computeContourOpacity(640, 1, 10));
  });

  it('is 0 on level ground at the elevation of a contour', () => {
    expect(computeContourOpacity(600, 0, 10)).toBe(0);
  });
});

describe('scatterPoints', () => {
  it('gives adjacent tiles the same points near their shared edge', () => {
    const westTile = findTile([0, 0], 17);
    const eastTile = createTile(17, westTile.column + 1, westTile.row);
    const listEdgePoints = (tile) =>
      scatterPoints(tile, 40, 20).filter(([x]) => Math.abs(x - westTile.bounds.maxX) < 18);
    expect(listEdgePoints(westTile)).not.toEqual([]);
    expect(listEdgePoints(westTile)).toEqual(listEdgePoints(eastTile));
  });
});

describe('renderTile', () => {
  it('draws the pond blue and the forest green', async () => {
    const pond = await readMapColor([0, 1980]);
    const forest = await readMapColor([-60, 1850]);
    expect(pond.blue).toBeGreaterThan(pond.red + 40);
    expect(forest.green).toBeGreaterThan(Math.max(forest.red, forest.blue) + 10);
  });
});
