import { Pressable } from 'react-native';

import type { MapRendererProps } from '@/adapters';

export function FakeMapRenderer({ scene, onMarkerPress }: MapRendererProps) {
  return scene.markers.map(({ id, accessibilityLabel }) => (
    <Pressable
      key={id}
      testID={`marker-${id}`}
      aria-label={accessibilityLabel}
      onPress={() => onMarkerPress(id)}
    />
  ));
}
