import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

/** Each screen draws its own header with `Screen`. */
export function useStackScreenOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'fade' : 'slide_from_right',
    // From iOS 26 any rightward drag goes back by default, which competes with the slider and map.
    fullScreenGestureEnabled: false,
  };
}
