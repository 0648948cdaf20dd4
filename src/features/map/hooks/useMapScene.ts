import { useMemo } from 'react';

import type { MapScene } from '@/adapters';
import type { PackCatalog } from '@/features/content-pack';
import { type Course, getStartPosition, type RoutePosition } from '@/features/walk';
import { useLanguage } from '@/i18n';
import { useMapColors } from '@/theme';

import type { LivePosition } from './useLivePosition';
import type { MapCameraState } from './useMapCamera';
import { type BeaconSpot, createBeaconIndex, listBeaconSpots } from '../domain/beaconClusters';
import { positionCallout } from '../domain/calloutPlacement';
import { computeMinZoom, MAX_ZOOM, type Viewport } from '../domain/mapCamera';
import { buildArrowMarkers, buildEndMarkers, buildRouteLines } from '../domain/routeOverlay';
import {
  buildAccuracyCircle,
  buildPointMarkers,
  buildPositionMarker,
} from '../domain/sceneMarkers';

interface MapSceneOptions {
  catalog: PackCatalog;
  course: Course;
  viewport: Viewport;
  bottomInsetDp: number;
  selectedPointId: string | undefined;
  routePosition: RoutePosition | null;
  livePosition: LivePosition;
  cameraState: MapCameraState;
}

/** Assembles the scene from parts that are each recomputed only when their own input changes. */
export function useMapScene({
  catalog,
  course: { area, route, points },
  viewport,
  bottomInsetDp,
  selectedPointId,
  routePosition,
  livePosition: { fix, staleAgeMs },
  cameraState: { camera, cameraRequest, fitZoom },
}: MapSceneOptions): { scene: MapScene; beaconSpots: readonly BeaconSpot[] } {
  const colors = useMapColors();
  const language = useLanguage();
  const isStale = staleAgeMs !== null;
  const zoomLevel = Math.round(camera.zoom);
  const position = useMemo(() => routePosition ?? getStartPosition(route), [route, routePosition]);
  const { direction } = position;

  const tiles = useMemo(
    () =>
      catalog.park.tiles
        ? { ...catalog.park.tiles, directoryPath: catalog.getStorePath('tiles') }
        : null,
    [catalog],
  );
  const beaconIndex = useMemo(
    () => createBeaconIndex(catalog.listAreaBeacons(area.id)),
    [catalog, area],
  );
  const beaconSpots = useMemo(
    () => listBeaconSpots(beaconIndex, points, zoomLevel, colors, language),
    [beaconIndex, points, zoomLevel, colors, language],
  );
  const fixedMarkers = useMemo(() => {
    const pointMarkers = buildPointMarkers(points, selectedPointId, colors, language);
    const obstacles = [...pointMarkers, ...beaconSpots.map(({ marker }) => marker)];
    const endMarkers = buildEndMarkers(route, direction, colors, language);
    return [
      ...pointMarkers,
      ...endMarkers.map((callout) => positionCallout(callout, obstacles, camera.zoom)),
    ];
  }, [points, selectedPointId, beaconSpots, camera.zoom, route, direction, colors, language]);
  const lines = useMemo(
    () => buildRouteLines(route, routePosition, colors),
    [route, routePosition, colors],
  );
  const arrowMarkers = useMemo(
    () => buildArrowMarkers(route, position, camera, viewport, colors),
    [route, position, camera, viewport, colors],
  );

  const scene = {
    tiles,
    tileTintColor: colors.tileTint,
    backgroundColor: colors.background,
    lines,
    markers: [
      ...fixedMarkers,
      ...(fix ? [buildPositionMarker(fix, isStale, colors, language)] : []),
      ...beaconSpots.map(({ marker }) => marker),
      ...arrowMarkers,
    ],
    accuracyCircle: fix && buildAccuracyCircle(fix, isStale, colors),
    cameraRequest,
    minZoom: computeMinZoom(tiles, fitZoom),
    maxZoom: MAX_ZOOM,
    bottomInsetDp,
  };
  return { scene, beaconSpots };
}
