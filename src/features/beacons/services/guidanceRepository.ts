import type { AppDatabase, SqlExecutor } from '@/database';

import type { GuidanceDelivery } from '../domain/guidanceDelivery';

/** Deliveries of earlier walks are kept only so that their notifications still open. */
const RETAINED_DELIVERY_COUNT = 100;

interface DeliveryRow extends Omit<GuidanceDelivery, 'message'> {
  messageJson: string;
  isDelivered: 0 | 1;
}

export async function readLastNotifiedTimes(database: SqlExecutor): Promise<Map<string, number>> {
  const rows = await database.queryRows<{ beaconId: string; timeMs: number }>(
    'SELECT beacon_id AS beaconId, last_notified_at_ms AS timeMs FROM beacon_hits',
  );
  return new Map(rows.map(({ beaconId, timeMs }) => [beaconId, timeMs]));
}

export async function clampLastNotifiedTimes(database: SqlExecutor, nowMs: number): Promise<void> {
  await database.runStatement(
    'UPDATE beacon_hits SET last_notified_at_ms = MIN(last_notified_at_ms, ?)',
    [nowMs],
  );
}

/** Oldest first. */
export async function readDeliveries(
  database: SqlExecutor,
): Promise<{ delivery: GuidanceDelivery; isDelivered: boolean }[]> {
  const rows = await database.queryRows<DeliveryRow>(
    `SELECT id, walk_id AS walkId, message_json AS messageJson, matched_at_ms AS matchedAtMs,
       is_delivered AS isDelivered FROM guidance_deliveries ORDER BY rowid`,
  );
  return rows.map(({ messageJson, isDelivered, ...fields }) => ({
    delivery: { ...fields, message: JSON.parse(messageJson) },
    isDelivered: isDelivered === 1,
  }));
}

/** Starts the beacon's cooldown and queues the delivery atomically. */
export function writeMatch(
  database: AppDatabase,
  beaconId: string,
  { id, walkId, message, matchedAtMs }: GuidanceDelivery,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement('REPLACE INTO beacon_hits VALUES (?, ?)', [
      beaconId,
      matchedAtMs,
    ]);
    await transaction.runStatement(
      'INSERT INTO guidance_deliveries (id, walk_id, message_json, matched_at_ms) VALUES (?, ?, ?, ?)',
      [id, walkId, JSON.stringify(message), matchedAtMs],
    );
    await transaction.runStatement(
      'DELETE FROM guidance_deliveries WHERE walk_id != ? AND rowid <= last_insert_rowid() - ?',
      [walkId, RETAINED_DELIVERY_COUNT],
    );
  });
}

export async function markDelivered(database: SqlExecutor, deliveryId: string): Promise<void> {
  await database.runStatement('UPDATE guidance_deliveries SET is_delivered = 1 WHERE id = ?', [
    deliveryId,
  ]);
}
