export interface ArchiveRequest {
  url: string;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

/**
 * `status` is a response outside 2xx, `storage` a failure to write or read the temporary file,
 * `timeout` an idle connection, and `network` any other failure, an abort included.
 */
export class ArchiveDownloadError extends Error {
  constructor(
    readonly reason: 'status' | 'storage' | 'timeout' | 'network',
    url: string,
    cause?: unknown,
  ) {
    super(`download of ${url} failed: ${reason}`, { cause });
    this.name = 'ArchiveDownloadError';
  }
}

export interface ArchiveDownloader {
  /** Rejects with `ArchiveDownloadError`. It guarantees no timeout, and leaves no temporary file. */
  downloadArchive(request: ArchiveRequest): Promise<Uint8Array>;
}
