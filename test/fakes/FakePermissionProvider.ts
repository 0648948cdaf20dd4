import type {
  PermissionName,
  PermissionProvider,
  PermissionState,
  PermissionStatus,
} from '@/adapters';

import type { FakeAppLifecycle } from './FakeAppLifecycle';

const GRANTED_STATUS: PermissionStatus = { state: 'granted', canAskAgain: true };

export class FakePermissionProvider implements PermissionProvider {
  /** What the user answers in a system dialog. */
  dialogAnswer: PermissionState = 'granted';
  readonly requestedNames: PermissionName[] = [];
  openSettingsCount = 0;
  private readonly statuses = {
    location: GRANTED_STATUS,
    bluetooth: GRANTED_STATUS,
    notifications: GRANTED_STATUS,
  };

  constructor(private readonly appLifecycle: FakeAppLifecycle) {}

  getStatus = async (name: PermissionName) => this.statuses[name];
  openSystemSettings = async () => void (this.openSettingsCount += 1);

  requestPermission = async (name: PermissionName) => {
    this.requestedNames.push(name);
    if (this.statuses[name].canAskAgain) {
      this.statuses[name] = {
        state: this.dialogAnswer,
        canAskAgain: this.dialogAnswer !== 'denied',
      };
    }
    return this.statuses[name];
  };

  /** Changes a permission in the system settings, and returns to the app. */
  setPermission(
    name: PermissionName,
    state: PermissionState,
    overrides: Partial<PermissionStatus> = {},
  ) {
    this.statuses[name] = { state, canAskAgain: state !== 'denied', ...overrides };
    this.appLifecycle.setState('active');
  }
}
