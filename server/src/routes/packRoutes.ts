/** `GET /pack/…`: the manifest and the archives. No other file has a route. */
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { HttpError } from './httpError';

/** Reads in one call, so a manifest that is replaced meanwhile is never sent truncated. */
async function readManifest(packDirectory: string): Promise<Buffer> {
  try {
    return await readFile(path.join(packDirectory, 'manifest.json'));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    throw new HttpError(404, 'no pack is published');
  }
}

export async function registerPackRoutes(
  server: FastifyInstance,
  { packDirectory }: { packDirectory: string },
): Promise<void> {
  await server.register(fastifyStatic, {
    root: path.resolve(packDirectory),
    serve: false,
    immutable: true,
    maxAge: '365d',
  });

  server.get('/pack/manifest', async (request, reply) => {
    const manifest = await readManifest(packDirectory);
    const entityTag = `"${createHash('sha256').update(manifest).digest('base64url')}"`;
    reply.headers({ 'cache-control': 'no-cache', etag: entityTag });
    if (request.headers['if-none-match']?.includes(entityTag)) return reply.code(304).send();
    return reply.type('application/json; charset=utf-8').send(manifest);
  });

  server.get<{ Params: { version: string } }>('/pack/:version(^\\d+).zip', (request, reply) =>
    reply.sendFile(`${request.params.version}.zip`),
  );

  server.get<{ Params: { sha256: string } }>(
    '/pack/parts/:sha256(^[0-9a-f]{64}).zip',
    (request, reply) => reply.sendFile(`parts/${request.params.sha256}.zip`),
  );
}
