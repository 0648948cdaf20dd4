import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

interface WindowOverlayProps {
  /** Called for VoiceOver's escape gesture. */
  onClose(): void;
  children: ReactNode;
}

/**
 * Replaces `Modal` on iOS. A `Modal` is a view controller, and UIKit drops a presentation or a
 * dismissal that starts during another. A dialog that leads to a second dialog, or that closes a
 * modal screen, would leave an invisible layer that blocks every touch.
 */
export function WindowOverlay({ onClose, children }: WindowOverlayProps): ReactElement {
  // The keyboard has its own window, above this one.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <Animated.View
        entering={FadeIn}
        onAccessibilityEscape={onClose}
        // A touch must not bubble to the screen that renders the overlay.
        onStartShouldSetResponder={() => true}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </FullWindowOverlay>
  );
}
