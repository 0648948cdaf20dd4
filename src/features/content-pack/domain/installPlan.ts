/** Decides which archives of a manifest are downloaded, and which are already on the device. */
import { BYTES_PER_MB, type Manifest, sumSizeBytes } from '@yamabiko/schema';

import { groupByKey } from '@/utils';

/** A part whose entries are all unpacked in `directoryName`. */
export interface StoredPart {
  directoryName: string;
  sha256: string;
}

export interface PlannedArchive {
  url: string;
  sizeBytes: number;
  sha256?: string;
  /** Undefined when the archive must be downloaded. */
  storedPart?: StoredPart;
  /** True when the installed pack has it, so it is no part of the download's size. */
  isInstalled: boolean;
}

export interface InstallPlan {
  stagingDirectory: string;
  archives: PlannedArchive[];
  remainingDownloadBytes: number;
  requiredSpaceBytes: number;
}

/** Allows for block rounding and for the JSON, which is compressed in its archive. */
const SPACE_MARGIN_FACTOR = 1.1;

/** Identifies a published pack, so that an interrupted install resumes in the same directory. */
export function getPackDirectoryName({ version, sha256 }: Manifest): string {
  return sha256 ? `v${version}-${sha256.slice(0, 16)}` : `v${version}`;
}

export function planInstall(
  manifest: Manifest,
  storedParts: readonly StoredPart[],
  installedDirectory: string | undefined,
): InstallPlan {
  const stagingDirectory = getPackDirectoryName(manifest);
  const wholePack = {
    url: manifest.url,
    sha256: manifest.sha256,
    sizeBytes: Math.round(manifest.sizeMb * BYTES_PER_MB),
  };
  const partsByHash = groupByKey<StoredPart, string | undefined>(
    storedParts,
    (part) => part.sha256,
  );
  const archives = (manifest.parts ?? [wholePack]).map((archive): PlannedArchive => {
    const copies = partsByHash.get(archive.sha256) ?? [];
    return {
      ...archive,
      storedPart: copies.find((part) => part.directoryName === stagingDirectory) ?? copies[0],
      isInstalled: copies.some((part) => part.directoryName === installedDirectory),
    };
  });
  const downloads = archives.filter(({ storedPart }) => !storedPart);
  const unstagedBytes = sumSizeBytes(
    archives.filter(({ storedPart }) => storedPart?.directoryName !== stagingDirectory),
  );
  const temporaryFileBytes = downloads.reduce((max, { sizeBytes }) => Math.max(max, sizeBytes), 0);
  return {
    stagingDirectory,
    archives,
    remainingDownloadBytes: sumSizeBytes(downloads),
    requiredSpaceBytes: Math.round((unstagedBytes + temporaryFileBytes) * SPACE_MARGIN_FACTOR),
  };
}
