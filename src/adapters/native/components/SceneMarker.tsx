import { memo, type ReactElement } from 'react';
import { Marker } from 'react-native-maps';

import { convertCoordinate } from './mapCamera';
import { getMarkerFrame, SceneMarkerView } from './SceneMarkerView';
import type { MapMarker } from '../../mapRenderer';

/** Android draws a marker into a bitmap, so the key changes with its appearance to redraw it. */
export function getMarkerKey({
  id,
  shape,
  label,
  fillColor,
  rotationDeg,
  isDisplaced,
}: MapMarker): string {
  return [id, shape, label, fillColor, rotationDeg, isDisplaced].join('|');
}

interface SceneMarkerProps extends MapMarker {
  onPress(markerId: string): void;
}

export const SceneMarker = memo(function SceneMarker({
  onPress,
  ...marker
}: SceneMarkerProps): ReactElement {
  const { width, height, anchorX, anchorY } = getMarkerFrame(marker);
  return (
    <Marker
      coordinate={convertCoordinate(marker)}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: anchorX / width, y: anchorY / height }}
      centerOffset={{ x: width / 2 - anchorX, y: height / 2 - anchorY }}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={() => onPress(marker.id)}
    >
      <SceneMarkerView {...marker} />
    </Marker>
  );
});
