/** A procedural terrain: eroded lava domes on a sloping apron, fitted to the spot heights. */
import {
  CRATER_CENTER,
  CRATER_RIM,
  type Ellipse,
  GRASSLANDS,
  GROVES,
  PEAKS,
  PONDS,
  STREAMS,
  TRAILHEADS,
} from './landforms';
import { computeBounds, computeCenter, computeLength, type Point } from './localPlane';
import { sampleNoise, sampleValleyNoise } from './noise';
import { computeSegmentDistance, createDistanceField, projectOntoSegment } from './polylines';
import { computeSmoothstep, interpolateLinear } from '../math/interpolation';

const RIM_RADIUS_M = 470;
const MIN_DOME_RELIEF_M = 60;
const CREST_ROUNDING_RATIO = 0.07;
const VALLEY_RADIUS_M = 320;
const POND_BLEND_M = 190;
const CORRECTION_RADIUS_M = 700;
const FIT_ITERATION_COUNT = 30;

const getStreamDistance = createDistanceField(STREAMS, VALLEY_RADIUS_M);

function computeDistance(x: number, y: number, point: Point): number {
  return computeLength(x - point[0], y - point[1]);
}

function computeSmoothMaximum(first: number, second: number): number {
  const blendM = Math.min(30, first + second);
  const overlap = blendM - Math.abs(first - second);
  return Math.max(first, second) + (overlap > 0 ? (overlap * overlap) / (4 * blendM) : 0);
}

/** Falls from 1 at a rounded crest to 0 at a `distanceRatio` of 1, flattening towards the foot. */
function computeSlopeProfile(distanceRatio: number): number {
  const remainder = 1 + CREST_ROUNDING_RATIO - computeLength(distanceRatio, CREST_ROUNDING_RATIO);
  return remainder > 0 ? remainder * Math.sqrt(remainder) : 0;
}

function computeApronElevation(x: number, y: number): number {
  const distanceM = computeDistance(x, y, CRATER_CENTER);
  const tiltM = 0.018 * (x - CRATER_CENTER[0]) + 0.03 * (y - CRATER_CENTER[1]);
  return 705 + (tiltM - 0.092 * distanceM) / computeLength(1, distanceM / 6000);
}

const DOMES = PEAKS.map(({ position, radiusM, elevationM }, index) => ({
  position,
  radiusM,
  reliefM: Math.max(elevationM - computeApronElevation(...position), MIN_DOME_RELIEF_M),
  seed: 100 + index,
}));

function computeRimRelief(x: number, y: number, apronM: number): number {
  let reliefM = 0;
  for (let index = 0; index < CRATER_RIM.length; index++) {
    const start = CRATER_RIM[index];
    const end = CRATER_RIM[(index + 1) % CRATER_RIM.length];
    const distanceM = computeSegmentDistance(x, y, start.position, end.position);
    if (distanceM > 1.1 * RIM_RADIUS_M) continue;
    const fraction = projectOntoSegment(x, y, start.position, end.position);
    const crestM = interpolateLinear(start.elevationM, end.elevationM, fraction);
    reliefM = Math.max(reliefM, (crestM - apronM) * computeSlopeProfile(distanceM / RIM_RADIUS_M));
  }
  return reliefM;
}

function computeUnfittedElevation(x: number, y: number): number {
  const apronM = computeApronElevation(x, y);
  const centerDistanceM = computeDistance(x, y, CRATER_CENTER);
  const warpX = sampleNoise(x / 330, y / 330, 1);
  const warpY = sampleNoise(x / 330, y / 330, 2);

  let reliefM = centerDistanceM < 1600 ? computeRimRelief(x, y, apronM) : 0;
  let summitDistanceM = Infinity;
  for (const dome of DOMES) {
    const distanceM = computeDistance(x, y, dome.position);
    summitDistanceM = Math.min(summitDistanceM, distanceM);
    if (distanceM > 1.3 * dome.radiusM) continue;
    // Noise that depends mostly on the bearing from the summit cuts radial gullies.
    const bearingScale = (1.4 + dome.radiusM / 750) / (distanceM + 120);
    const spur = sampleValleyNoise(
      (x - dome.position[0]) * bearingScale + 0.22 * warpX,
      (y - dome.position[1]) * bearingScale + 0.22 * warpY,
      dome.seed,
    );
    const profile = computeSlopeProfile((distanceM / dome.radiusM) * (1.14 - 0.3 * spur));
    reliefM = computeSmoothMaximum(reliefM, dome.reliefM * profile);
  }

  const streamDistanceM = getStreamDistance(x, y);
  const valleyM = 16 * computeSlopeProfile(streamDistanceM / 150);
  const hillWeight =
    computeSmoothstep(2350, 3700, centerDistanceM) *
    computeSmoothstep(0, VALLEY_RADIUS_M, streamDistanceM);
  const hillsM =
    hillWeight &&
    hillWeight *
      (120 * sampleValleyNoise(x / 1500 + 0.07 * warpX, y / 1500 + 0.07 * warpY, 3) +
        42 * sampleValleyNoise(x / 520, y / 520, 4));
  const roughnessM =
    (1.4 + 6 * computeSmoothstep(0, 120, reliefM + hillsM)) *
    computeSmoothstep(0, 260, summitDistanceM);
  const detail =
    warpX + 0.75 * sampleNoise(x / 140, y / 140, 5) + 0.2 * sampleNoise(x / 55, y / 55, 6);
  return apronM + reliefM + hillsM - valleyM + roughnessM * detail;
}

const POND_BASINS = PONDS.map(({ shoreline, elevationM }) => {
  const { minX, minY, maxX, maxY } = computeBounds(shoreline);
  const position = computeCenter(shoreline);
  const aspectRatio = (maxX - minX) / (maxY - minY);
  return { position, elevationM, aspectRatio, radiusM: 0.6 * (maxX - minX) };
});

interface Correction {
  position: Point;
  offsetM: number;
}

function computeFittedElevation(x: number, y: number, corrections: readonly Correction[]): number {
  let elevationM = computeUnfittedElevation(x, y);
  for (const { position, offsetM } of corrections) {
    elevationM +=
      offsetM * computeSmoothstep(CORRECTION_RADIUS_M, 0, computeDistance(x, y, position));
  }
  return elevationM;
}

/** Solves for radial basis function weights by Gauss-Seidel iteration. */
function fitCorrections(): Correction[] {
  const corrections = [...PEAKS, ...TRAILHEADS, ...POND_BASINS].map(({ position, elevationM }) => ({
    position,
    elevationM,
    offsetM: 0,
  }));
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration++) {
    for (const correction of corrections) {
      correction.offsetM +=
        correction.elevationM - computeFittedElevation(...correction.position, corrections);
    }
  }
  return corrections;
}

const CORRECTIONS = fitCorrections();

/** Returns metres above sea level. */
export function computeElevation(x: number, y: number): number {
  let elevationM = computeFittedElevation(x, y, CORRECTIONS);
  for (const basin of POND_BASINS) {
    const distanceM = computeLength(
      x - basin.position[0],
      (y - basin.position[1]) * basin.aspectRatio,
    );
    const weight = computeSmoothstep(basin.radiusM + POND_BLEND_M, basin.radiusM, distanceM);
    elevationM = interpolateLinear(elevationM, basin.elevationM, weight);
  }
  return elevationM;
}

function computeEllipseDistance(x: number, y: number, ellipses: readonly Ellipse[]): number {
  let distanceM = Infinity;
  for (const { center, radiusXM, radiusYM } of ellipses) {
    const ratio = computeLength((x - center[0]) / radiusXM, (y - center[1]) / radiusYM);
    distanceM = Math.min(distanceM, (ratio - 1) * Math.min(radiusXM, radiusYM));
  }
  return distanceM;
}

/** Returns the approximate distance in metres to the forest's edge: negative in grassland. */
export function computeForestDepth(x: number, y: number): number {
  const grasslandDistanceM = computeEllipseDistance(x, y, GRASSLANDS);
  if (grasslandDistanceM > 250) return grasslandDistanceM;
  const depthM = Math.max(
    grasslandDistanceM + 58 * sampleNoise(x / 170, y / 170, 7),
    -computeEllipseDistance(x, y, GROVES),
  );
  return depthM + 14 * sampleNoise(x / 55, y / 55, 8) + 4 * sampleNoise(x / 22, y / 22, 9);
}
