/** Scans during a walk, and turns beacon hits into notifications. */
import type { Beacon, BeaconMessage } from '@yamabiko/schema';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppAdapters, BeaconAdvertisement } from '@/adapters';
import type { AppDatabase } from '@/database';
import type { ContentPackService } from '@/features/content-pack';
import type { NotificationService } from '@/features/notifications';
import type { PermissionService } from '@/features/permissions';
import type { WalkService } from '@/features/walk';
import { localizeField } from '@/i18n';
import type { PreferencesService } from '@/preferences';
import { runDetached } from '@/utils';

import { hasCooldownElapsed, isAtTriggerStrength } from '../domain/beaconRules';

export interface GuidanceDelivery {
  id: string;
  walkId: string;
  message: BeaconMessage;
  matchedAtMs: number;
}

export interface GuidanceService {
  store: StoreApi<{ deliveries: readonly GuidanceDelivery[] }>;
  initialize(): Promise<void>;
}

interface GuidanceDependencies extends Pick<
  AppAdapters,
  'beaconScanner' | 'clock' | 'cryptoProvider'
> {
  appDatabase: AppDatabase;
  contentPack: ContentPackService;
  notifications: NotificationService;
  permissions: PermissionService;
  preferences: PreferencesService;
  walks: WalkService;
}

export function createGuidanceService(dependencies: GuidanceDependencies): GuidanceService {
  const {
    appDatabase,
    beaconScanner,
    clock,
    contentPack,
    cryptoProvider,
    notifications,
    permissions,
    preferences,
    walks,
  } = dependencies;
  const store: GuidanceService['store'] = createStore(() => ({
    deliveries: [] as readonly GuidanceDelivery[],
  }));
  const lastNotifiedTimes = new Map<string, number>();
  let monitoredBeacons: readonly Beacon[] | undefined;

  function reconcileScan(): void {
    const { walk } = walks.store.getState();
    const { bluetooth, location } = permissions.store.getState();
    const isEnabled =
      preferences.store.getState().beaconNotifications &&
      bluetooth.state === 'granted' &&
      location.state === 'granted';
    const beacons =
      isEnabled && walk?.status === 'active'
        ? contentPack.store.getState().catalog?.listAreaBeacons(walk.areaId)
        : undefined;
    if (beacons === monitoredBeacons) return;
    monitoredBeacons = beacons;
    const uuids = [...new Set(beacons?.map(({ uuid }) => uuid.toLowerCase()))];
    runDetached(
      'reconcileScan',
      uuids.length > 0 ? beaconScanner.startScan(uuids) : beaconScanner.stopScan(),
    );
  }

  async function handleAdvertisement({
    uuid,
    major,
    minor,
    rssi,
  }: BeaconAdvertisement): Promise<void> {
    walks.enforceTimeLimit();
    const beacon = monitoredBeacons?.find(
      (candidate) =>
        candidate.major === major &&
        candidate.minor === minor &&
        candidate.uuid.toLowerCase() === uuid,
    );
    const message = beacon && contentPack.store.getState().catalog?.getMessage(beacon.messageId);
    const { walk } = walks.store.getState();
    const matchedAtMs = clock.getTimeMs();
    if (!walk || !message || !isAtTriggerStrength(beacon, rssi)) return;
    if (!hasCooldownElapsed(message, lastNotifiedTimes.get(beacon.id), matchedAtMs)) return;
    lastNotifiedTimes.set(beacon.id, matchedAtMs);
    const id = cryptoProvider.createUuid();
    await appDatabase.runTransaction(async (transaction) => {
      await transaction.runStatement('REPLACE INTO beacon_hits VALUES (?, ?)', [
        beacon.id,
        matchedAtMs,
      ]);
      await transaction.runStatement('INSERT INTO guidance_deliveries VALUES (?, ?, ?, ?)', [
        id,
        walk.id,
        JSON.stringify(message),
        matchedAtMs,
      ]);
    });
    store.setState(({ deliveries }) => ({
      deliveries: [...deliveries, { id, walkId: walk.id, message, matchedAtMs }],
    }));
    const { language } = preferences.store.getState();
    await notifications.deliverNotification({
      id,
      title: localizeField(message, 'title', language),
      body: localizeField(message, 'body', language),
      target: { screen: 'NotificationDetail', deliveryId: id },
    });
  }

  return {
    store,
    async initialize(): Promise<void> {
      const hits = await appDatabase.queryRows<{ beacon_id: string; last_notified_at_ms: number }>(
        'SELECT * FROM beacon_hits',
      );
      for (const hit of hits) lastNotifiedTimes.set(hit.beacon_id, hit.last_notified_at_ms);
      const rows = await appDatabase.queryRows<{
        id: string;
        walk_id: string;
        message_json: string;
        matched_at_ms: number;
      }>('SELECT * FROM guidance_deliveries');
      store.setState({
        deliveries: rows.map((row) => ({
          id: row.id,
          walkId: row.walk_id,
          message: JSON.parse(row.message_json),
          matchedAtMs: row.matched_at_ms,
        })),
      });
      for (const service of [contentPack, permissions, preferences, walks])
        service.store.subscribe(reconcileScan);
      beaconScanner.subscribeToAdvertisements((advertisement) =>
        runDetached('handleAdvertisement', handleAdvertisement(advertisement)),
      );
      reconcileScan();
    },
  };
}
