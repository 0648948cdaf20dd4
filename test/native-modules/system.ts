/** The app's configuration and state, and the splash screen. */
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

import { registerExpoModule, registerReactNativeModule } from './moduleRegistry';
import { SERVER_URL } from './network';
import createExpoConfig from '../../app.config';

const ANDROID_16_API_LEVEL = 36;

process.env.EXPO_PUBLIC_SERVER_URL = SERVER_URL;
registerExpoModule('ExponentConstants', {
  executionEnvironment: 'bare',
  manifest: JSON.stringify(createExpoConfig()),
});

export const splashScreen = registerExpoModule('ExpoSplashScreen', {
  preventAutoHideAsync: async () => true,
  hide: jest.fn(),
});

// Their libraries require them on import.
for (const name of [
  'RNMapsAirModule',
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
])
  registerReactNativeModule(name, {});

if (Platform.OS === 'android')
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(ANDROID_16_API_LEVEL);

AppState.currentState = 'active';
AppState.addEventListener = (type, listener) =>
  DeviceEventEmitter.addListener(`AppState.${type}`, listener);

export function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  DeviceEventEmitter.emit('AppState.change', state);
}
