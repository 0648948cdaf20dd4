import { Mutex } from 'async-mutex';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { reportError } from '@/utils';

import type { LocationFix, LocationProvider } from '../locationProvider';

const LOCATION_TASK_NAME = 'walk-location';
const FOREGROUND_INTERVAL_MS = 2000;
const BACKGROUND_INTERVAL_MS = 5000;

/** Without `distanceInterval`, Android applies a 50 m filter at this accuracy. */
const ACCURACY_OPTIONS = { accuracy: Location.Accuracy.High, distanceInterval: 0 };

function convertLocation({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    // An unknown accuracy is negative on iOS and 0 on Android.
    accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
    timestampMs: Math.round(timestamp),
  };
}

/** Call it while the entry module loads: Expo unregisters a task that runs while undefined. */
export function createExpoLocationProvider(): LocationProvider {
  // Stopping takes two native calls, and a start between them would be undone.
  const taskMutex = new Mutex();
  let handleFixes: ((fixes: LocationFix[]) => Promise<void>) | undefined;
  // Expo destroys a headless Android runtime, and its beacon scan, 2 s after the last task run
  // ends. In a runtime that did not start the updates, each run therefore lasts until the next.
  let isHeadless = Platform.OS === 'android';
  let finishOpenRun: (() => void) | undefined;

  function waitForNextRun(): Promise<void> {
    finishOpenRun?.();
    return new Promise((resolve) => (finishOpenRun = resolve));
  }

  function releaseRuntime(): void {
    isHeadless = false;
    finishOpenRun?.();
  }

  defineTask<{ locations: Location.LocationObject[] }>(
    LOCATION_TASK_NAME,
    async ({ data, error }) => {
      if (error) reportError(LOCATION_TASK_NAME, error);
      else await handleFixes?.(data.locations.map(convertLocation));
      if (isHeadless) await waitForNextRun();
    },
  );

  return {
    hasServicesEnabled: () => Location.hasServicesEnabledAsync(),
    async watchPosition(onFix, onError) {
      const subscription = await Location.watchPositionAsync(
        {
          ...ACCURACY_OPTIONS,
          timeInterval: FOREGROUND_INTERVAL_MS,
          mayShowUserSettingsDialog: false,
        },
        (location) => onFix(convertLocation(location)),
        (reason) => onError(new Error(reason)),
      );
      return () => subscription.remove();
    },
    startBackgroundUpdates: ({ title, body }) =>
      taskMutex.runExclusive(async () => {
        await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
          ...ACCURACY_OPTIONS,
          timeInterval: BACKGROUND_INTERVAL_MS,
          activityType: Location.ActivityType.Fitness,
          // The native default is true, which lets iOS suspend the app while the device is still.
          pausesUpdatesAutomatically: false,
          showsBackgroundLocationIndicator: true,
          foregroundService: { notificationTitle: title, notificationBody: body },
        });
        releaseRuntime();
      }),
    stopBackgroundUpdates: () =>
      taskMutex.runExclusive(async () => {
        if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
          await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
        }
        releaseRuntime();
      }),
    setBackgroundFixHandler(handler) {
      handleFixes = handler;
    },
  };
}
