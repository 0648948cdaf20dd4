/** Downloads one archive, with an idle timeout, a size limit and its sha256 check. */
import { PACK_LIMITS } from '@yamabiko/schema';

import { type AppAdapters, ArchiveDownloadError, type Unsubscribe } from '@/adapters';

import type { PlannedArchive } from '../domain/installPlan';
import { type PackFailureReason, PackInstallError } from '../domain/packInstallError';

export type FetchDependencies = Pick<
  AppAdapters,
  'archiveDownloader' | 'clock' | 'configuration' | 'cryptoProvider'
>;

interface FetchOptions {
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

export const IDLE_TIMEOUT_MS = 30_000;

const FAILURE_REASONS: Record<ArchiveDownloadError['reason'], PackFailureReason> = {
  network: 'connection',
  status: 'server',
  storage: 'storage',
  timeout: 'timeout',
};

/** A path from the root keeps the path prefix of `serverUrl`; any other is relative to the manifest. */
function resolveArchiveUrl(serverUrl: string, url: string): string {
  if (/^https?:\/\//i.test(url)) return url;
  return url.startsWith('/') ? serverUrl + url : `${serverUrl}/pack/${url}`;
}

/** Rejects as soon as it aborts the transfer, without waiting for the downloader to settle. */
function downloadBytes(
  { archiveDownloader, clock }: FetchDependencies,
  url: string,
  { signal, onProgress }: FetchOptions,
): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const transferController = new AbortController();
    let cancelIdleTimeout: Unsubscribe | undefined;
    let isSettled = false;

    function stopMonitoring(): void {
      isSettled = true;
      cancelIdleTimeout?.();
      signal.removeEventListener('abort', handleCancellation);
    }

    function failTransfer(error: unknown): void {
      stopMonitoring();
      reject(
        error instanceof ArchiveDownloadError
          ? new PackInstallError(FAILURE_REASONS[error.reason], error.message, error)
          : error,
      );
      transferController.abort();
    }

    function handleCancellation(): void {
      failTransfer(new Error(`download of ${url} was cancelled`));
    }

    function handleProgress(receivedBytes: number): void {
      if (isSettled) return;
      if (receivedBytes > PACK_LIMITS.archiveSizeBytes) {
        const message = `${url} exceeds ${PACK_LIMITS.archiveSizeBytes} bytes`;
        return failTransfer(new PackInstallError('limitExceeded', message));
      }
      cancelIdleTimeout?.();
      cancelIdleTimeout = clock.scheduleTimeout(
        () => failTransfer(new ArchiveDownloadError('timeout', url)),
        IDLE_TIMEOUT_MS,
      );
      onProgress(receivedBytes);
    }

    if (signal.aborted) return handleCancellation();
    signal.addEventListener('abort', handleCancellation);
    handleProgress(0);
    archiveDownloader
      .downloadArchive({ url, signal: transferController.signal, onProgress: handleProgress })
      .then((bytes) => {
        stopMonitoring();
        resolve(bytes);
      }, failTransfer);
  });
}

export async function fetchArchive(
  dependencies: FetchDependencies,
  archive: PlannedArchive,
  options: FetchOptions,
): Promise<Uint8Array> {
  const url = resolveArchiveUrl(dependencies.configuration.serverUrl, archive.url);
  const bytes = await downloadBytes(dependencies, url, options);
  const sha256 = archive.sha256 && (await dependencies.cryptoProvider.computeSha256(bytes));
  if (sha256 !== archive.sha256) {
    throw new PackInstallError(
      'corruptArchive',
      `sha256 mismatch for ${url}: expected ${archive.sha256}, received ${sha256}`,
    );
  }
  return bytes;
}
