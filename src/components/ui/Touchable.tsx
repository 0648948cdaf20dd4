import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_TARGET, OPACITIES } from '@/theme';

import { useGuardedPress } from './useGuardedPress';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'accessibilityLabel'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, the minimum target size and pressed feedback. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const handlePress = useGuardedPress(onPress, pressableProps['aria-label']);
  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET },
  pressed: { opacity: OPACITIES.pressed },
  disabled: { opacity: OPACITIES.disabled },
});
