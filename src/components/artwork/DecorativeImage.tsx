import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import {
  type ImageRequireSource,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

interface DecorativeImageProps {
  source: ImageRequireSource;
  style?: StyleProp<ViewStyle>;
}

/** A bundled image that covers the box given by `style` and is hidden from screen readers. */
export function DecorativeImage({ source, style }: DecorativeImageProps): ReactElement {
  return (
    <View aria-hidden style={[styles.box, style]}>
      <Image
        accessibilityLabel=""
        source={source}
        contentFit="cover"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { overflow: 'hidden', pointerEvents: 'none' },
});
