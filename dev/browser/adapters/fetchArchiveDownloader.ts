import { type ArchiveDownloader, ArchiveDownloadError, type ArchiveRequest } from '@/adapters';

async function downloadArchive({ url, signal, onProgress }: ArchiveRequest): Promise<Uint8Array> {
  try {
    const response = await fetch(url, { signal, cache: 'no-store' });
    if (!response.ok) throw new ArchiveDownloadError('status', url, response.status);
    let receivedBytes = 0;
    const progressStream = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller): void {
        receivedBytes += chunk.byteLength;
        onProgress(receivedBytes);
        controller.enqueue(chunk);
      },
    });
    const body = response.body?.pipeThrough(progressStream);
    return new Uint8Array(await new Response(body).arrayBuffer());
  } catch (error) {
    throw error instanceof ArchiveDownloadError
      ? error
      : new ArchiveDownloadError('network', url, error);
  }
}

export function createFetchArchiveDownloader(): ArchiveDownloader {
  return { downloadArchive };
}
