import { clampValue } from '@/utils';

import { CELL_LENGTH_M, findInterval, type RouteModel, type RoutePosition } from './routeModel';

/** Each array has one entry for each cell of the route. */
export interface ElevationProfile {
  elevationsM: readonly number[];
  cumulativeAscentsM: readonly number[];
  cumulativeDescentsM: readonly number[];
  minElevationM: number;
  maxElevationM: number;
}

/** A smaller change against the current slope is treated as altimeter noise. */
const SLOPE_HYSTERESIS_M = 5;

/** Null unless most vertices have an elevation. The others are interpolated. */
export function buildElevationProfile(route: RouteModel): ElevationProfile | null {
  const offsetsM = route.vertexOffsetsM.filter(
    (_, index) => route.vertices[index].elevationM !== undefined,
  );
  if (offsetsM.length <= route.vertices.length / 2) return null;
  const samplesM = route.vertices.flatMap(({ elevationM }) => elevationM ?? []);
  const elevationsM = route.cells.map((_, cellIndex) => {
    const { startIndex, fraction } = findInterval(offsetsM, cellIndex * CELL_LENGTH_M);
    return samplesM[startIndex] + (samplesM[startIndex + 1] - samplesM[startIndex]) * fraction;
  });

  const cumulativeAscentsM: number[] = [];
  const cumulativeDescentsM: number[] = [];
  let [ascentM, descentM, slopeSign, referenceM] = [0, 0, 0, elevationsM[0]];
  for (const elevationM of elevationsM) {
    const changeM = elevationM - referenceM;
    if (changeM * slopeSign > 0 || Math.abs(changeM) >= SLOPE_HYSTERESIS_M) {
      if (changeM > 0) ascentM += changeM;
      else descentM -= changeM;
      slopeSign = Math.sign(changeM);
      referenceM = elevationM;
    }
    cumulativeAscentsM.push(ascentM);
    cumulativeDescentsM.push(descentM);
  }
  return {
    elevationsM,
    cumulativeAscentsM,
    cumulativeDescentsM,
    minElevationM: samplesM.reduce((first, second) => Math.min(first, second)),
    maxElevationM: samplesM.reduce((first, second) => Math.max(first, second)),
  };
}

function interpolateCellValue(values: readonly number[], offsetM: number): number {
  const cellPosition = clampValue(offsetM / CELL_LENGTH_M, 0, values.length - 1);
  const startValue = values[Math.floor(cellPosition)];
  return startValue + (values[Math.ceil(cellPosition)] - startValue) * (cellPosition % 1);
}

export function getElevationM(profile: ElevationProfile, offsetM: number): number {
  return interpolateCellValue(profile.elevationsM, offsetM);
}

export function getRemainingAscentM(
  { cumulativeAscentsM, cumulativeDescentsM }: ElevationProfile,
  { offsetM, direction }: RoutePosition,
): number {
  return direction === 1
    ? interpolateCellValue(cumulativeAscentsM, Infinity) -
        interpolateCellValue(cumulativeAscentsM, offsetM)
    : interpolateCellValue(cumulativeDescentsM, offsetM);
}
