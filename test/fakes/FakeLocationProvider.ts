import type { Coordinate } from '@yamabiko/schema';

import type { AppLifecycle, Clock, LocationFix, LocationProvider } from '@/adapters';

import { flushPromises } from './FakeClock';
import { ListenerSet } from './ListenerSet';

export class FakeLocationProvider implements LocationProvider {
  areServicesEnabled = true;
  /** Background updates outlive the process. */
  isUpdatingInBackground = false;
  readonly watchers = new ListenerSet<LocationFix>();
  private backgroundFixHandler?: (fixes: LocationFix[]) => Promise<void>;

  constructor(
    private readonly clock: Clock,
    private readonly appLifecycle: AppLifecycle,
  ) {}

  hasServicesEnabled = async () => this.areServicesEnabled;
  watchPosition: LocationProvider['watchPosition'] = async (onFix) =>
    this.watchers.addListener(onFix);
  startBackgroundUpdates = async () => {
    if (this.appLifecycle.getState() !== 'active')
      throw new Error('startBackgroundUpdates was called while the app is in the background');
    this.isUpdatingInBackground = true;
  };
  stopBackgroundUpdates = async () => void (this.isUpdatingInBackground = false);
  setBackgroundFixHandler: LocationProvider['setBackgroundFixHandler'] = (handler) =>
    void (this.backgroundFixHandler = handler);

  async emitFix({
    lat,
    lon,
    accuracyM = 8,
    timestampMs = this.clock.getTimeMs(),
  }: Coordinate & Partial<LocationFix>) {
    const fix = { lat, lon, accuracyM, timestampMs };
    if (this.appLifecycle.getState() === 'active') this.watchers.emitValue(fix);
    if (this.isUpdatingInBackground) await this.backgroundFixHandler?.([fix]);
    await flushPromises();
  }

  terminateProcess() {
    this.watchers.removeListeners();
    this.backgroundFixHandler = undefined;
  }
}
