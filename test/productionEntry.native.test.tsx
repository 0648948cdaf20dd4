/** Runs index.ts with the real adapters and libraries. Only native modules are replaced. */
import { renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';

import { findBirdGuidance } from './browser/fixtures/findBirdGuidance';
import * as phone from './native-modules';
import { performAction, pressControl } from './renderApp';
import { buildPackFiles, FIXED_PACK_CONTENT } from '../dev/pack-server';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// In development, expo-sqlite connects to the bundler's inspector.
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener() {} }),
}));

const { area, beacon, message, species } = findBirdGuidance(FIXED_PACK_CONTENT);
const call = FIXED_PACK_CONTENT.calls.find(({ id }) => id === species.callIds[0]);
const INSTALL_TIMEOUT_MS = 30_000;

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const consoleSpies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
require('../index');

async function completeOnboarding() {
  const Root = registerComponent.mock.lastCall[1]();
  await renderAsync(<Root />);
  await pressControl('Get started');
  expect(phone.splashScreen.hide).toHaveBeenCalled();
  expect(phone.grantedPermissions.size).toBe(0);

  for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) await pressControl('Allow');
  expect([...phone.grantedPermissions]).toEqual(
    Platform.select({
      ios: ['location', 'bluetooth', 'notifications'],
      android: [
        'location',
        'android.permission.BLUETOOTH_SCAN',
        'android.permission.BLUETOOTH_CONNECT',
        'android.permission.POST_NOTIFICATIONS',
      ],
    }),
  );
}

async function downloadPack() {
  await pressControl('Download');
  await screen.findByLabelText(/^Birds, \d+ species/, {}, { timeout: INSTALL_TIMEOUT_MS });
}

async function startWalk() {
  await pressControl(/^Walking Maps, /);
  await pressControl(new RegExp(`^${area.nameEn}, `));
  const map = screen.UNSAFE_getByType('RNMapsMapView');
  await performAction(() => map.props.onMapReady());
  expect(phone.isScanning()).toBe(false);

  await pressControl('Start walk');
  expect(phone.isScanning()).toBe(true);
  expect([...phone.registeredTaskNames]).toEqual(['walk-location', 'walk-expiry']);
}

async function passBeaconWhileLocked() {
  await performAction(() => phone.setAppState('background'));
  await performAction(() => phone.runLocationTask(beacon));
  await performAction(() => phone.emitAdvertisement(beacon, beacon.triggerRssi - 1));
  expect(phone.presentedNotifications).toEqual([]);

  await performAction(() => phone.emitAdvertisement(beacon, -60));
  await performAction(() => phone.emitAdvertisement(beacon, -60));
  expect(phone.presentedNotifications).toMatchObject([
    { request: { content: { title: message.titleEn, body: message.bodyEn } } },
  ]);
}

async function openSpeciesFromNotification() {
  await performAction(phone.tapLatestNotification);
  await performAction(() => phone.setAppState('active'));
  expect(screen.getByRole('heading', { name: message.titleEn })).toBeOnTheScreen();
  await pressControl('Open in the guide');
  expect(screen.getByText(species.scientificName)).toBeOnTheScreen();
}

async function playCall() {
  await pressControl(`Play ${call.labelEn}`);
  expect(screen.getByLabelText(`Pause ${call.labelEn}`)).toBeOnTheScreen();
  const { File } = require('expo-file-system');
  const playedFiles = [...phone.audioPlayers]
    .filter(({ playing }) => playing)
    .map(({ uri }) => new File(uri).bytesSync());
  expect(playedFiles).toHaveLength(1);
  expect(Buffer.compare(playedFiles[0], buildPackFiles().get(call.localPath))).toBe(0);
}

async function stopWalk() {
  await pressControl('Back');
  expect(phone.audioPlayers.size).toBe(0);
  await pressControl('Back');
  expect(screen.getByLabelText('Your position')).toBeOnTheScreen();

  await pressControl('Stop');
  expect(phone.isScanning()).toBe(false);
  expect(phone.registeredTaskNames.size).toBe(0);
}

// After a failure in mid-walk, this stops the foreground polling.
afterAll(() => phone.setAppState('background'));

test('a first launch leads through the download and a beacon notification to a bird call', async () => {
  await completeOnboarding();
  await downloadPack();
  await startWalk();
  await passBeaconWhileLocked();
  await openSpeciesFromNotification();
  await playCall();
  await stopWalk();
  expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
}, 180_000);
