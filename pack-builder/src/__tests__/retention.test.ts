import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, readdir, stat, utimes } from 'node:fs/promises';
import { join } from 'node:path';

import { PACK_LIMITS } from '@yamabiko/schema';
import { afterEach, expect, test, vi } from 'vitest';

import { buildPack } from '..';
import { generatePng } from '../../../dev/pack-server';
import { MAX_UNUSED_AGE_MS } from '../buildCache';
import { listArchiveUrls } from '../publishing';
import { CONTENT_FILES, createBuildOptions, replaceInFile, writeFiles } from './contentFixture';
import {
  listArchivedVersions,
  readManifest,
  resolveArchivePath,
} from '../publishing/packDirectory';

afterEach(() => vi.restoreAllMocks());

async function publishEdit(options, text) {
  await writeFiles(options.contentDirectory, replaceInFile('park.csv', 'Highlands', text));
  return (await buildPack(options)).manifest;
}

const listMissingArchives = ({ outputDirectory }, manifest) =>
  listArchiveUrls(manifest).filter((url) => !existsSync(resolveArchivePath(outputDirectory, url)));

test('the five newest versions and the previously published one stay complete', async () => {
  const options = await createBuildOptions();
  const manifests = [];
  for (const text of 'abcde') manifests.push(await publishEdit(options, text));
  await copyFile(
    join(options.outputDirectory, 'manifests/1.json'),
    join(options.outputDirectory, 'manifest.json'),
  );
  manifests.push(await publishEdit(options, 'f'));
  expect(manifests.flatMap((manifest) => listMissingArchives(options, manifest))).toEqual([]);

  await publishEdit(options, 'g');
  expect(manifests.flatMap((manifest) => listMissingArchives(options, manifest))).toEqual(
    manifests.slice(0, 2).flatMap(({ url, parts }) => [url, parts[0].url]),
  );
});

test('the last version with a removed questionnaire item stays, for the survey export', async () => {
  const options = await createBuildOptions();
  for (const text of 'ab') await publishEdit(options, text);
  await writeFiles(options.contentDirectory, replaceInFile('survey.csv', 'score,', 'rating,'));
  for (const text of 'cdefgh') await publishEdit(options, text);
  expect(await listArchivedVersions(options.outputDirectory)).toEqual([8, 7, 6, 5, 4, 2]);
});

test('a build deletes expired cache entries and temporary files, and no foreign file', async () => {
  const options = await createBuildOptions();
  const { cacheDirectory, outputDirectory } = options;
  await buildPack(options);
  const temporaryName = `.${randomUUID()}.tmp`;
  await writeFiles(cacheDirectory, { ['0'.repeat(64)]: 'unused', 'notes.txt': '' });
  await writeFiles(outputDirectory, { [temporaryName]: 'partial', 'notes.txt': '' });
  const expiredDate = new Date(Date.now() - 2 * MAX_UNUSED_AGE_MS);
  for (const directory of [cacheDirectory, outputDirectory]) {
    for (const name of await readdir(directory))
      await utimes(join(directory, name), expiredDate, expiredDate);
  }
  await publishEdit(options, 'Plateau');

  const names = [...(await readdir(cacheDirectory)), ...(await readdir(outputDirectory))];
  expect(names.filter((name) => /^0+$|tmp|notes/.test(name))).toEqual(['notes.txt', 'notes.txt']);
});

test('a source that is replaced with its size and modification time preserved is converted again', async () => {
  const options = await createBuildOptions();
  const routePath = join(options.contentDirectory, 'routes/pond.geojson');
  vi.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
  await utimes(routePath, 1e9, 1e9);
  await buildPack(options);
  await writeFiles(
    options.contentDirectory,
    replaceInFile('routes/pond.geojson', '36.109', '36.118'),
  );
  await utimes(routePath, 1e9, 1e9);
  expect((await buildPack(options)).content.areas[0].lengthKm).toBe(2);
});

test('a build that fails while it writes the whole pack leaves the published one intact', async () => {
  const options = await createBuildOptions();
  const { content, manifest } = await buildPack(options);
  const hashPrefix = content.photos[0].localPath.match(/[0-9a-f]{20}/)[0];
  const blobName = (await readdir(options.cacheDirectory)).find((name) =>
    name.startsWith(hashPrefix),
  );
  const { size } = await stat(join(options.cacheDirectory, blobName));
  await writeFiles(options.cacheDirectory, { [blobName]: new Uint8Array(size) });

  await expect(publishEdit(options, 'Plateau')).rejects.toThrow('is corrupt');
  expect(await readManifest(options.outputDirectory)).toEqual(manifest);
  expect(listMissingArchives(options, manifest)).toEqual([]);
  expect(await readdir(options.outputDirectory)).toEqual([
    '1.zip',
    'manifest.json',
    'manifests',
    'parts',
  ]);
});

test('rows that name equal files share one entry, and a pack over a limit is not published', async () => {
  const documentAndPhotoCount = 11;
  vi.spyOn(PACK_LIMITS, 'fileCount', 'get').mockReturnValue(documentAndPhotoCount);
  const options = await createBuildOptions({ 'photos/uguisu.png': CONTENT_FILES['photos/池.png'] });
  await buildPack(options);
  await writeFiles(options.contentDirectory, {
    'photos/uguisu.png': generatePng('other', 400, 400),
  });
  await expect(buildPack(options)).rejects.toThrow(/fileCount is 1[23], expected at most 11/);
});
