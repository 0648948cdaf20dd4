import axios, { AxiosError } from 'axios';

import { type HttpClient, HttpTransportError } from '../httpClient';

function getFailureReason(error: unknown): HttpTransportError['reason'] {
  if (axios.isCancel(error)) return 'aborted';
  return axios.isAxiosError(error) && error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network';
}

/** XMLHttpRequest follows redirects silently, so the final URL is the only evidence of one. */
function hasRedirected(requestUrl: string, responseUrl: string | undefined): boolean {
  return !!responseUrl && new URL(responseUrl).href !== new URL(requestUrl).href;
}

export function createAxiosHttpClient(): HttpClient {
  const client = axios.create({
    responseType: 'text',
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  return {
    async sendRequest({ method, url, body, timeoutMs, signal }) {
      const response = await client
        .request<string>({ method, url, data: body, timeout: timeoutMs, signal })
        .catch((error: unknown) => {
          throw new HttpTransportError(getFailureReason(error), url);
        });
      return {
        status: response.status,
        contentType: String(response.headers['content-type'] ?? ''),
        bodyText: response.data,
        isRedirected: hasRedirected(url, response.request?.responseURL),
      };
    },
  };
}
