/** Downloads, unpacks and validates a pack in a staging directory. */
import {
  isPackPath,
  listMediaPaths,
  type Manifest,
  type PackContent,
  packContentSchema,
} from '@yamabiko/schema';
import JSZip from 'jszip';

import { type AppAdapters, ArchiveDownloadError } from '@/adapters';

import { readPackContent } from './readPackContent';
import { PackInstallError } from '../domain/packInstallError';

export type StagingDependencies = Pick<
  AppAdapters,
  'archiveDownloader' | 'configuration' | 'cryptoProvider' | 'packFileStore'
>;

interface StagingRequest {
  manifest: Manifest;
  stagingDirectory: string;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

export async function stagePack(
  { archiveDownloader, configuration, cryptoProvider, packFileStore }: StagingDependencies,
  { manifest, stagingDirectory, signal, onProgress }: StagingRequest,
): Promise<PackContent> {
  const entryPaths = new Set<string>();
  let completedBytes = 0;
  try {
    for (const { url, sha256 } of manifest.parts ?? [manifest]) {
      const bytes = await archiveDownloader.downloadArchive({
        url: url.startsWith('/') ? configuration.serverUrl + url : url,
        signal,
        onProgress: (receivedBytes) => onProgress(completedBytes + receivedBytes),
      });
      if (sha256 && (await cryptoProvider.computeSha256(bytes)) !== sha256)
        throw new Error(`sha256 mismatch for ${url}`);
      for (const entry of (await JSZip.loadAsync(bytes)).file(/./)) {
        if (!isPackPath(entry.name)) throw new Error(`entry path ${entry.name} leaves the pack`);
        await packFileStore
          .writeFile(`${stagingDirectory}/${entry.name}`, await entry.async('uint8array'))
          .catch((error: unknown) => {
            throw new PackInstallError('storage', `cannot write ${entry.name}`, error);
          });
        entryPaths.add(entry.name);
      }
      completedBytes += bytes.length;
    }
    const content = packContentSchema.parse(await readPackContent(packFileStore, stagingDirectory));
    const missingPath = listMediaPaths(content).find((path) => !entryPaths.has(path));
    if (missingPath) throw new Error(`media file ${missingPath} is missing`);
    return content;
  } catch (error) {
    if (error instanceof PackInstallError) throw error;
    if (error instanceof ArchiveDownloadError)
      throw new PackInstallError(
        error.reason === 'status' ? 'server' : 'connection',
        error.message,
        error,
      );
    throw new PackInstallError('invalidPack', `pack version ${manifest.version} is invalid`, error);
  }
}
