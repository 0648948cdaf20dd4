import { useId } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_RADIUS_DP = 24;

interface Press {
  controlKey: string;
  timestamp: number;
  pageX: number;
  pageY: number;
}

let lastPress: Press | null = null;

function isDoubleTap(first: Press, second: Press): boolean {
  return (
    second.timestamp - first.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) < DOUBLE_TAP_RADIUS_DP
  );
}

/**
 * Ignores the second tap of a double tap when the first has put another control under the finger,
 * such as Cancel in place of Download.
 */
export function useGuardedPress(
  onPress: PressableProps['onPress'],
  label = '',
): (event: GestureResponderEvent) => void {
  const controlKey = useId() + label;
  return (event) => {
    // A press from a keyboard or a screen reader has no touch data, so it is never a double tap.
    const { timestamp, pageX, pageY } = event?.nativeEvent ?? {};
    const press = { controlKey, timestamp, pageX, pageY };
    if (lastPress && lastPress.controlKey !== controlKey && isDoubleTap(lastPress, press)) return;
    lastPress = press;
    onPress?.(event);
  };
}
