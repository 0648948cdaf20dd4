import { computeDistanceM, computeTileWidthM } from '@yamabiko/schema';
import { type RefObject, useCallback, useEffect, useRef } from 'react';

import { TILE_SIZE } from './mapCamera';
import type { MapMarker } from '../../mapRenderer';

/** Within this distance between centres, one marker's target covers part of the other's disc. */
const MAX_OVERLAP_DISTANCE_DP = 36;

function findPressTarget(
  markers: readonly MapMarker[],
  markerId: string,
  zoom: number,
): MapMarker | undefined {
  const pressedMarker = markers.find(({ id }) => id === markerId);
  if (!pressedMarker || pressedMarker.isPressable) return pressedMarker;
  const maxDistanceM =
    (MAX_OVERLAP_DISTANCE_DP / TILE_SIZE) * computeTileWidthM(pressedMarker.lat, zoom);
  return markers
    .filter(({ isPressable }) => isPressable)
    .map((marker) => ({ marker, distanceM: computeDistanceM(marker, pressedMarker) }))
    .filter(({ distanceM }) => distanceM <= maxDistanceM)
    .sort(
      (first, second) =>
        second.marker.zIndex - first.marker.zIndex || first.distanceM - second.distanceM,
    )
    .at(0)?.marker;
}

/**
 * Both maps give a tap to the top marker even if it is not pressable, so the position dot would
 * block the point that the walker stands at. The returned function, whose identity never changes,
 * passes such a tap to the pressable marker beneath.
 */
export function useMarkerPress(
  markers: readonly MapMarker[],
  zoomRef: RefObject<number>,
  onMarkerPress: (markerId: string) => void,
): (markerId: string) => void {
  const latestRef = useRef({ markers, onMarkerPress });
  useEffect(() => {
    latestRef.current = { markers, onMarkerPress };
  });
  return useCallback(
    (markerId) => {
      const target = findPressTarget(latestRef.current.markers, markerId, zoomRef.current);
      if (target) latestRef.current.onMarkerPress(target.id);
    },
    [zoomRef],
  );
}
