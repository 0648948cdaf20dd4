/** Applies the cooldown to each triggered beacon, and delivers its message exactly once. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppAdapters } from '@/adapters';
import type { AppDatabase } from '@/database';
import type { AppNotification, NotificationService } from '@/features/notifications';
import { localizeField } from '@/i18n';
import type { PreferencesService } from '@/preferences';
import { MS_PER_MINUTE, reportError, runDetached } from '@/utils';

import {
  clampLastNotifiedTimes,
  markDelivered,
  readDeliveries,
  readLastNotifiedTimes,
  writeMatch,
} from './guidanceRepository';
import { evaluateCooldown } from '../domain/beaconRules';
import type { GuidanceDelivery } from '../domain/guidanceDelivery';
import type { MonitoredBeacon } from '../domain/monitoring';

/** After this time the walker has passed the beacon, and an alert with directions would mislead. */
const MAX_ALERT_DELAY_MS = 5 * MS_PER_MINUTE;

export interface GuidanceState {
  /** Oldest first. */
  deliveries: readonly GuidanceDelivery[];
}

interface GuidanceDispatcher {
  store: StoreApi<GuidanceState>;
  /** Loads the cooldowns, and completes each delivery that process death interrupted. */
  initialize(): Promise<void>;
  handleTrigger(beacon: MonitoredBeacon, walkId: string): void;
}

export interface DispatcherDependencies extends Pick<AppAdapters, 'clock' | 'cryptoProvider'> {
  appDatabase: AppDatabase;
  notifications: NotificationService;
  preferences: PreferencesService;
}

export function createGuidanceDispatcher({
  appDatabase,
  clock,
  cryptoProvider,
  notifications,
  preferences,
}: DispatcherDependencies): GuidanceDispatcher {
  const store = createStore<GuidanceState>(() => ({ deliveries: [] }));
  let lastNotifiedTimes = new Map<string, number>();

  function buildNotification({ id, message }: GuidanceDelivery): AppNotification {
    const { language } = preferences.store.getState();
    return {
      id,
      title: localizeField(message, 'title', language),
      body: localizeField(message, 'body', language),
      target: { screen: 'NotificationDetail', deliveryId: id },
      onDelivered: () => runDetached('markDelivered', markDelivered(appDatabase, id)),
    };
  }

  function clampFutureTimes(nowMs: number): void {
    const futureEntries = [...lastNotifiedTimes].filter(([, timeMs]) => timeMs > nowMs);
    if (futureEntries.length === 0) return;
    for (const [beaconId] of futureEntries) lastNotifiedTimes.set(beaconId, nowMs);
    runDetached('clampLastNotifiedTimes', clampLastNotifiedTimes(appDatabase, nowMs));
  }

  async function deliverMatch(beaconId: string, delivery: GuidanceDelivery): Promise<void> {
    // With full storage the message is still delivered, and the cooldown holds in memory.
    await writeMatch(appDatabase, beaconId, delivery).catch((error: unknown) =>
      reportError('writeMatch', error),
    );
    store.setState(({ deliveries }) => ({ deliveries: [...deliveries, delivery] }));
    await notifications.deliverNotification(buildNotification(delivery));
  }

  return {
    store,
    async initialize(): Promise<void> {
      lastNotifiedTimes = await readLastNotifiedTimes(appDatabase);
      clampFutureTimes(clock.getTimeMs());
      const records = await readDeliveries(appDatabase);
      store.setState({ deliveries: records.map(({ delivery }) => delivery) });
      for (const { delivery, isDelivered } of records) {
        if (isDelivered) continue;
        const isBannerOnly = clock.getTimeMs() - delivery.matchedAtMs > MAX_ALERT_DELAY_MS;
        await notifications.redeliverNotification({ ...buildNotification(delivery), isBannerOnly });
      }
    },
    handleTrigger({ id: beaconId, message }, walkId): void {
      const nowMs = clock.getTimeMs();
      const cooldown = evaluateCooldown(message, lastNotifiedTimes.get(beaconId), nowMs);
      if (cooldown === 'future') clampFutureTimes(nowMs);
      if (cooldown !== 'elapsed') return;
      // Before the write, so that the rest of a burst is inside the cooldown.
      lastNotifiedTimes.set(beaconId, nowMs);
      const delivery = { id: cryptoProvider.createUuid(), walkId, message, matchedAtMs: nowMs };
      runDetached('deliverMatch', deliverMatch(beaconId, delivery));
    },
  };
}
