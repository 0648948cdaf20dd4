/** The database row that names the installed pack. Writing it is the commit point of an install. */
import type { SqlExecutor } from '@/database';

import type { InstalledPack } from '../domain/packStatus';

export async function readInstalledPack(database: SqlExecutor): Promise<InstalledPack | null> {
  const [installedPack] = await database.queryRows<InstalledPack>(
    `SELECT directory_name AS directoryName, version, sha256, size_mb AS sizeMb,
       downloaded_at_ms AS downloadedAtMs FROM installed_pack`,
  );
  return installedPack ?? null;
}

export async function writeInstalledPack(
  database: SqlExecutor,
  pack: InstalledPack,
): Promise<void> {
  await database.runStatement('REPLACE INTO installed_pack VALUES (1, ?, ?, ?, ?, ?)', [
    pack.directoryName,
    pack.version,
    pack.sha256,
    pack.sizeMb,
    pack.downloadedAtMs,
  ]);
}

export async function deleteInstalledPack(database: SqlExecutor): Promise<void> {
  await database.runStatement('DELETE FROM installed_pack');
}
