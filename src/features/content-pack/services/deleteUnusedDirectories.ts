import { listStoredParts, readInstalledPack } from './packIndex';
import type { StorageDependencies } from './stagingArea';

/** Deletes every directory that the pack index does not refer to. */
export async function deleteUnusedDirectories({
  appDatabase,
  packFileStore,
}: StorageDependencies): Promise<void> {
  const references = [
    await readInstalledPack(appDatabase),
    ...(await listStoredParts(appDatabase)),
  ];
  const usedDirectories = new Set(references.map((reference) => reference?.directoryName));
  for (const directoryName of await packFileStore.listDirectories()) {
    if (!usedDirectories.has(directoryName)) await packFileStore.deleteDirectory(directoryName);
  }
}
