/** Speech for screen readers when something changes outside the focused element. */
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** A message that is replaced sooner, such as a result count during typing, is not spoken. */
const ANNOUNCEMENT_DELAY_MS = 500;

/** Speaks `message` when it appears or changes, unless its screen is behind another. */
export function useAnnouncement(message: string | undefined): void {
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (!message) return undefined;
    const timer = setTimeout(() => {
      if (navigation && !navigation.isFocused()) return;
      AccessibilityInfo.announceForAccessibility(message);
    }, ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [message, navigation]);
}

/** Speaks the text of an `aria-live` element on iOS, which has no live regions. */
export function useLiveRegionAnnouncement(message: string | undefined): void {
  useAnnouncement(Platform.OS === 'ios' ? message : undefined);
}
