import type { SqlExecutor } from '@/database';

import type { Walk } from '../domain/walk';

export async function readWalk(database: SqlExecutor): Promise<Walk | null> {
  const [walk = null] = await database.queryRows<Walk>(
    `SELECT id, area_id AS areaId, started_at_ms AS startedAtMs,
       activated_at_ms AS activatedAtMs, status FROM current_walk`,
  );
  return walk;
}

export async function writeWalk(database: SqlExecutor, walk: Walk): Promise<void> {
  await database.runStatement('REPLACE INTO current_walk VALUES (1, ?, ?, ?, ?, ?)', [
    walk.id,
    walk.areaId,
    walk.startedAtMs,
    walk.activatedAtMs,
    walk.status,
  ]);
}

export async function deleteWalk(database: SqlExecutor): Promise<void> {
  await database.runStatement('DELETE FROM current_walk');
}
