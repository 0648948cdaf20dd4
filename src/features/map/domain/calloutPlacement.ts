/** Keeps the start and finish labels clear of the other markers. */
import { computeMetersPerLongitudeDegree, METERS_PER_LATITUDE_DEGREE } from '@yamabiko/schema';

import type { MapMarker } from '@/adapters';

import { computeMetersPerDp } from './mapCamera';

/** From a callout's coordinate to the centre of its label. */
const LABEL_OFFSET_DP = 34;
/** A marker whose centre is this near to the label's centre overlaps it. */
const OVERLAP_RANGE_DP = { x: 66, y: 24 };
const DISPLACEMENT_DP = 30;

/** Displaces `callout` when fewer of `markers` overlap its label below the coordinate than above. */
export function positionCallout(
  callout: MapMarker,
  markers: readonly MapMarker[],
  zoom: number,
): MapMarker {
  const metersPerDp = computeMetersPerDp({ center: callout, zoom });
  const dpPerLongitudeDegree = computeMetersPerLongitudeDegree(callout.lat) / metersPerDp;
  const dpPerLatitudeDegree = METERS_PER_LATITUDE_DEGREE / metersPerDp;
  const countOverlaps = (labelNorthDp: number): number =>
    markers.filter(({ lat, lon, isDisplaced }) => {
      const eastDp =
        (lon - callout.lon) * dpPerLongitudeDegree + (isDisplaced ? DISPLACEMENT_DP : 0);
      const northDp = (lat - callout.lat) * dpPerLatitudeDegree - labelNorthDp;
      return Math.abs(eastDp) < OVERLAP_RANGE_DP.x && Math.abs(northDp) < OVERLAP_RANGE_DP.y;
    }).length;
  return {
    ...callout,
    isDisplaced: countOverlaps(-LABEL_OFFSET_DP) < countOverlaps(LABEL_OFFSET_DP),
  };
}
