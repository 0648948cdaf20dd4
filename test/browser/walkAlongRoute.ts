import type { Page } from '@playwright/test';
import { type Area, parseRouteVertices } from '@yamabiko/schema';

import {
  createRouteModel,
  interpolateCoordinate,
} from '../../src/features/walk/progress/domain/routeModel';

const STEP_LENGTH_M = 10;
const STEP_DURATION_MS = 9000;

/** Moves the simulated walker between two fractions of the route at once, and returns the end. */
export async function walkAlongRoute(
  page: Page,
  area: Area,
  startFraction: number,
  endFraction: number,
) {
  const route = createRouteModel(parseRouteVertices(area.routeGeoJson));
  const distanceM = (endFraction - startFraction) * route.lengthM;
  const stepCount = Math.max(1, Math.ceil(Math.abs(distanceM) / STEP_LENGTH_M));
  const positions = Array.from({ length: stepCount + 1 }, (_, stepIndex) => ({
    ...interpolateCoordinate(
      route,
      startFraction * route.lengthM + (distanceM * stepIndex) / stepCount,
    ),
    accuracyM: 12,
  }));
  await page.evaluate(
    (walk) => {
      for (const position of walk.positions) {
        window.simulator.advanceClock(walk.stepDurationMs);
        window.simulator.setLocation(position);
      }
    },
    { positions, stepDurationMs: STEP_DURATION_MS },
  );
  return positions[stepCount];
}
