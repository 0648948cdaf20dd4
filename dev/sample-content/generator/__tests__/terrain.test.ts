import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { PEAKS, PONDS, STREAMS, TRAILHEADS } from '../terrain/landforms';
import { parsePoints } from '../terrain/localPlane';
import { computeSegmentDistance, createDistanceField, traceCurve } from '../terrain/polylines';
import { computeElevation } from '../terrain/terrainModel';

describe('computeElevation', () => {
  it('matches every published elevation within 1 m', () => {
    for (const { position, elevationM } of [...PEAKS, ...TRAILHEADS]) {
      expect(Math.abs(computeElevation(...position) - elevationM), `${elevationM} m`).toBeLessThan(
        1,
      );
    }
  });

  it.each(PEAKS)('descends in every direction from $nameEn', ({ position: [x, y], elevationM }) => {
    for (let angle = 0; angle < 2 * Math.PI; angle += 0.4) {
      expect(computeElevation(x + 50 * Math.cos(angle), y + 50 * Math.sin(angle))).toBeLessThan(
        elevationM,
      );
    }
  });

  it('is level along each shoreline', () => {
    for (const { shoreline, elevationM } of PONDS) {
      for (const point of shoreline) expect(computeElevation(...point)).toBeCloseTo(elevationM, 0);
    }
  });

  it('descends along each stream', () => {
    for (const stream of STREAMS) {
      const elevations = stream
        .filter((_, index) => index % 6 === 0)
        .map((point) => computeElevation(...point));
      expect(elevations).toEqual(elevations.toSorted((first, second) => second - first));
    }
  });
});

describe('traceCurve', () => {
  it('passes through every waypoint despite its meanders', () => {
    const waypoints = parsePoints('0,0 200,30 250,300 -40,180');
    const getDistance = createDistanceField(
      [traceCurve(waypoints, { stepM: 10, meanderM: 20 })],
      50,
    );
    for (const point of waypoints) expect(getDistance(...point)).toBeCloseTo(0);
  });
});

describe('createDistanceField', () => {
  it('equals a linear search of the segments', () => {
    const line = parsePoints('-300,-200 40,10 90,-260 310,280');
    const getDistance = createDistanceField([line], 120);
    const offsetM = fc.integer({ min: -500, max: 500 });
    fc.assert(
      fc.property(offsetM, offsetM, (x, y) => {
        const distancesM = line
          .slice(1)
          .map((end, index) => computeSegmentDistance(x, y, line[index], end));
        expect(getDistance(x, y)).toBe(Math.min(120, ...distancesM));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
