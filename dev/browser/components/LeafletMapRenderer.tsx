import 'leaflet/dist/leaflet.css';

import L from 'leaflet';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { CameraRequest, MapRendererProps } from '@/adapters';
import { useAppServices } from '@/context';
import { SPACING } from '@/theme';

import {
  convertToLatLng,
  createCircleLayer,
  createLineLayer,
  createMarkerUpdater,
  PackTileLayer,
} from './leafletLayers';

const MAX_ZOOM = 20;

interface MapInstance {
  map: L.Map;
  updateMarkers: ReturnType<typeof createMarkerUpdater>;
}

function moveCamera(map: L.Map, request: CameraRequest, bottomInsetDp: number): void {
  if (request.type === 'center') {
    const centerPoint = map
      .project(convertToLatLng(request.center), request.zoom)
      .add([0, bottomInsetDp / 2]);
    map.setView(map.unproject(centerPoint, request.zoom), request.zoom, { animate: false });
    return;
  }
  const [west, south, east, north] = request.bounds;
  map.fitBounds(L.latLngBounds([south, west], [north, east]), {
    paddingTopLeft: [SPACING.xxl, SPACING.xxl],
    paddingBottomRight: [SPACING.xxl, SPACING.xxl + bottomInsetDp],
    animate: false,
  });
}

/** Adds the layer and returns the effect cleanup that removes it. */
function attachLayer(map: L.Map, layer: L.Layer): () => void {
  layer.addTo(map);
  return () => layer.remove();
}

export function LeafletMapRenderer({ scene, onMarkerPress }: MapRendererProps): ReactElement {
  const { packFileStore } = useAppServices();
  const { tiles, lines, markers, accuracyCircle, cameraRequest } = scene;
  const containerRef = useRef<HTMLDivElement>(null);
  const instanceRef = useRef<MapInstance>(null);
  const appliedRequestRef = useRef<CameraRequest>(null);
  // A screen beneath another has no size, and Leaflet cannot compute a camera for it.
  const [hasSize, setHasSize] = useState(false);
  const handleMarkerPress = useEffectEvent(onMarkerPress);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const map = L.map(container, {
      attributionControl: false,
      zoomControl: false,
      // Leaflet throws if the map is removed during a zoom animation.
      zoomAnimation: false,
      zoomSnap: 0.25,
      maxZoom: MAX_ZOOM,
    });
    map.setView([0, 0], 0);
    instanceRef.current = {
      map,
      updateMarkers: createMarkerUpdater(map, (markerId) => handleMarkerPress(markerId)),
    };
    const resizeObserver = new ResizeObserver(() => {
      if (container.clientHeight > 0) map.invalidateSize();
      setHasSize(container.clientHeight > 0);
    });
    resizeObserver.observe(container);
    return () => {
      resizeObserver.disconnect();
      appliedRequestRef.current = null;
      map.remove();
    };
  }, []);

  useEffect(() => {
    if (!instanceRef.current || !hasSize || appliedRequestRef.current === cameraRequest) return;
    appliedRequestRef.current = cameraRequest;
    moveCamera(instanceRef.current.map, cameraRequest, scene.bottomInsetDp);
  }, [cameraRequest, hasSize, scene.bottomInsetDp]);

  useEffect(() => {
    if (!instanceRef.current || !tiles) return;
    return attachLayer(instanceRef.current.map, new PackTileLayer(tiles, packFileStore));
  }, [tiles, packFileStore]);

  useEffect(() => {
    if (!instanceRef.current) return;
    return attachLayer(instanceRef.current.map, L.layerGroup(lines.map(createLineLayer)));
  }, [lines]);

  useEffect(() => {
    if (!instanceRef.current || !accuracyCircle) return;
    return attachLayer(instanceRef.current.map, createCircleLayer(accuracyCircle));
  }, [accuracyCircle]);

  useEffect(() => instanceRef.current?.updateMarkers(markers), [markers]);

  return (
    <div
      ref={containerRef}
      data-testid="map"
      // The z-index keeps Leaflet's panes beneath the screen's own controls.
      style={{ position: 'absolute', inset: 0, zIndex: 0, background: scene.backgroundColor }}
    />
  );
}
