/** Creates the Leaflet map and converts its camera. */
import type { Coordinate } from '@yamabiko/schema';
import L from 'leaflet';

import type { CameraRequest, MapCamera } from '@/adapters';

export interface MapController {
  map: L.Map;
  moveCamera(request: CameraRequest, bottomInsetDp: number, isAnimated: boolean): void;
  readCamera(bottomInsetDp: number): MapCamera;
  removeMap(): void;
}

export function convertToLatLng({ lat, lon }: Coordinate): L.LatLng {
  return L.latLng(lat, lon);
}

/** Adds the layer and returns the effect cleanup that removes it. */
export function attachLayer(map: L.Map, layer: L.Layer): () => void {
  layer.addTo(map);
  return () => layer.remove();
}

export function createMapController(container: HTMLElement): MapController {
  const map = L.map(container, { attributionControl: false, zoomControl: false, zoomSnap: 0 });
  map.setView([0, 0], 0);

  // During a zoom animation Leaflet ignores `setView`, and throws later if the map is removed.
  let isZooming = false;
  let pendingAction: (() => void) | undefined;
  map.on('zoomstart', () => (isZooming = true));
  map.on('zoomend', () =>
    queueMicrotask(() => {
      const action = pendingAction;
      [isZooming, pendingAction] = [false, undefined];
      action?.();
    }),
  );

  function runAfterZoom(action: () => void): void {
    // An animated `setView` starts its zoom in the next frame.
    requestAnimationFrame(() => (isZooming ? (pendingAction = action) : action()));
  }

  return {
    map,
    moveCamera({ center, zoom: requestedZoom }, bottomInsetDp, isAnimated): void {
      runAfterZoom(() => {
        const zoom = requestedZoom ?? map.getZoom();
        const centerPoint = map.project(convertToLatLng(center), zoom).add([0, bottomInsetDp / 2]);
        map.setView(map.unproject(centerPoint, zoom), zoom, isAnimated ? {} : { animate: false });
      });
    },
    readCamera(bottomInsetDp): MapCamera {
      const centerPoint = map.getSize().subtract([0, bottomInsetDp]).divideBy(2);
      const { lat, lng } = map.containerPointToLatLng(centerPoint);
      return { center: { lat, lon: lng }, zoom: map.getZoom() };
    },
    removeMap: () => runAfterZoom(() => map.remove()),
  };
}
