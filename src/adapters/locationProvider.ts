import type { Coordinate } from '@yamabiko/schema';

import type { Unsubscribe } from './subscription';

export interface LocationFix extends Coordinate {
  /** The horizontal accuracy radius, or null when the device reports none. */
  accuracyM: number | null;
  timestampMs: number;
}

/** The text of Android's foreground-service notification. */
export interface ForegroundServiceText {
  title: string;
  body: string;
}

export interface LocationProvider {
  /** The device-wide switch, which is separate from the app's permission. */
  hasServicesEnabled(): Promise<boolean>;
  /** Delivers fixes while the app is in the foreground. */
  watchPosition(
    onFix: (fix: LocationFix) => void,
    onError: (error: Error) => void,
  ): Promise<Unsubscribe>;
  /** Keeps the process running. It must be called in the foreground, and outlives the process. */
  startBackgroundUpdates(text: ForegroundServiceText): Promise<void>;
  /** Has no effect when background updates are not running. */
  stopBackgroundUpdates(): Promise<void>;
  /** Set it synchronously at start-up: the OS can deliver a batch to a process that has just launched. */
  setBackgroundFixHandler(handler: (fixes: LocationFix[]) => Promise<void>): void;
}
