import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { createTestServer } from './serverFixtures';

const PART_PATH = `parts/${'ab'.repeat(32)}.zip`;

/** Pack routes work without a database, so the URL names a socket that does not exist. */
async function createPackServer() {
  const { server, packDirectory } = await createTestServer('postgresql:///none?host=/nonexistent');
  const writePackFile = (filePath: string, content: string) =>
    writeFile(path.join(packDirectory, filePath), content);
  return { server, writePackFile };
}

describe('GET /pack/manifest', () => {
  it('answers 404 until a pack is published', async () => {
    const { server } = await createPackServer();

    expect((await server.inject('/pack/manifest')).json()).toMatchObject({
      statusCode: 404,
      message: 'no pack is published',
    });
  });

  it('is revalidated, and serves a new version without a restart', async () => {
    const { server, writePackFile } = await createPackServer();
    await writePackFile('manifest.json', '{"version":1}');

    const response = await server.inject('/pack/manifest');
    expect(response.json()).toEqual({ version: 1 });
    expect(response.headers['cache-control']).toBe('no-cache');

    const revalidation = {
      url: '/pack/manifest',
      headers: { 'if-none-match': response.headers.etag },
    };
    expect((await server.inject(revalidation)).statusCode).toBe(304);
    await writePackFile('manifest.json', '{"version":2}');
    expect((await server.inject(revalidation)).json()).toEqual({ version: 2 });
  });
});

describe.each(['3.zip', PART_PATH])('GET /pack/%s', (filePath) => {
  const url = `/pack/${filePath}`;

  it('has a length, an ETag and immutable caching', async () => {
    const { server, writePackFile } = await createPackServer();
    await writePackFile(filePath, '0123456789');

    const { body, headers } = await server.inject(url);

    expect(body).toBe('0123456789');
    expect(headers).toMatchObject({
      'content-type': 'application/zip',
      'content-length': '10',
      'cache-control': 'public, max-age=31536000, immutable',
    });
    const revalidated = await server.inject({ url, headers: { 'if-none-match': headers.etag } });
    expect(revalidated.statusCode).toBe(304);
  });

  it('serves a byte range', async () => {
    const { server, writePackFile } = await createPackServer();
    await writePackFile(filePath, '0123456789');

    expect(await server.inject({ url, headers: { range: 'bytes=6-' } })).toMatchObject({
      statusCode: 206,
      body: '6789',
      headers: { 'content-range': 'bytes 6-9/10' },
    });
    expect((await server.inject({ url, headers: { range: 'bytes=20-' } })).statusCode).toBe(416);
  });

  it('answers an uncached 404 when the file is missing', async () => {
    const { server } = await createPackServer();

    const response = await server.inject(url);

    expect(response.statusCode).toBe(404);
    expect(response.headers['cache-control']).toBeUndefined();
  });
});

it.each([
  ['notes.txt', '/pack/notes.txt'],
  ['draft.zip', '/pack/draft.zip'],
  ['4.zip.tmp', '/pack/4.zip.tmp'],
  ['4-draft.zip', '/pack/4-draft.zip'],
  ['parts/draft.zip', '/pack/parts/draft.zip'],
  ['index.html', '/pack/'],
  ['../1.zip', '/pack/..%2F1.zip'],
  ['../1.zip', '/pack/1%2F..%2F..%2F1.zip'],
])('does not serve %s at %s', async (filePath, url) => {
  const { server, writePackFile } = await createPackServer();
  await writePackFile(filePath, 'private');

  expect((await server.inject(url)).statusCode).toBe(404);
});
