/** The ports and addresses of `npm run dev`. */
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { getErrorCode } from './getErrorCode';

const MAX_PORT = 65_535;
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|utun|tun)/i;

/** Parses `value`, and throws an error that names `variableName` unless that port is free. */
export async function resolveFreePort(variableName: string, value: string): Promise<number> {
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(`${variableName}: expected a port from 1 to ${MAX_PORT}, received "${value}"`);
  }
  // On macOS, a wildcard listener and a loopback listener on one port do not conflict.
  for (const host of [undefined, 'localhost']) {
    const probe = createServer();
    try {
      await once(probe.listen({ port, host }), 'listening');
    } catch (error) {
      if (getErrorCode(error) !== 'EADDRINUSE') throw error;
      throw new Error(
        `Port ${port} is in use. Stop the process that listens on it, or set ${variableName} to another port.`,
      );
    }
    await once(probe.close(), 'close');
  }
  return port;
}

/** The address at which a phone reaches this computer. Expo reads the same variable. */
export function findLanAddress(): string {
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ||
    Object.entries(networkInterfaces())
      .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
      .flatMap(([, addresses]) => addresses ?? [])
      .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!address) {
    throw new Error(
      "No LAN address found. Join the phone's network, or set REACT_NATIVE_PACKAGER_HOSTNAME.",
    );
  }
  return address;
}
