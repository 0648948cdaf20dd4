import { type Manifest, manifestSchema } from '@yamabiko/schema';

import type { AppAdapters } from '@/adapters';

import { PackInstallError } from '../domain/packInstallError';

const MANIFEST_TIMEOUT_MS = 20_000;

export async function fetchManifest(
  { configuration, httpClient }: Pick<AppAdapters, 'configuration' | 'httpClient'>,
  signal?: AbortSignal,
): Promise<Manifest> {
  const url = `${configuration.serverUrl}/pack/manifest`;
  const response = await httpClient
    .sendRequest({ method: 'GET', url, timeoutMs: MANIFEST_TIMEOUT_MS, signal })
    .catch((error: unknown) => {
      throw new PackInstallError('connection', `no response from ${url}`, error);
    });
  if (response.status !== 200)
    throw new PackInstallError('server', `${url} answered status ${response.status}`);
  try {
    return manifestSchema.parse(JSON.parse(response.bodyText));
  } catch (error) {
    throw new PackInstallError('server', `${url} did not return a manifest`, error);
  }
}
