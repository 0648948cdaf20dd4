/** The database rows that name the installed pack and each completely unpacked part. */
import type { AppDatabase, SqlExecutor } from '@/database';

import type { StoredPart } from '../domain/installPlan';
import type { InstalledPack } from '../domain/packStatus';

export interface PartContents {
  entryPaths: string[];
  unpackedSizeBytes: number;
}

export async function readInstalledPack(database: SqlExecutor): Promise<InstalledPack | null> {
  const [installedPack] = await database.queryRows<InstalledPack>(
    `SELECT directory_name AS directoryName, version, size_mb AS sizeMb,
       downloaded_at_ms AS downloadedAtMs FROM installed_pack`,
  );
  return installedPack ?? null;
}

/** The commit point of an install. Afterwards the index refers to no other directory. */
export function commitInstalledPack(database: AppDatabase, pack: InstalledPack): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement('REPLACE INTO installed_pack VALUES (1, ?, ?, ?, ?)', [
      pack.directoryName,
      pack.version,
      pack.sizeMb,
      pack.downloadedAtMs,
    ]);
    await deleteStagedParts(transaction);
  });
}

export function clearPackIndex(database: AppDatabase): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement('DELETE FROM installed_pack');
    await deleteStagedParts(transaction);
  });
}

/** Deletes the parts of every directory except the installed pack's and `retainedDirectories`. */
export async function deleteStagedParts(
  database: SqlExecutor,
  retainedDirectories: string[] = [],
): Promise<void> {
  await database.runStatement(
    `DELETE FROM pack_parts WHERE directory_name NOT IN (SELECT directory_name FROM installed_pack)
       AND directory_name NOT IN (${retainedDirectories.map(() => '?').join(', ')})`,
    retainedDirectories,
  );
}

export function listStoredParts(database: SqlExecutor): Promise<StoredPart[]> {
  return database.queryRows('SELECT directory_name AS directoryName, sha256 FROM pack_parts');
}

export async function readPartContents(
  database: SqlExecutor,
  { directoryName, sha256 }: StoredPart,
): Promise<PartContents> {
  const [row] = await database.queryRows<{ entry_paths_json: string; unpacked_size_bytes: number }>(
    'SELECT * FROM pack_parts WHERE directory_name = ? AND sha256 = ?',
    [directoryName, sha256],
  );
  return {
    entryPaths: JSON.parse(row.entry_paths_json),
    unpackedSizeBytes: row.unpacked_size_bytes,
  };
}

export async function writeStoredPart(
  database: SqlExecutor,
  { directoryName, sha256 }: StoredPart,
  { entryPaths, unpackedSizeBytes }: PartContents,
): Promise<void> {
  await database.runStatement('REPLACE INTO pack_parts VALUES (?, ?, ?, ?)', [
    directoryName,
    sha256,
    unpackedSizeBytes,
    JSON.stringify(entryPaths),
  ]);
}
