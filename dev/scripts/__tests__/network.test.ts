import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect, it } from 'vitest';

import { resolveFreePort } from '../network';

it('names a port in use and its variable, and accepts the port once it is free', async () => {
  const listener = createServer().listen(0, 'localhost');
  await once(listener, 'listening');
  const { port } = listener.address();

  await expect(resolveFreePort('APP_PORT', String(port))).rejects.toThrow(
    new RegExp(`Port ${port} is in use.*APP_PORT`),
  );
  await once(listener.close(), 'close');
  expect(await resolveFreePort('APP_PORT', String(port))).toBe(port);
});

it.each(['http', '0', '70000'])('rejects the port %s', async (value) => {
  await expect(resolveFreePort('PORT', value)).rejects.toThrow(/^PORT: expected a port/);
});
