/** Colours of what is drawn on the map, which must stand out from pale topographic tiles. */
import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { useDesignTokens } from './useDesignTokens';

const LIGHT_MAP_COLORS = {
  background: LIGHT_COLORS.blankMapBackground,
  tileTint: null as string | null,
  legendBackground: 'rgba(255, 255, 255, 0.88)',
  route: LIGHT_COLORS.actionBackground,
  routeCasing: '#FFFFFF',
  routeArrow: '#FFFFFF',
  walkedRoute: '#9AA5B1',
  markerBorder: '#FFFFFF',
  point: LIGHT_COLORS.actionBackground,
  beacon: LIGHT_COLORS.accentBackground,
  onMarker: LIGHT_COLORS.onAction,
  callout: LIGHT_COLORS.headerBackground,
  onCallout: LIGHT_COLORS.onHeader,
  position: '#1A73E8',
  positionFill: 'rgba(26, 115, 232, 0.16)',
  positionStroke: 'rgba(26, 115, 232, 0.45)',
  stalePosition: '#6B7280',
  stalePositionFill: 'rgba(107, 114, 128, 0.18)',
  stalePositionStroke: 'rgba(107, 114, 128, 0.5)',
};

export type MapColors = typeof LIGHT_MAP_COLORS;

const DARK_MAP_COLORS: MapColors = {
  ...LIGHT_MAP_COLORS,
  background: DARK_COLORS.blankMapBackground,
  tileTint: 'rgba(0, 36, 44, 0.58)',
  legendBackground: 'rgba(17, 24, 39, 0.85)',
  route: '#2DD4BF',
  routeCasing: '#06201F',
  routeArrow: '#06201F',
  walkedRoute: '#8793A1',
  callout: '#FFFFFF',
  onCallout: DARK_COLORS.surfaceBackground,
  position: '#3B8DFF',
  positionFill: 'rgba(96, 165, 250, 0.25)',
  positionStroke: 'rgba(147, 197, 253, 0.7)',
  stalePositionFill: 'rgba(209, 213, 219, 0.2)',
  stalePositionStroke: 'rgba(209, 213, 219, 0.6)',
};

export function useMapColors(): MapColors {
  return useDesignTokens().scheme === 'dark' ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}
