import { useNetInfo } from '@react-native-community/netinfo';
import { memo, type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { Circle, Polyline } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { useDesignTokens } from '@/theme';

import {
  convertCameraToRegion,
  convertCoordinate,
  convertRegionToCamera,
  getZoomLimitProps,
  moveCamera,
} from './mapCamera';
import { MapRendererTiles } from './MapRendererTiles';
import { getMarkerKey, SceneMarker } from './SceneMarker';
import { useMarkerPress } from './useMarkerPress';
import type { MapLine, MapRendererProps } from '../../mapRenderer';

/** For a map that is created while the request only pans. */
const DEFAULT_ZOOM = 16;

/** Apple Maps puts an updated overlay above the route, so other tiles or another tint get a new map. */
export function MapRenderer(props: MapRendererProps): ReactElement {
  const { tiles, tileTintColor } = props.scene;
  return <SceneMap key={tiles && `${tiles.directoryPath}|${tileTintColor}`} {...props} />;
}

function SceneMap({
  scene,
  onMarkerPress,
  onCameraChange,
  onUserPan,
}: MapRendererProps): ReactElement {
  const { tiles, accuracyCircle, cameraRequest } = scene;
  const { scheme } = useDesignTokens();
  const isMotionReduced = useReducedMotion();
  const isOffline = useNetInfo().isConnected === false;
  const windowSize = useWindowDimensions();
  const mapRef = useRef<MapView>(null);
  const appliedRequestRef = useRef<typeof cameraRequest>(null);
  const [initialCamera] = useState({ ...cameraRequest, zoom: cameraRequest.zoom ?? DEFAULT_ZOOM });
  const [initialRegion] = useState(() => convertCameraToRegion(initialCamera, windowSize.width));
  const hasUserMovedRef = useRef(false);
  const zoomRef = useRef(initialCamera.zoom);
  const handleMarkerPress = useMarkerPress(scene.markers, zoomRef, onMarkerPress);
  // Android creates a new map whenever its screen returns. It restores the camera as it was when
  // the screen left, and each line and circle as it was when first mounted.
  const [readyCount, setReadyCount] = useState(0);
  const overlayKey = Math.max(1, readyCount);
  const [widthDp, setWidthDp] = useState(0);

  useEffect(() => {
    // Google Maps throws when it fits a region before it has a size.
    if (!mapRef.current || readyCount === 0 || widthDp === 0) return;
    if (appliedRequestRef.current === cameraRequest) return;
    const isAnimated = appliedRequestRef.current !== null && !isMotionReduced;
    appliedRequestRef.current = cameraRequest;
    hasUserMovedRef.current = false;
    moveCamera(mapRef.current, cameraRequest, { widthDp, isAnimated });
  }, [cameraRequest, isMotionReduced, readyCount, widthDp]);

  return (
    <MapView
      ref={mapRef}
      style={[styles.map, { backgroundColor: scene.backgroundColor }]}
      initialRegion={initialRegion}
      mapType={Platform.OS === 'android' && (tiles || isOffline) ? 'none' : 'standard'}
      mapPadding={{ top: 0, right: 0, bottom: scene.bottomInsetDp, left: 0 }}
      {...getZoomLimitProps(scene, initialCamera.center, windowSize.height)}
      userInterfaceStyle={scheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => {
        if (!hasUserMovedRef.current) appliedRequestRef.current = null;
        setReadyCount((count) => count + 1);
      }}
      onLayout={({ nativeEvent: { layout } }) => setWidthDp(layout.height > 0 ? layout.width : 0)}
      onPanDrag={() => onUserPan()}
      onRegionChangeComplete={(region, details) => {
        if (details?.isGesture) hasUserMovedRef.current = true;
        if (widthDp > 0 && region.longitudeDelta > 0) {
          const camera = convertRegionToCamera(region, widthDp);
          zoomRef.current = camera.zoom;
          onCameraChange(camera);
        }
      }}
    >
      {tiles && (
        <MapRendererTiles
          tiles={tiles}
          tintColor={scene.tileTintColor}
          tintCenter={initialCamera.center}
        />
      )}
      {scene.lines.map((line, lineIndex) => (
        <SceneLine key={`${overlayKey}|${line.id}`} {...line} zIndex={lineIndex + 1} />
      ))}
      {accuracyCircle && (
        <Circle
          key={overlayKey}
          center={convertCoordinate(accuracyCircle)}
          radius={accuracyCircle.radiusM}
          fillColor={accuracyCircle.fillColor}
          strokeColor={accuracyCircle.strokeColor}
          zIndex={0}
        />
      )}
      {scene.markers.map((marker) => (
        <SceneMarker key={getMarkerKey(marker)} {...marker} onPress={handleMarkerPress} />
      ))}
    </MapView>
  );
}

const SceneLine = memo(function SceneLine(line: MapLine & { zIndex: number }): ReactElement {
  return (
    <Polyline
      coordinates={line.coordinates.map(convertCoordinate)}
      strokeColor={line.color}
      strokeWidth={line.widthDp}
      lineCap="round"
      lineJoin="round"
      zIndex={line.zIndex}
    />
  );
});

const styles = StyleSheet.create({ map: { flex: 1 } });
