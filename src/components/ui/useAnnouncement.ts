/** Speech for screen readers when something changes outside the focused element. */
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** A message that is replaced within its delay, such as a result count during typing, is not spoken. */
const DELAYS_MS = { assertive: 0, polite: 500 };

type Politeness = keyof typeof DELAYS_MS;

/** Speaks `message` when it appears or changes, unless its screen is behind another. */
export function useAnnouncement(
  message: string | undefined,
  politeness: Politeness = 'assertive',
): void {
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(() => {
      if (navigation && !navigation.isFocused()) return;
      AccessibilityInfo.announceForAccessibility(message);
    }, DELAYS_MS[politeness]);
    return () => clearTimeout(timer);
  }, [message, navigation, politeness]);
}

/** Speaks the text of an `aria-live` element on iOS, which has no live regions. */
export function useLiveRegionAnnouncement(
  message: string | undefined,
  politeness: Politeness = 'polite',
): void {
  useAnnouncement(Platform.OS === 'ios' ? message : undefined, politeness);
}
