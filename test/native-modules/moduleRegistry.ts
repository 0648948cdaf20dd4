/** Replaces native modules beneath the libraries, so that each library's JavaScript still runs. */
import { NativeModules } from 'react-native';

const expoModulesCore = require('expo-modules-core');

/** Without `ExpoGo`, libraries behave as they do in the app's own build. */
const expoModules = new Map<string, object | null>([['ExpoGo', null]]);

for (const methodName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const requirePresetModule = expoModulesCore[methodName];
  expoModulesCore[methodName] = (name: string) =>
    expoModules.has(name) ? expoModules.get(name) : requirePresetModule(name);
}

/** The returned module sends an event with `emit`. */
export function registerExpoModule<Members extends object>(name: string, members: Members) {
  const nativeModule = Object.assign(new expoModulesCore.NativeModule(), members, {
    __expo_module_name__: name,
  });
  expoModules.set(name, nativeModule);
  return nativeModule;
}

/** The module's events go through `DeviceEventEmitter`. */
export function registerReactNativeModule(name: string, members: object) {
  Object.defineProperty(NativeModules, name, {
    configurable: true,
    value: { addListener() {}, removeListeners() {}, ...members },
  });
}
