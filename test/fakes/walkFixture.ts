/** Walks a `FakeDevice` around the fixed pack's loop. */
import { parseRouteVertices } from '@yamabiko/schema';

import { createRouteModel } from '@/features/walk/progress/domain/routeModel';

import type { FakeDevice } from './FakeDevice';
import { generateFixes, translateCoordinate } from './walkReplay';
import { FIXED_PACK_CONTENT } from '../../dev/pack-server';

export const [LOOP_AREA] = FIXED_PACK_CONTENT.areas;
export const LOOP_ROUTE = createRouteModel(parseRouteVertices(LOOP_AREA.routeGeoJson));

const FIX_INTERVAL_SEC = 10;

export async function walkLoop(device: FakeDevice, startOffsetM: number, endOffsetM: number) {
  const waypointOffsetsM = [startOffsetM, endOffsetM];
  const options = {
    waypointOffsetsM,
    noiseM: 0,
    speedMPerSec: 1,
    fixIntervalSec: FIX_INTERVAL_SEC,
  };
  for (const { lat, lon } of generateFixes(LOOP_ROUTE, options)) {
    device.clock.timeMs += FIX_INTERVAL_SEC * 1000;
    await device.locationProvider.emitFix({ lat, lon });
  }
}

/** Stays 100 m south of the loop's start, which is its southernmost vertex. */
export async function leaveLoop(device: FakeDevice) {
  for (let fixIndex = 0; fixIndex < 5; fixIndex += 1) {
    device.clock.timeMs += FIX_INTERVAL_SEC * 1000;
    await device.locationProvider.emitFix(translateCoordinate(LOOP_ROUTE.vertices[0], 0, -100));
  }
}
