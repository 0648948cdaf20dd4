import { type ReactElement, useId, useMemo, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { AppText } from '@/components/ui';
import {
  type Course,
  type ElevationProfile,
  formatDistance,
  type RoutePosition,
} from '@/features/walk';
import { useLocalizedStrings } from '@/i18n';
import {
  defineThemedStyles,
  RADII,
  SHADOWS,
  SPACING,
  TEXT_STYLES,
  useDesignTokens,
  useMapColors,
  useThemedStyles,
} from '@/theme';

import { PointNumber } from './PointNumber';
import { layOutProfile, PLOT_HEIGHT, type PlotPoint, separateBadges } from '../domain/profilePlot';
import { formatElevation } from '../formatters';
import { MAP_STRINGS } from '../strings';

export interface ElevationChartProps {
  course: Course;
  profile: ElevationProfile;
  position: RoutePosition | null;
}

const POINT_SIZE = 20;
const DOT_SIZE = 16;
const AXIS_WIDTH = 70;
const LABEL_HEIGHT = TEXT_STYLES.caption.lineHeight;
const AXIS_LABEL_PROPS = {
  variant: 'caption',
  color: 'secondaryText',
  allowFontScaling: false,
} as const;

function computePlacement({ x, y }: PlotPoint, size: number): ViewStyle {
  return { position: 'absolute', left: x - size / 2, top: y - size / 2 };
}

export function ElevationChart({
  course: { route, points },
  profile,
  position,
}: ElevationChartProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const strings = useLocalizedStrings(MAP_STRINGS);
  const { colors } = useDesignTokens();
  const mapColors = useMapColors();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const direction = position?.direction ?? 1;
  const plot = useMemo(
    () => layOutProfile(route, profile, direction, width),
    [route, profile, direction, width],
  );
  const [lowest, highest] = [profile.minElevationM, profile.maxElevationM].map((elevationM) => ({
    label: formatElevation(elevationM),
    y: plot.projectElevation(elevationM),
  }));
  const gridLines = lowest.y - highest.y >= LABEL_HEIGHT ? [lowest, highest] : [highest];
  const pointCenters = separateBadges(
    points.map(({ offsetsM }) => plot.projectOffset(offsetsM[0])),
    POINT_SIZE,
    width,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={strings.formatProfileDescription(lowest.label, highest.label)}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={PLOT_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.actionText} stopOpacity={0.38} />
            <Stop offset="1" stopColor={colors.actionText} stopOpacity={0.04} />
          </LinearGradient>
        </Defs>
        {gridLines.map(({ y }) => (
          <Line key={y} x2={width} y1={y} y2={y} stroke={colors.divider} strokeDasharray="3 3" />
        ))}
        <Path d={plot.areaPath} fill={`url(#${gradientId})`} />
        <Path
          d={plot.linePath}
          fill="none"
          stroke={colors.actionText}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {position && (
          <Rect
            width={plot.projectOffset(position.offsetM).x}
            height={PLOT_HEIGHT}
            fill={colors.surfaceBackground}
            opacity={0.55}
          />
        )}
      </Svg>
      {gridLines.map(({ label, y }) => (
        <AppText
          key={y}
          {...AXIS_LABEL_PROPS}
          style={[styles.elevationLabel, { top: y - LABEL_HEIGHT / 2 }]}
        >
          {label}
        </AppText>
      ))}
      {points.map(({ id, number }, index) => (
        <PointNumber
          key={id}
          number={number}
          size={POINT_SIZE}
          style={computePlacement(pointCenters[index], POINT_SIZE)}
        />
      ))}
      {position && (
        <View
          testID="profile-position"
          style={[
            styles.dot,
            { backgroundColor: mapColors.position },
            computePlacement(plot.projectOffset(position.offsetM), DOT_SIZE),
          ]}
        />
      )}
      <View style={styles.distanceAxis}>
        {[0, 0.5, 1].map((fraction) => (
          <AppText key={fraction} {...AXIS_LABEL_PROPS}>
            {formatDistance(fraction * route.lengthM)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  chart: { marginLeft: SPACING.xs, marginRight: AXIS_WIDTH },
  elevationLabel: { position: 'absolute', left: '100%', width: AXIS_WIDTH, textAlign: 'right' },
  distanceAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 2.5,
    borderColor: colors.onAction,
    boxShadow: SHADOWS.floating,
  },
}));
