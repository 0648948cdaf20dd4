/** Fills a staging directory part by part, and keeps the pack within its limits. */
import { isPackPath, sumSizeBytes } from '@yamabiko/schema';

import type { PackFileStore } from '@/adapters';
import type { AppDatabase } from '@/database';

import { type PartContents, readPartContents, writeStoredPart } from './packIndex';
import type { TimeSlicer } from './timeSlicer';
import { listArchiveEntries } from './zipReader';
import type { StoredPart } from '../domain/installPlan';
import { assertWithinLimits, PackInstallError } from '../domain/packInstallError';

export interface StorageDependencies {
  appDatabase: AppDatabase;
  packFileStore: PackFileStore;
}

interface StagingArea {
  hasEntry(path: string): boolean;
  /** `sha256` is the verified hash of `bytes`. Without one, the part cannot be reused. */
  unpackArchive(bytes: Uint8Array, sha256: string | undefined): Promise<void>;
  /** Resolves to false when a file of the part is missing, so that it must be downloaded. */
  reusePart(part: StoredPart): Promise<boolean>;
}

export function createStagingArea(
  { appDatabase, packFileStore }: StorageDependencies,
  directoryName: string,
  timeSlicer: TimeSlicer,
): StagingArea {
  const stagedPaths = new Set<string>();
  let packSizeBytes = 0;

  function registerContents({ entryPaths, unpackedSizeBytes }: PartContents): void {
    packSizeBytes += unpackedSizeBytes;
    assertWithinLimits({
      packSizeBytes,
      archiveSizeBytes: unpackedSizeBytes,
      fileCount: stagedPaths.size + entryPaths.length,
    });
    for (const path of entryPaths) {
      if (!isPackPath(path))
        throw new PackInstallError('unsafePath', `entry path "${path}" is not a path in the pack`);
      if (stagedPaths.has(path))
        throw new PackInstallError('invalidContent', `entry path "${path}" is in two parts`);
      stagedPaths.add(path);
    }
  }

  return {
    hasEntry: (path) => stagedPaths.has(path),

    async unpackArchive(bytes, sha256): Promise<void> {
      await timeSlicer.yieldIfNeeded();
      const entries = await listArchiveEntries(bytes, { timeSlicer, shouldVerifyCrc: !sha256 });
      const contents = {
        entryPaths: entries.map(({ path }) => path),
        unpackedSizeBytes: sumSizeBytes(entries),
      };
      registerContents(contents);
      for (const entry of entries) {
        await timeSlicer.yieldIfNeeded();
        await packFileStore.writeFile(`${directoryName}/${entry.path}`, await entry.readBytes());
      }
      if (sha256) await writeStoredPart(appDatabase, { directoryName, sha256 }, contents);
    },

    async reusePart(part): Promise<boolean> {
      const contents = await readPartContents(appDatabase, part);
      const isStaged = part.directoryName === directoryName;
      for (const path of contents.entryPaths) {
        await timeSlicer.yieldIfNeeded();
        const sourcePath = `${part.directoryName}/${path}`;
        if (!(await packFileStore.hasFile(sourcePath))) return false;
        if (!isStaged) await packFileStore.copyFile(sourcePath, `${directoryName}/${path}`);
      }
      registerContents(contents);
      if (!isStaged) await writeStoredPart(appDatabase, { ...part, directoryName }, contents);
      return true;
    },
  };
}
