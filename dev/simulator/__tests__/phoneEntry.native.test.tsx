import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { FakeDevice } from '../../../test/fakes';
import { performAction, pressControl } from '../../../test/renderApp';

let mockAdapters;
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@/adapters/native/createNativeAdapters', () => ({
  createNativeAdapters: () => mockAdapters,
}));
jest.mock('../../phone/phoneStorage', () => ({ eraseStorageIfRequested: async () => {} }));

test('on a phone, a simulated beacon gives a native notification', async () => {
  const device = new FakeDevice();
  await (await device.completeSetup()).walks.startWalk('pond-loop');
  device.locationProvider.isUpdatingInBackground = false;
  mockAdapters = await device.createProcessAdapters();
  process.env.EXPO_PUBLIC_SERVER_URL = 'https://park.test';
  const startPhoneApp = jest.spyOn(require('../../phone/startPhoneApp'), 'startPhoneApp');
  require('../../phone');
  const [PhoneRoot] = registerRootComponent.mock.lastCall;
  const { services } = await startPhoneApp.mock.results[0].value;
  await renderAsync(<PhoneRoot />);

  await pressControl('Simulator');
  expect(screen.queryByLabelText('Screen lock')).toBeNull();
  await pressControl(/^Emit/);
  expect(device.notificationScheduler.presentedNotifications).toMatchObject([
    { title: 'Boardwalk ahead' },
  ]);
  expect(device.locationProvider.isUpdatingInBackground).toBe(true);
  expect(device.beaconScanner.isScanning).toBe(false);

  await performAction(services.walks.endWalk);
  expect(device.locationProvider.isUpdatingInBackground).toBe(false);
});
