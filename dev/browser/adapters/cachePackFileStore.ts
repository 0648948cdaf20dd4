/** Stores pack files with the Cache API, in one cache for each directory at the root. */
import type { PackFileStore } from '@/adapters';

const CACHE_NAME_PREFIX = 'pack-files/';
/** Fails to decode as an image or as audio, as the URI of a missing file does on a phone. */
const MISSING_FILE_URI = 'data:,';

const CONTENT_TYPES: Record<string, string | undefined> = {
  jpeg: 'image/jpeg',
  jpg: 'image/jpeg',
  m4a: 'audio/mp4',
  mp3: 'audio/mpeg',
  png: 'image/png',
  wav: 'audio/wav',
  webp: 'image/webp',
};

function getCacheName(path: string): string {
  return CACHE_NAME_PREFIX + (path.includes('/') ? path.split('/')[0] : '');
}

function getRequestUrl(path: string): string {
  return `${location.origin}/${path.split('/').map(encodeURIComponent).join('/')}`;
}

function findFile(path: string): Promise<Response | undefined> {
  return caches.match(getRequestUrl(path), { cacheName: getCacheName(path) });
}

async function openFile(path: string): Promise<Response> {
  const response = await findFile(path);
  if (!response) throw new Error(`pack file "${path}" does not exist`);
  return response;
}

export function createCachePackFileStore(): PackFileStore {
  const objectUrls = new Map<string, string>();

  function revokeObjectUrl(path: string): void {
    const objectUrl = objectUrls.get(path);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrls.delete(path);
  }

  async function createObjectUrl(path: string): Promise<string> {
    const blob = await (await findFile(path))?.blob();
    if (!blob) return MISSING_FILE_URI;
    // A concurrent call may have created it.
    const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(blob);
    objectUrls.set(path, objectUrl);
    return objectUrl;
  }

  async function storeFile(path: string, response: Response): Promise<void> {
    const cache = await caches.open(getCacheName(path));
    await cache.put(getRequestUrl(path), response);
    revokeObjectUrl(path);
  }

  return {
    writeFile(path, bytes): Promise<void> {
      const type = CONTENT_TYPES[path.slice(path.lastIndexOf('.') + 1)];
      return storeFile(path, new Response(new Blob([bytes as Uint8Array<ArrayBuffer>], { type })));
    },
    copyFile: async (sourcePath, destinationPath) =>
      storeFile(destinationPath, await openFile(sourcePath)),
    readText: async (path) => (await openFile(path)).text(),
    hasFile: async (path) => (await findFile(path)) !== undefined,
    listDirectories: async () =>
      (await caches.keys())
        .filter((cacheName) => cacheName.startsWith(CACHE_NAME_PREFIX))
        .map((cacheName) => cacheName.slice(CACHE_NAME_PREFIX.length))
        .filter((directoryName) => directoryName !== ''),
    async deleteDirectory(path): Promise<void> {
      const pathPrefix = `${path}/`;
      for (const filePath of objectUrls.keys()) {
        if (filePath.startsWith(pathPrefix)) revokeObjectUrl(filePath);
      }
      const cacheName = getCacheName(pathPrefix);
      if (!path.includes('/')) await caches.delete(cacheName);
      if (!(await caches.has(cacheName))) return;
      const cache = await caches.open(cacheName);
      const requests = (await cache.keys()).filter(({ url }) =>
        url.startsWith(getRequestUrl(pathPrefix)),
      );
      await Promise.all(requests.map((request) => cache.delete(request)));
    },
    async getAvailableBytes(): Promise<number | null> {
      const { quota, usage = 0 } = await navigator.storage.estimate();
      return quota === undefined ? null : quota - usage;
    },
    resolveUri: (path) => objectUrls.get(path) ?? createObjectUrl(path),
  };
}
