import { type Manifest, manifestSchema } from '@yamabiko/schema';

import { type AppAdapters, HttpTransportError } from '@/adapters';

import { assertSupportedFormat, PackInstallError } from '../domain/packInstallError';

const MANIFEST_TIMEOUT_MS = 20_000;
const STATUS_NETWORK_AUTHENTICATION_REQUIRED = 511;

function parseManifest(bodyText: string): Manifest {
  try {
    const document: unknown = JSON.parse(bodyText);
    assertSupportedFormat(document);
    return manifestSchema.parse(document);
  } catch (error) {
    if (error instanceof PackInstallError) throw error;
    throw new PackInstallError('server', 'the response body is not a manifest', error);
  }
}

export async function fetchManifest(
  { configuration, httpClient }: Pick<AppAdapters, 'configuration' | 'httpClient'>,
  signal?: AbortSignal,
): Promise<Manifest> {
  const url = `${configuration.serverUrl}/pack/manifest`;
  const { status, bodyText } = await httpClient
    .sendRequest({ method: 'GET', url, timeoutMs: MANIFEST_TIMEOUT_MS, signal })
    .catch((error: unknown) => {
      const isTimeout = error instanceof HttpTransportError && error.reason === 'timeout';
      throw new PackInstallError(
        isTimeout ? 'timeout' : 'connection',
        `no response from ${url}`,
        error,
      );
    });
  const isHtmlPage = status === 200 && bodyText.trimStart().startsWith('<');
  if (isHtmlPage || status === STATUS_NETWORK_AUTHENTICATION_REQUIRED) {
    throw new PackInstallError('captivePortal', `${url} answered with an HTML page`);
  }
  if (status !== 200) {
    const reason = status === 404 ? 'notPublished' : 'server';
    throw new PackInstallError(reason, `${url} answered status ${status}`);
  }
  return parseManifest(bodyText);
}
