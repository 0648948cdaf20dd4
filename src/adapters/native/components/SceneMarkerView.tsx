/** The appearance of each marker shape. It has no dependency on a map library. */
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Icon } from '@/components/ui';
import { FONT_FAMILIES, ICON_SIZES, RADII, SHADOWS, SPACING, useMapColors } from '@/theme';

import type { MapMarker } from '../../mapRenderer';

/** The fixed box that a marker is drawn in. The anchor is its coordinate's place in the box. */
interface MarkerFrame {
  width: number;
  height: number;
  anchorX: number;
  anchorY: number;
}

const TARGET_FRAME = { width: 44, height: 44, anchorY: 22 };

const MARKER_FRAMES: Record<MapMarker['shape'], Omit<MarkerFrame, 'anchorX'>> = {
  arrow: { width: 12, height: 12, anchorY: 6 },
  callout: { width: 140, height: 56, anchorY: 49 },
  beacon: { ...TARGET_FRAME, width: 52 },
  cluster: { ...TARGET_FRAME, width: 76 },
  point: TARGET_FRAME,
  selectedPoint: { width: 52, height: 52, anchorY: 26 },
  position: TARGET_FRAME,
};

export function getMarkerFrame({ shape, isDisplaced }: MapMarker): MarkerFrame {
  const frame = MARKER_FRAMES[shape];
  if (shape === 'callout' && isDisplaced)
    return { ...frame, anchorX: frame.width / 2, anchorY: frame.height - frame.anchorY };
  return { ...frame, anchorX: isDisplaced ? 0 : frame.width / 2 };
}

export function SceneMarkerView(marker: MapMarker): ReactElement {
  const { width, height } = MARKER_FRAMES[marker.shape];
  const isCallout = marker.shape === 'callout';
  return (
    <View
      collapsable={false}
      style={[
        styles.frame,
        { width, height },
        isCallout && styles.calloutFrame,
        isCallout && marker.isDisplaced && styles.invertedFrame,
      ]}
    >
      <MarkerShape {...marker} />
    </View>
  );
}

function MarkerShape({ shape, label, fillColor, rotationDeg = 0 }: MapMarker): ReactElement {
  const colors = useMapColors();
  const fillStyle = { backgroundColor: fillColor, borderColor: colors.markerBorder };
  const labelText = label !== undefined && (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.label,
        shape === 'point' && styles.pointLabel,
        shape === 'selectedPoint' && styles.selectedPointLabel,
        { color: shape === 'callout' ? colors.onCallout : colors.onMarker },
      ]}
    >
      {label}
    </Text>
  );

  if (shape === 'arrow') {
    const transform = [{ rotate: `${rotationDeg + 45}deg` }];
    return <View style={[styles.arrow, { borderColor: fillColor, transform }]} />;
  }
  if (shape === 'callout') {
    return (
      <>
        <View style={[styles.callout, fillStyle]}>{labelText}</View>
        <View style={[styles.calloutStem, fillStyle]} />
        <View style={[styles.calloutBase, fillStyle, { borderColor: colors.onCallout }]} />
      </>
    );
  }
  return (
    <>
      {shape === 'position' && <View style={[styles.halo, fillStyle]} />}
      <View style={[styles.disc, styles[shape], fillStyle]}>
        {(shape === 'beacon' || shape === 'cluster') && (
          <Icon name="radio" size={ICON_SIZES.caption} color="onAction" />
        )}
        {labelText}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    boxShadow: SHADOWS.floating,
  },
  point: { width: 30, height: 30 },
  selectedPoint: { width: 40, height: 40, borderWidth: 3 },
  beacon: { width: 24, height: 24 },
  cluster: { height: 26, gap: 3, paddingHorizontal: 6 },
  position: { width: 22, height: 22, borderWidth: 3 },
  halo: { position: 'absolute', width: 36, height: 36, borderRadius: RADII.pill, opacity: 0.22 },
  arrow: { width: 6, height: 6, borderTopWidth: 2, borderLeftWidth: 2 },
  calloutFrame: { justifyContent: 'flex-end' },
  invertedFrame: { flexDirection: 'column-reverse' },
  callout: {
    height: 23,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.tag,
    boxShadow: SHADOWS.floating,
  },
  calloutStem: { width: 2, height: 15 },
  calloutBase: { width: 14, height: 14, borderRadius: RADII.pill, borderWidth: 2 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, includeFontPadding: false },
  pointLabel: { fontSize: 14 },
  selectedPointLabel: { fontSize: 18 },
});
