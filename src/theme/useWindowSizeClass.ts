import { useWindowDimensions } from 'react-native';

const TABLET_MIN_SHORT_SIDE = 600;

export function useWindowSizeClass(): 'phone' | 'tablet' {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= TABLET_MIN_SHORT_SIDE ? 'tablet' : 'phone';
}
