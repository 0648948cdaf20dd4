import {
  type ArchiveDownloader,
  ArchiveDownloadError,
  type ArchiveRequest,
  type HttpResponse,
  type NetworkMonitor,
} from '@/adapters';

import { buildPublishedPack } from '../../dev/pack-server';

/** Serves the fixed pack from memory until a test publishes another. */
export class FakePackServer implements ArchiveDownloader {
  readonly requestedPaths: string[] = [];
  private publishedPack?: ReturnType<typeof buildPublishedPack>;

  constructor(private readonly networkMonitor: NetworkMonitor) {}

  publishPack(options: Parameters<typeof buildPublishedPack>[0]) {
    return (this.publishedPack = buildPublishedPack(options));
  }

  getPublishedPack() {
    return this.publishedPack ?? this.publishPack({});
  }

  handleManifestRequest = async (): Promise<HttpResponse> => ({
    status: 200,
    contentType: 'application/json',
    bodyText: JSON.stringify((await this.getPublishedPack()).manifest),
    isRedirected: false,
  });

  downloadArchive = async ({ url, signal, onProgress }: ArchiveRequest) => {
    if (signal.aborted || !(await this.networkMonitor.isOnline()))
      throw new ArchiveDownloadError('network', url);
    const path = url.slice(url.indexOf('/pack/'));
    this.requestedPaths.push(path);
    const bytes = (await this.getPublishedPack()).archives.get(path);
    if (!bytes) throw new ArchiveDownloadError('status', url);
    onProgress(bytes.length);
    return bytes;
  };
}
