import type { Manifest } from '@yamabiko/schema';

import { getPackDirectoryName, type StoredPart } from './installPlan';
import type { PackCatalog } from './packCatalog';
import type { PackFailureReason } from './packInstallError';

export interface InstalledPack {
  directoryName: string;
  version: number;
  sizeMb: number;
  downloadedAtMs: number;
}

export interface InstallProgress {
  /** `copying` takes the unchanged parts from the installed pack. */
  phase: 'connecting' | 'downloading' | 'copying';
  completedBytes: number;
  totalBytes: number;
}

export interface ContentPackState {
  catalog: PackCatalog | null;
  installedPack: InstalledPack | null;
  /** The parts of the installed pack and of unfinished downloads. */
  storedParts: readonly StoredPart[];
  /** The manifest that the server last returned. */
  remoteManifest: Manifest | null;
  progress: InstallProgress | null;
  failureReason: PackFailureReason | null;
}

export type PackStatus = 'none' | 'downloading' | 'ready' | 'updateAvailable' | 'error';

/** Any difference in `version` or `sha256` counts, so that a rollback also reaches the phone. */
export function isManifestInstalled(manifest: Manifest, pack: InstalledPack | null): boolean {
  return getPackDirectoryName(manifest) === pack?.directoryName;
}

export function getPackStatus({
  installedPack,
  remoteManifest,
  progress,
  failureReason,
}: ContentPackState): PackStatus {
  if (progress) return 'downloading';
  if (failureReason) return 'error';
  if (!installedPack) return 'none';
  return !remoteManifest || isManifestInstalled(remoteManifest, installedPack)
    ? 'ready'
    : 'updateAvailable';
}
