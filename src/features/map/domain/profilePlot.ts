/** Lays out an elevation profile so that the walker moves from left to right. */
import {
  type ElevationProfile,
  getElevationM,
  getStartPosition,
  type RouteModel,
  type TravelDirection,
} from '@/features/walk';

export interface PlotPoint {
  x: number;
  y: number;
}

interface ProfilePlot {
  /** SVG path data. */
  linePath: string;
  areaPath: string;
  projectElevation(elevationM: number): number;
  projectOffset(offsetM: number): PlotPoint;
}

export const PLOT_HEIGHT = 92;
const TOP_MARGIN = 16;
const BOTTOM_MARGIN = 14;
/** Keeps a nearly level route from looking like a mountain. */
const MIN_ELEVATION_SPAN_M = 25;
const SEGMENT_COUNT = 160;
const MIN_BADGE_SEPARATION = 0.85;

/** Shifts each badge right until it is clear of those on its left. Its height stays true. */
export function separateBadges(
  centers: readonly PlotPoint[],
  size: number,
  plotWidth: number,
): PlotPoint[] {
  const separation = size * MIN_BADGE_SEPARATION;
  const badges = centers.map((center) => ({ ...center }));
  const sortedBadges = [...badges].sort((first, second) => first.x - second.x);
  sortedBadges.forEach((badge, index) => {
    for (const leftBadge of sortedBadges.slice(0, index)) {
      if (Math.abs(leftBadge.y - badge.y) < separation)
        badge.x = Math.min(plotWidth, Math.max(badge.x, leftBadge.x + separation));
    }
  });
  return badges;
}

export function layOutProfile(
  route: RouteModel,
  profile: ElevationProfile,
  direction: TravelDirection,
  width: number,
): ProfilePlot {
  const spanM = Math.max(MIN_ELEVATION_SPAN_M, profile.maxElevationM - profile.minElevationM);
  const startOffsetM = getStartPosition(route, direction).offsetM;

  function projectElevation(elevationM: number): number {
    const fraction = (elevationM - profile.minElevationM) / spanM;
    return PLOT_HEIGHT - BOTTOM_MARGIN - fraction * (PLOT_HEIGHT - TOP_MARGIN - BOTTOM_MARGIN);
  }

  function projectOffset(offsetM: number): PlotPoint {
    return {
      x: (Math.abs(offsetM - startOffsetM) / Math.max(1, route.lengthM)) * width,
      y: projectElevation(getElevationM(profile, offsetM)),
    };
  }

  const linePath = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const { x, y } = projectOffset(
      startOffsetM + (direction * route.lengthM * index) / SEGMENT_COUNT,
    );
    return `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
  }).join('');
  return { linePath, areaPath: `${linePath}V${PLOT_HEIGHT}H0Z`, projectElevation, projectOffset };
}
