import { type ReactElement, useEffect } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  defineThemedStyles,
  MAX_CONTENT_WIDTH,
  RADII,
  SHADOWS,
  SPACING,
  useThemedStyles,
} from '@/theme';

import { OverlayBackdrop, OverlayContent, OverlayModal, type OverlayProps } from './Overlay';

const SLIDE_DISTANCE = 120;
const SLIDE_DURATION_MS = 200;

/** A bottom sheet that avoids the keyboard, for a route that is itself a transparent modal. */
export function SheetLayout(props: OverlayProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: SLIDE_DURATION_MS })), [offset]);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + SPACING.wide }]}
    >
      <OverlayBackdrop onClose={props.onClose} />
      <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}>
        <OverlayContent {...props} />
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet above the current screen. It is open while it is mounted. */
export function Sheet(props: OverlayProps): ReactElement {
  return (
    <OverlayModal title={props.title} onClose={props.onClose}>
      <SheetLayout {...props} />
    </OverlayModal>
  );
}

const themedStyles = defineThemedStyles(({ colors }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surfaceBackground,
    boxShadow: SHADOWS.panel,
  },
}));
