import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Icon, Touchable } from '@/components/ui';
import { useLocalizedStrings } from '@/i18n';
import {
  defineThemedStyles,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_TARGET,
  RADII,
  SHADOWS,
  SPACING,
  useThemedStyles,
} from '@/theme';

import type { PanelHeights } from '../domain/panelHeights';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { MAP_STRINGS } from '../strings';

export interface MapPanelHandle {
  /** Lowers the panel if it is expanded. */
  revealMap(): void;
}

interface MapPanelProps {
  ref: Ref<MapPanelHandle>;
  containerWidth: number;
  heights: PanelHeights;
  /** Receives the distance from the top of the map to the top of the panel. */
  animatedTop: SharedValue<number>;
  /** `headline` and `summary` are the header, which stays visible when the panel is collapsed. */
  headline: ReactNode;
  summary: ReactNode;
  children: ReactNode;
  onHeaderHeightChange(height: number): void;
}

const RESTING_INDEX = 1;
const EXPANDED_INDEX = 2;

export function MapPanel({
  ref,
  containerWidth,
  heights,
  animatedTop,
  headline,
  summary,
  children,
  onHeaderHeightChange,
}: MapPanelProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const strings = useLocalizedStrings(MAP_STRINGS);
  const sheetRef = useRef<BottomSheet>(null);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const partHeightsRef = useRef({ headline: 0, summary: 0 });
  const [snapIndex, setSnapIndex] = useState(RESTING_INDEX);
  const isExpanded = snapIndex === EXPANDED_INDEX;
  // The sheet keeps its index when the heights change, so there are always three distinct ones.
  const snapPoints = useMemo(
    () => [Math.min(heights.collapsed, heights.resting - 1), heights.resting, heights.expanded],
    [heights],
  );

  // A changing `index` prop would make the sheet write to a shared value during render.
  function snapPanel(index: number): void {
    setSnapIndex(index);
    sheetRef.current?.snapToIndex(index);
  }

  function revealMap(): void {
    if (isExpanded) snapPanel(RESTING_INDEX);
  }

  useHardwareBack(isExpanded, revealMap);
  useImperativeHandle(ref, () => ({ revealMap }));

  function handleSnap(index: number): void {
    if (index >= 0) setSnapIndex(index);
    if (index < EXPANDED_INDEX) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  function handlePartLayout(part: 'headline' | 'summary', event: LayoutChangeEvent): void {
    const partHeights = partHeightsRef.current;
    partHeights[part] = event.nativeEvent.layout.height;
    if (partHeights.headline > 0 && partHeights.summary > 0) {
      onHeaderHeightChange(partHeights.headline + partHeights.summary);
    }
  }

  return (
    <BottomSheet
      ref={sheetRef}
      index={RESTING_INDEX}
      snapPoints={snapPoints}
      animatedPosition={animatedTop}
      animateOnMount={false}
      enableDynamicSizing={false}
      handleComponent={null}
      backgroundComponent={PanelBackground}
      // By default the whole sheet is one adjustable element, which hides its content.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={{ marginHorizontal: Math.max(0, containerWidth - MAX_CONTENT_WIDTH) / 2 }}
      onChange={handleSnap}
    >
      <View style={styles.headline} onLayout={(event) => handlePartLayout('headline', event)}>
        <View style={styles.headlineContent}>{headline}</View>
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color="secondaryText" />
        <Touchable
          testID="map-panel-toggle"
          aria-label={strings.routeDetails}
          aria-expanded={isExpanded}
          onPress={() => snapPanel(isExpanded ? RESTING_INDEX : EXPANDED_INDEX)}
          style={StyleSheet.absoluteFill}
        >
          <View style={styles.handle} />
        </Touchable>
      </View>
      <BottomSheetScrollView ref={scrollViewRef} testID="map-panel-content">
        <View onLayout={(event) => handlePartLayout('summary', event)}>{summary}</View>
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function PanelBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useThemedStyles(themedStyles).background]} />;
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surfaceBackground,
    boxShadow: SHADOWS.panel,
    pointerEvents: 'none',
  },
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET + SPACING.sm,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  headlineContent: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlBorder,
  },
}));
