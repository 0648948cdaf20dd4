import 'leaflet/dist/leaflet.css';

import L from 'leaflet';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { CameraRequest, MapRendererProps } from '@/adapters';
import { useAppServices } from '@/context';

import { attachLayer, createMapController, type MapController } from './leafletMap';
import { LeafletCircle, LeafletLine, LeafletMarker } from './LeafletOverlays';
import { PackTileLayer } from './leafletTileLayer';

export function LeafletMapRenderer(props: MapRendererProps): ReactElement {
  const frameRef = useRef<HTMLDivElement>(null);
  const [controller, setController] = useState<MapController>();
  // A screen beneath another has no size, and Leaflet cannot compute a camera for it.
  const [hasSize, setHasSize] = useState(false);

  useEffect(() => {
    // Removal is deferred, so each run of this effect needs a container of its own.
    const container = document.createElement('div');
    Object.assign(container.style, { height: '100%', background: 'none' });
    frameRef.current?.append(container);
    const newController = createMapController(container);
    const resizeObserver = new ResizeObserver(() => {
      if (container.clientHeight > 0) newController.map.invalidateSize();
      setHasSize(container.clientHeight > 0);
      setController(newController);
    });
    resizeObserver.observe(container);
    return () => {
      resizeObserver.disconnect();
      newController.removeMap();
      container.remove();
    };
  }, []);

  return (
    <div
      ref={frameRef}
      data-testid="map"
      // The z-index keeps Leaflet's panes beneath the screen's own controls.
      style={{ position: 'absolute', inset: 0, zIndex: 0, background: props.scene.backgroundColor }}
    >
      {controller && <SceneLayers {...props} controller={controller} hasSize={hasSize} />}
    </div>
  );
}

function SceneLayers({
  controller,
  hasSize,
  scene,
  onMarkerPress,
  onCameraChange,
  onUserPan,
}: MapRendererProps & { controller: MapController; hasSize: boolean }): ReactElement {
  const { map } = controller;
  const { tiles, tileTintColor, cameraRequest, bottomInsetDp, minZoom, maxZoom } = scene;
  const { packFileStore } = useAppServices();
  const isMotionReduced = useReducedMotion();
  const appliedRequestRef = useRef<CameraRequest>(null);
  const handleMoveEnd = useEffectEvent(() => onCameraChange(controller.readCamera(bottomInsetDp)));
  const handleDragStart = useEffectEvent(onUserPan);

  useEffect(() => {
    const handlers = { moveend: () => handleMoveEnd(), dragstart: () => handleDragStart() };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map]);

  useEffect(() => {
    // `setMinZoom` would start a zoom of its own, in conflict with the camera request.
    L.Util.setOptions(map, { minZoom, maxZoom });
  }, [map, minZoom, maxZoom]);

  useEffect(() => {
    if (!hasSize || appliedRequestRef.current === cameraRequest) return;
    const isAnimated = appliedRequestRef.current !== null && !isMotionReduced;
    appliedRequestRef.current = cameraRequest;
    controller.moveCamera(cameraRequest, bottomInsetDp, isAnimated);
  }, [controller, cameraRequest, hasSize, bottomInsetDp, isMotionReduced]);

  useEffect(() => {
    if (tiles) return attachLayer(map, new PackTileLayer(tiles, tileTintColor, packFileStore));
  }, [map, tiles, tileTintColor, packFileStore]);

  return (
    <>
      {scene.lines.map((line) => (
        <LeafletLine key={line.id} map={map} {...line} />
      ))}
      {scene.accuracyCircle && <LeafletCircle map={map} {...scene.accuracyCircle} />}
      {scene.markers.map((marker) => (
        <LeafletMarker key={marker.id} map={map} {...marker} onPress={onMarkerPress} />
      ))}
    </>
  );
}
