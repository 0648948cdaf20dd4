/** Location and the two background tasks. */
import { AppState } from 'react-native';

import { registerExpoModule } from './moduleRegistry';
import { getPermissionResponse, grantPermission } from './permissions';

export const registeredTaskNames = new Set<string>();

const hasTask = async (taskName: string) => registeredTaskNames.has(taskName);
const unregisterTask = async (taskName: string) => void registeredTaskNames.delete(taskName);

const taskManager = registerExpoModule('ExpoTaskManager', {
  EVENT_NAME: 'TaskManager.executeTask',
  isTaskRegisteredAsync: hasTask,
  async notifyTaskFinishedAsync() {},
});

registerExpoModule('ExpoBackgroundTask', {
  getStatusAsync: async () => require('expo-background-task').BackgroundTaskStatus.Available,
  registerTaskAsync: async (taskName: string) => void registeredTaskNames.add(taskName),
  unregisterTaskAsync: unregisterTask,
});

let locationTaskName: string;

registerExpoModule('ExpoLocation', {
  getForegroundPermissionsAsync: () => getPermissionResponse('location'),
  requestForegroundPermissionsAsync: () => grantPermission('location'),
  hasServicesEnabledAsync: async () => true,
  async watchPositionImplAsync() {},
  async removeWatchAsync() {},
  async startLocationUpdatesAsync(taskName: string) {
    if (AppState.currentState !== 'active')
      throw new Error(`task "${taskName}" cannot start in the background`);
    locationTaskName = taskName;
    registeredTaskNames.add(taskName);
  },
  hasStartedLocationUpdatesAsync: hasTask,
  stopLocationUpdatesAsync: unregisterTask,
});

export function runLocationTask({ lat, lon }) {
  const coords = { latitude: lat, longitude: lon, accuracy: 8 };
  taskManager.emit(taskManager.EVENT_NAME, {
    data: { locations: [{ coords, timestamp: Date.now() }] },
    error: null,
    executionInfo: { eventId: 'location-event', taskName: locationTaskName },
  });
}
