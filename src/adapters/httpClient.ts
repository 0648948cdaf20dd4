export interface HttpRequest {
  method: 'GET' | 'POST';
  url: string;
  /** Sent as JSON. */
  body?: unknown;
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  /** The Content-Type header, or an empty string. */
  contentType: string;
  bodyText: string;
  isRedirected: boolean;
}

/** A request that ended without a response. */
export class HttpTransportError extends Error {
  constructor(
    readonly reason: 'timeout' | 'network' | 'aborted',
    url: string,
  ) {
    super(`request to ${url} ended without a response: ${reason}`);
    this.name = 'HttpTransportError';
  }
}

export interface HttpClient {
  /** Resolves for every HTTP status, and otherwise rejects with `HttpTransportError`. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
}
