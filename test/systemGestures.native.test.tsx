/** Android's back button, and the gestures and overlay rules of iOS. */
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Modal, Platform } from 'react-native';
import { FullWindowOverlay, ScreenStackItem } from 'react-native-screens';

import { FakeDevice } from './fakes';
import { performAction, pressControl, renderApp } from './renderApp';

const testOnPlatform = (platform, ...testArguments) =>
  Platform.OS === platform && test(...testArguments);

async function launchApp(...labels) {
  const device = new FakeDevice();
  await renderApp(await device.completeSetup());
  for (const label of labels) await pressControl(label);
  return device;
}

const openMap = () => launchApp(/^Walking Maps, /, /^Pond Loop, /);
const listOverlays = () =>
  screen.UNSAFE_queryAllByType(Platform.OS === 'ios' ? FullWindowOverlay : Modal);
const pressHardwareBack = () => performAction(() => DeviceEventEmitter.emit('hardwareBackPress'));

/** Uses the back button on Android, where the dialog receives it, and VoiceOver's escape on iOS. */
async function dismissOverlay() {
  expect(listOverlays()).toHaveLength(1);
  const eventName = Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose';
  await performAction(() => fireEvent(screen.getAllByLabelText('Close').at(-1), eventName));
  expect(listOverlays()).toHaveLength(0);
}

test('the dialog that ends a walk leads to the summary, and the system can dismiss either', async () => {
  const device = await openMap();
  await pressControl('Start walk');
  await performAction(() => device.clock.advanceTime(600_000));
  await pressControl('Stop');
  await dismissOverlay();

  await pressControl('Stop');
  await pressControl('End walk');
  expect(screen.getByLabelText('Done')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  await dismissOverlay();
});

testOnPlatform('android', 'back lowers the expanded panel, then leaves the map', async () => {
  await openMap();
  await pressControl('Route details');
  await pressHardwareBack();
  expect(screen.getByLabelText('Route details')).toBeCollapsed();
  await pressHardwareBack();
  expect(screen.queryByLabelText('Route details')).toBeNull();
});

testOnPlatform('android', 'back asks before it discards a typed sighting', async () => {
  await launchApp('Birds', /^Japanese Bush Warbler/, 'Mark as seen');
  await performAction(() => fireEvent.changeText(screen.getByLabelText('Note'), 'Singing'));
  await pressHardwareBack();
  await dismissOverlay();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Singing');
});

testOnPlatform('ios', 'only a swipe from the edge goes back', async () => {
  await openMap();
  const stackItems = screen.UNSAFE_getAllByType(ScreenStackItem);
  expect(stackItems.map(({ props }) => props.fullScreenSwipeEnabled)).toEqual([
    false,
    false,
    false,
  ]);
});

testOnPlatform('ios', 'VoiceOver announces a field error', async () => {
  await launchApp('Birds', /^Japanese Bush Warbler/, 'Mark as seen');
  await performAction(() => fireEvent.changeText(screen.getByLabelText('Date'), '2099-01-01'));
  await pressControl('Save');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Date cannot be in the future',
  );
});
