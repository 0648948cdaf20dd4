import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Marker } from 'react-native-maps';

import { FONT_FAMILIES, RADII } from '@/theme';

import { convertCoordinate } from './mapCamera';
import type { MapMarker } from '../../mapRenderer';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const LABEL_SIZE_RATIO = 0.45;

/** Android draws a marker into a bitmap, so the key changes with its appearance to redraw it. */
export function getMarkerKey(marker: MapMarker): string {
  const { id, label, diameterDp, fillColor, borderColor, labelColor } = marker;
  return [id, label, diameterDp, fillColor, borderColor, labelColor].join('|');
}

interface SceneMarkerProps extends MapMarker {
  onPress(markerId: string): void;
}

export const SceneMarker = memo(function SceneMarker({
  onPress,
  ...marker
}: SceneMarkerProps): ReactElement {
  const { diameterDp, fillColor, borderColor, labelColor } = marker;
  return (
    <Marker
      coordinate={convertCoordinate(marker)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={() => onPress(marker.id)}
    >
      <View
        collapsable={false}
        style={[
          styles.circle,
          { width: diameterDp, height: diameterDp, backgroundColor: fillColor, borderColor },
        ]}
      >
        <Text
          allowFontScaling={false}
          style={[styles.label, { color: labelColor, fontSize: diameterDp * LABEL_SIZE_RATIO }]}
        >
          {marker.label}
        </Text>
      </View>
    </Marker>
  );
});

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
  },
  label: { fontFamily: FONT_FAMILIES.bold },
});
