import { Pressable } from 'react-native';

import type { MapRendererProps } from '@/adapters';

/** A test reads the scene from this component's props, and fires its events on it. */
export function FakeMapRenderer({ scene, onMarkerPress }: MapRendererProps) {
  return scene.markers.map(({ id, accessibilityLabel, isPressable }) => (
    <Pressable
      key={id}
      testID={`map-marker-${id}`}
      aria-label={accessibilityLabel}
      disabled={!isPressable}
      onPress={() => onMarkerPress(id)}
    />
  ));
}
