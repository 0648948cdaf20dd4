export interface ArchiveRequest {
  url: string;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

/** `status` is a response outside 2xx; `network` is any other failure, an abort included. */
export class ArchiveDownloadError extends Error {
  constructor(
    readonly reason: 'status' | 'network',
    url: string,
    cause?: unknown,
  ) {
    super(`download of ${url} failed: ${reason}`, { cause });
    this.name = 'ArchiveDownloadError';
  }
}

export interface ArchiveDownloader {
  /** Rejects with `ArchiveDownloadError`. It has no timeout and leaves no temporary file. */
  downloadArchive(request: ArchiveRequest): Promise<Uint8Array>;
}
