import axios, { AxiosError } from 'axios';

import { createAxiosHttpClient } from '../axiosHttpClient';

const REQUEST = {
  method: 'POST',
  url: 'https://server.invalid/survey',
  body: { id: 'r1' },
  timeoutMs: 5000,
};

/** Replaces only axios's transport, so its serialization and cancellation still run. */
function sendRequest(transport, overrides) {
  axios.defaults.adapter = transport;
  return createAxiosHttpClient().sendRequest({ ...REQUEST, ...overrides });
}

test.each([
  ['https://server.invalid/survey', false],
  ['https://SERVER.invalid:443/survey', false],
  ['https://portal.invalid/login', true],
])(
  'a response from %s has isRedirected %s and an unparsed body',
  async (responseURL, isRedirected) => {
    const transport = jest.fn(async () => ({
      status: 503,
      headers: { 'content-type': 'application/json' },
      data: '{"a":1}',
      request: { responseURL },
    }));
    expect(await sendRequest(transport)).toEqual({
      status: 503,
      contentType: 'application/json',
      bodyText: '{"a":1}',
      isRedirected,
    });
    expect(transport.mock.lastCall[0]).toMatchObject({
      data: '{"id":"r1"}',
      timeout: 5000,
      validateStatus: null,
    });
  },
);

test.each([
  [AxiosError.ETIMEDOUT, 'timeout'],
  [AxiosError.ERR_NETWORK, 'network'],
])('maps %s to %s', async (code, reason) => {
  const transport = () => Promise.reject(new AxiosError('failed', code));
  await expect(sendRequest(transport)).rejects.toMatchObject({
    name: 'HttpTransportError',
    reason,
  });
});

test('reports an abort', async () => {
  const controller = new AbortController();
  controller.abort();
  await expect(sendRequest(jest.fn(), { signal: controller.signal })).rejects.toMatchObject({
    reason: 'aborted',
  });
});
