/** `npm run dev`: prepares the pack and the database, then runs the server and the bundler. */
import fastifyCors from '@fastify/cors';
import { createServer, getErrorMessage } from '@yamabiko/server';
import { program } from 'commander';

import { startBundler, waitForWebBundle } from './bundler';
import { getConfiguredContentDirectory, prepareContentPack } from './cache/prepareContentPack';
import { findLanAddress, resolveFreePort } from './network';
import {
  getDevelopmentDatabaseUrl,
  prepareDevelopmentDatabase,
} from './postgres/developmentDatabase';

const ENVIRONMENT_HELP = `
Environment variables:
  PORT               the server's port (default: 3000)
  APP_PORT           the bundler's port (default: 8081)
  CONTENT_DIRECTORY  the content to serve (default: the sample)
  DATABASE_URL       the PostgreSQL database (default: yamabiko_dev on the local socket)`;

async function startDev({ phone: isPhone }: { phone: boolean }): Promise<void> {
  const serverPort = await resolveFreePort('PORT', process.env.PORT || '3000');
  const appPort = await resolveFreePort('APP_PORT', process.env.APP_PORT || '8081');
  if (serverPort === appPort) throw new Error(`PORT and APP_PORT must differ: both are ${appPort}`);
  const hostname = isPhone ? findLanAddress() : 'localhost';
  const serverUrl = `http://${hostname}:${serverPort}`;
  const appUrl = `http://${hostname}:${appPort}`;

  const packDirectory = await prepareContentPack(getConfiguredContentDirectory());
  const databaseUrl = getDevelopmentDatabaseUrl();
  const server = createServer({ databaseUrl, packDirectory, logLevel: 'warn' });
  if (!isPhone) server.register(fastifyCors, { origin: appUrl });
  await server.listen({ host: isPhone ? '0.0.0.0' : 'localhost', port: serverPort });

  if (!isPhone) console.log('Bundling the app. The first run takes about a minute.');
  const bundler = startBundler({ isPhone, hostname, port: appPort, serverUrl });
  bundler.once('exit', (exitCode) => process.exit(bundler.killed ? 0 : (exitCode ?? 1)));
  for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit'])
    process.on(event, () => bundler.kill());
  if (!isPhone) await waitForWebBundle(appUrl);

  // Last, so that the bundler's output does not scroll a diagnosis out of view.
  await prepareDevelopmentDatabase(databaseUrl, (message) => console.warn(`\n${message}`));
  const instruction = isPhone ? `In the development build, open ${appUrl}` : `Open ${appUrl}`;
  console.log(
    `\nYamabiko is running. ${instruction}\nThe server is at ${serverUrl}. Ctrl-C stops both.\n`,
  );
}

try {
  await program
    .name('npm run dev --')
    .option('--phone', 'serve the phone entry and the server on the LAN', false)
    .addHelpText('after', ENVIRONMENT_HELP)
    .action(startDev)
    .parseAsync();
} catch (error) {
  console.error(getErrorMessage(error));
  process.exit(1);
}
