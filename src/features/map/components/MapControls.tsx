import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { MapCamera } from '@/adapters';
import { AppText, Icon, Touchable } from '@/components/ui';
import { useLocalizedStrings } from '@/i18n';
import {
  defineThemedStyles,
  ICON_SIZES,
  RADII,
  SHADOWS,
  SPACING,
  useMapColors,
  useThemedStyles,
} from '@/theme';

import { computeScaleBar } from '../domain/mapCamera';
import { MAP_STRINGS } from '../strings';

interface MapControlsProps {
  camera: MapCamera;
  attribution: string | undefined;
  hasTiles: boolean;
  viewportHeight: number;
  panelTop: SharedValue<number>;
  canFollow: boolean;
  isFollowing: boolean;
  onFitRoute(): void;
  onToggleFollow(): void;
}

const MAX_LEGEND_TEXT_SCALE = 1.2;
const MIN_REGULAR_VIEWPORT_HEIGHT = 320;

/** The scale, the attribution and the camera buttons, which move down with the panel. */
export function MapControls({
  camera,
  attribution,
  hasTiles,
  viewportHeight,
  panelTop,
  canFollow,
  isFollowing,
  onFitRoute,
  onToggleFollow,
}: MapControlsProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const strings = useLocalizedStrings(MAP_STRINGS);
  const mapColors = useMapColors();
  const legendStyle = [styles.legend, { backgroundColor: mapColors.legendBackground }];
  const isCompact = viewportHeight < MIN_REGULAR_VIEWPORT_HEIGHT;
  const scaleBar = computeScaleBar(camera);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(viewportHeight, panelTop.get()) }],
  }));
  return (
    <Animated.View
      testID="map-controls"
      style={[styles.baseline, !hasTiles && styles.providerLogoClearance, offsetStyle]}
    >
      <View style={styles.row}>
        <View
          accessible
          role="img"
          aria-label={strings.formatScale(scaleBar.label)}
          style={legendStyle}
        >
          <View style={[styles.scaleBar, { width: scaleBar.widthDp }]} />
          <AppText variant="badge" maxFontSizeMultiplier={MAX_LEGEND_TEXT_SCALE}>
            {scaleBar.label}
          </AppText>
        </View>
        <View style={[styles.buttons, isCompact && styles.compactButtons]}>
          <Touchable
            aria-label={strings.fitRoute}
            onPress={() => onFitRoute()}
            style={styles.button}
          >
            <Icon name="scan-outline" size={ICON_SIZES.header} />
          </Touchable>
          {canFollow && (
            <Touchable
              role="switch"
              aria-label={strings.followPosition}
              aria-checked={isFollowing}
              onPress={() => onToggleFollow()}
              style={[styles.button, isFollowing && { backgroundColor: mapColors.position }]}
            >
              <Icon
                name={isFollowing ? 'navigate' : 'navigate-outline'}
                size={ICON_SIZES.header}
                color={isFollowing ? 'onAction' : 'information'}
              />
            </Touchable>
          )}
        </View>
      </View>
      {Boolean(attribution) && (
        <View style={legendStyle}>
          <AppText
            variant="caption"
            maxFontSizeMultiplier={MAX_LEGEND_TEXT_SCALE}
            numberOfLines={isCompact ? 2 : undefined}
            style={styles.attribution}
          >
            {attribution}
          </AppText>
        </View>
      )}
    </Animated.View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  baseline: {
    position: 'absolute',
    bottom: '100%',
    left: 0,
    right: 0,
    alignItems: 'flex-start',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.xs,
    pointerEvents: 'box-none',
  },
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  // Without pack tiles, the phone's map draws its provider's logo in the bottom left corner.
  providerLogoClearance: { paddingBottom: SPACING.section },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACING.sm,
    paddingVertical: 1,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.tag,
    pointerEvents: 'none',
  },
  attribution: { flexShrink: 1 },
  scaleBar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.primaryText },
  buttons: { gap: SPACING.sm },
  compactButtons: { flexDirection: 'row' },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceBackground,
    boxShadow: SHADOWS.floating,
  },
}));
