import NetInfo from '@react-native-community/netinfo';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';

import { createAppStateLifecycle } from '../appStateLifecycle';
import { createAsyncStorageStore } from '../asyncStorageStore';
import { createExpoCryptoProvider } from '../expoCryptoProvider';
import { createExpoLocaleProvider } from '../expoLocaleProvider';
import { createNetInfoMonitor } from '../netInfoMonitor';
import { createSqliteDatabase } from '../sqliteDatabase';
import { createSystemClock } from '../systemClock';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'ja' }, { languageCode: 'en' }],
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => require('node:crypto').subtle.digest(algorithm, bytes),
}));

test('the lifecycle does not treat a system dialog as the background', () => {
  const lifecycle = createAppStateLifecycle();
  const listener = jest.fn();
  lifecycle.subscribe(listener);
  const emitState = AppState.addEventListener.mock.lastCall[1];
  const states = ['inactive', 'active', 'inactive', 'background'].map((state) => {
    AppState.currentState = state;
    emitState(state);
    return lifecycle.getState();
  });
  expect(states).toEqual(['active', 'active', 'active', 'background']);
  expect(listener.mock.calls.flat()).toEqual(['active', 'background']);
});

test('the clock runs only timeouts that are not cancelled', () => {
  jest.useFakeTimers({ now: 1000 });
  const clock = createSystemClock();
  const callTimesMs = [];
  const recordTime = () => callTimesMs.push(clock.getTimeMs());
  clock.scheduleTimeout(recordTime, 100);
  clock.scheduleTimeout(recordTime, 200)();
  jest.runAllTimers();
  jest.useRealTimers();
  expect(callTimesMs).toEqual([1100]);
});

test('the network monitor contacts no third party and reports only changes', async () => {
  const monitor = createNetInfoMonitor();
  const listener = jest.fn();
  monitor.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  [true, true, false, false, true].forEach((isConnected) => emitState({ isConnected }));
  NetInfo.fetch.mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(listener.mock.calls.flat()).toEqual([false, true]);
  expect(await monitor.isOnline()).toBe(true);
});

test('the database retries a failed open, then shares one connection', async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error('disk full')).mockResolvedValue({
    runAsync: async () => ({ changes: 2 }),
    getAllAsync: async (_sql, [id]) => [{ id }],
  });
  const database = createSqliteDatabase();
  await expect(database.executeScript('VACUUM')).rejects.toThrow('disk full');
  expect(
    await Promise.all([
      database.runStatement('DELETE FROM walks'),
      database.queryRows('SELECT ? AS id', [7]),
    ]),
  ).toEqual([undefined, [{ id: 7 }]]);
  expect(openDatabaseAsync).toHaveBeenCalledTimes(2);
});

test('the key-value store sets and removes an item', async () => {
  const store = createAsyncStorageStore();
  await store.setItem('language', 'ja');
  expect(await store.getItem('language')).toBe('ja');
  await store.removeItem('language');
  expect(await store.getItem('language')).toBeNull();
});

test('SHA-256 is zero-padded lowercase hexadecimal', async () => {
  expect(await createExpoCryptoProvider().computeSha256(Buffer.from('abc'))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test("the locale is the device's first language", () => {
  expect(createExpoLocaleProvider().getLanguageCode()).toBe('ja');
});
