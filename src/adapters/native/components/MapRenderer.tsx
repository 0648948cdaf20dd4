import { useNetInfo } from '@react-native-community/netinfo';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { Circle, Polyline, UrlTile } from 'react-native-maps';

import { useDesignTokens } from '@/theme';

import type { CameraRequest, MapLine, MapRendererProps } from '../../mapRenderer';
import { resolvePackUri } from '../expoPackFileStore';
import { computeRegion, convertCoordinate, moveCamera, TILE_SIZE } from './mapCamera';
import { getMarkerKey, SceneMarker } from './SceneMarker';

/** Apple Maps moves an updated tile overlay above the route, so other tiles get a new map. */
export function MapRenderer(props: MapRendererProps): ReactElement {
  return <SceneMap key={props.scene.tiles?.directoryPath} {...props} />;
}

function SceneMap({ scene, onMarkerPress }: MapRendererProps): ReactElement {
  const { tiles, accuracyCircle, cameraRequest } = scene;
  const { scheme } = useDesignTokens();
  const isOffline = useNetInfo().isConnected === false;
  const widthDp = useWindowDimensions().width;
  const mapRef = useRef<MapView>(null);
  const appliedRequestRef = useRef<CameraRequest | null>(null);
  const [initialRegion] = useState(() => computeRegion(cameraRequest, widthDp));
  const [isReady, setIsReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);

  useEffect(() => {
    // Google Maps throws when it fits bounds before it has a size.
    if (!mapRef.current || !isReady || !hasLayout) return;
    if (appliedRequestRef.current === cameraRequest) return;
    const isAnimated = appliedRequestRef.current !== null;
    appliedRequestRef.current = cameraRequest;
    moveCamera(mapRef.current, cameraRequest, { widthDp, isAnimated });
  }, [cameraRequest, hasLayout, isReady, widthDp]);

  return (
    <MapView
      ref={mapRef}
      style={[styles.map, { backgroundColor: scene.backgroundColor }]}
      initialRegion={initialRegion}
      mapType={Platform.OS === 'android' && (tiles || isOffline) ? 'none' : 'standard'}
      mapPadding={{ top: 0, right: 0, bottom: scene.bottomInsetDp, left: 0 }}
      userInterfaceStyle={scheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onLayout={({ nativeEvent }) => setHasLayout(nativeEvent.layout.height > 0)}
    >
      {tiles && (
        <UrlTile
          // The placeholders are appended after URI encoding, which would escape their braces.
          urlTemplate={`${resolvePackUri(tiles.directoryPath)}/{z}/{x}/{y}.${tiles.extension}`}
          tileSize={TILE_SIZE}
          maximumNativeZ={tiles.maxZoom}
          shouldReplaceMapContent={Platform.OS === 'ios'}
          zIndex={-1}
        />
      )}
      {scene.lines.map((line, lineIndex) => (
        <SceneLine key={line.id} line={line} zIndex={lineIndex + 1} />
      ))}
      {accuracyCircle && (
        <Circle
          center={convertCoordinate(accuracyCircle)}
          radius={accuracyCircle.radiusM}
          fillColor={accuracyCircle.fillColor}
          strokeColor={accuracyCircle.strokeColor}
          zIndex={0}
        />
      )}
      {scene.markers.map((marker) => (
        <SceneMarker key={getMarkerKey(marker)} {...marker} onPress={onMarkerPress} />
      ))}
    </MapView>
  );
}

function SceneLine({ line, zIndex }: { line: MapLine; zIndex: number }): ReactElement {
  const coordinates = useMemo(() => line.coordinates.map(convertCoordinate), [line.coordinates]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={line.color}
      strokeWidth={line.widthDp}
      zIndex={zIndex}
    />
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
