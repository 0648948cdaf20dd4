import type { Manifest } from '@yamabiko/schema';

import type { PackCatalog } from './packCatalog';
import type { PackFailureReason } from './packInstallError';

export interface InstalledPack {
  directoryName: string;
  version: number;
  sha256: string | null;
  sizeMb: number;
  downloadedAtMs: number;
}

export interface DownloadProgress {
  receivedBytes: number;
  totalBytes: number;
}

export interface ContentPackState {
  catalog: PackCatalog | null;
  installedPack: InstalledPack | null;
  /** The manifest that the server last returned. */
  remoteManifest: Manifest | null;
  progress: DownloadProgress | null;
  failureReason: PackFailureReason | null;
}

export type PackStatus = 'none' | 'downloading' | 'ready' | 'updateAvailable' | 'error';

export function getPackStatus({
  installedPack,
  remoteManifest,
  progress,
  failureReason,
}: ContentPackState): PackStatus {
  if (progress) return 'downloading';
  if (failureReason) return 'error';
  if (!installedPack) return 'none';
  // Any difference counts, so that a rollback on the server also reaches the phone.
  const isCurrent =
    !remoteManifest ||
    (remoteManifest.version === installedPack.version &&
      (remoteManifest.sha256 ?? null) === installedPack.sha256);
  return isCurrent ? 'ready' : 'updateAvailable';
}
