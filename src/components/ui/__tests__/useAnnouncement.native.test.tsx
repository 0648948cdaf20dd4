import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { useAnnouncement, useLiveRegionAnnouncement } from '../useAnnouncement';

const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibility);

function listAnnouncements() {
  jest.runAllTimers();
  return announceMessage.mock.calls.flat();
}

beforeEach(() => {
  jest.useFakeTimers();
  announceMessage.mockClear();
});
afterEach(() => jest.useRealTimers());

test('speaks only the last of several messages in quick succession, and only once', () => {
  const { rerender } = renderHook((message) => useAnnouncement(message, 'polite'), {
    initialProps: '20 species',
  });
  jest.advanceTimersByTime(300);
  rerender('3 species');
  expect(listAnnouncements()).toEqual(['3 species']);
  rerender('3 species');
  expect(listAnnouncements()).toEqual(['3 species']);
});

test('is silent on a screen that is behind another', () => {
  const navigation = { isFocused: () => false };
  renderHook(() => useAnnouncement('Download failed'), {
    wrapper: ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>,
  });
  expect(listAnnouncements()).toEqual([]);
});

test('speaks a live region only where the system does not', () => {
  renderHook(() => useLiveRegionAnnouncement('Location is off'));
  expect(listAnnouncements()).toEqual(Platform.OS === 'ios' ? ['Location is off'] : []);
});
