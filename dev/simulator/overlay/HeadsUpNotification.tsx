import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme';

import { NotificationCard } from './NotificationCard';
import { useDeviceState } from '../simulatorContext';

const VISIBLE_DURATION_MS = 10_000;
const SLIDE_DISTANCE = 140;
const SLIDE_DURATION_MS = 250;

/** Slides the newest notification over the app. One delivered before this component mounted stays hidden. */
export function HeadsUpNotification({ onOpen }: { onOpen(): void }): ReactElement | null {
  const insets = useSafeAreaInsets();
  const notification = useDeviceState((state) => state.notifications.at(-1));
  const isScreenLocked = useDeviceState((state) => state.isScreenLocked);
  const [dismissedNotification, setDismissedNotification] = useState(notification);
  const offset = useSharedValue(-SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(-SLIDE_DISTANCE);
    offset.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
    const timerId = setTimeout(() => setDismissedNotification(notification), VISIBLE_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [notification, offset]);

  // The lock screen lists it, and a phone does not present it again on unlocking.
  if (isScreenLocked && notification !== dismissedNotification)
    setDismissedNotification(notification);

  if (notification?.status !== 'presented' || notification === dismissedNotification) return null;
  return (
    <Animated.View
      aria-live="polite"
      style={[styles.container, { top: insets.top + SPACING.sm }, slideStyle]}
    >
      <NotificationCard
        notification={notification}
        onOpen={onOpen}
        onDismiss={() => setDismissedNotification(notification)}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SPACING.sm, right: SPACING.sm },
});
