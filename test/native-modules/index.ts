/** The native side of a phone. Import it before any library that uses a native module. */
import './network';
import './storage';

export { setAppState, splashScreen } from './system';
export { audioPlayers } from './audio';
export { registeredTaskNames, runLocationTask } from './backgroundTasks';
export { emitAdvertisement, isScanning } from './beacons';
export { presentedNotifications, tapLatestNotification } from './notifications';
export { grantedPermissions } from './permissions';
