import { existsSync } from 'node:fs';
import { readdir, readFile, rm, symlink } from 'node:fs/promises';
import { join } from 'node:path';

import { listMediaPaths } from '@yamabiko/schema';
import JSZip from 'jszip';
import { expect, test, vi } from 'vitest';

import { buildPack } from '..';
import { photoConverter } from '../photos';
import {
  CALLS_TABLE,
  collectProblemMessages,
  CONTENT_FILES,
  createBuildOptions,
  replaceInFile,
  writeFiles,
} from './contentFixture';

const TEXT_EDIT = replaceInFile('park.csv', 'Highlands', 'Plateau');

test('publishes records with their defaults, derived fields and media', async () => {
  const options = await createBuildOptions({ 'calls.csv': CALLS_TABLE });
  const onProgress = vi.fn();
  const { content, manifest } = await buildPack({ ...options, onProgress });

  expect(content).toMatchObject({
    areas: [{ lengthKm: 1, bbox: [138.3, 36.1, 138.3, 36.109], hasBeacons: true, sortOrder: 1 }],
    points: [{ speciesIds: ['uguisu', 'susuki'] }],
    species: [
      { nameRomaji: 'Uguisu', seasonMonths: [3, 4, 5], photoIds: ['uguisu-1'], callIds: ['song'] },
      { photoIds: [], callIds: [] },
    ],
    calls: [{ durationSec: 1.5 }],
    beacons: [{ major: 0, triggerRssi: -75 }],
    messages: [{ cooldownMin: 60 }],
    survey: [
      { initialValue: ['登山、散策'], required: true },
      { initialValue: 3, required: false },
    ],
  });
  expect(onProgress).toHaveBeenCalledWith({
    stage: 'converting',
    completedCount: 4,
    totalCount: 4,
  });
  expect(onProgress).toHaveBeenLastCalledWith({
    stage: 'archiving',
    completedCount: 3,
    totalCount: 3,
  });
  expect(
    JSON.parse(await readFile(join(options.outputDirectory, 'manifest.json'), 'utf8')),
  ).toEqual(manifest);
  const zip = await JSZip.loadAsync(await readFile(join(options.outputDirectory, '1.zip')));
  expect(Object.keys(zip.files)).toEqual(expect.arrayContaining(listMediaPaths(content)));
  expect(JSON.parse(await zip.file('species.json').async('string'))).toEqual(content.species);
});

test('source paths and unknown columns stay out of the pack', async () => {
  const { content } = await buildPack(await createBuildOptions());
  expect(JSON.stringify(content)).not.toMatch(/staff only|池\.png|pond\.geojson/);
});

test('unchanged content converts no media and publishes no version', async () => {
  const options = await createBuildOptions();
  const { manifest } = await buildPack(options);
  const convertSpy = vi.spyOn(photoConverter, 'convertSource');
  await writeFiles(options.contentDirectory, CONTENT_FILES);

  expect(await buildPack(options)).toMatchObject({ status: 'unchanged', manifest });
  expect(convertSpy).not.toHaveBeenCalled();
});

test('a corrupt cache gives the same pack', async () => {
  const options = await createBuildOptions({ 'calls.csv': CALLS_TABLE });
  await buildPack(options);
  for (const name of await readdir(options.cacheDirectory))
    await writeFiles(options.cacheDirectory, { [name]: 'corrupt' });
  expect((await buildPack(options)).status).toBe('unchanged');
});

test('a text edit changes only the JSON part and keeps the previous archives', async () => {
  const options = await createBuildOptions();
  const previous = await buildPack(options);
  await writeFiles(options.contentDirectory, TEXT_EDIT);
  const { manifest, updateSizeBytes } = await buildPack(options);

  expect(manifest.version).toBe(2);
  expect(manifest.parts.slice(1)).toEqual(previous.manifest.parts.slice(1));
  expect(updateSizeBytes).toBe(manifest.parts[0].sizeBytes);
  expect(await readdir(options.outputDirectory)).toEqual([
    '1.zip',
    '2.zip',
    'manifest.json',
    'manifests',
    'parts',
  ]);
  expect(await readdir(join(options.outputDirectory, 'parts'))).toHaveLength(3);
});

test('a version number is not reused after a rollback', async () => {
  const options = await createBuildOptions();
  const { manifest } = await buildPack(options);
  await writeFiles(options.contentDirectory, TEXT_EDIT);
  await buildPack(options);
  await writeFiles(options.outputDirectory, { 'manifest.json': JSON.stringify(manifest) });
  expect((await buildPack(options)).manifest.version).toBe(3);
});

test('a failed write keeps the published manifest, and the next build restores missing parts', async () => {
  const options = await createBuildOptions();
  const { manifest } = await buildPack(options);
  const partsPath = join(options.outputDirectory, 'parts');
  await rm(partsPath, { recursive: true });
  await writeFiles(options.outputDirectory, { parts: 'not a directory' });

  await expect(buildPack(options)).rejects.toThrow(partsPath);
  expect(
    JSON.parse(await readFile(join(options.outputDirectory, 'manifest.json'), 'utf8')),
  ).toEqual(manifest);

  await rm(partsPath);
  await buildPack(options);
  expect(await readdir(partsPath)).toHaveLength(manifest.parts.length);
});

test('one run reports cell, file and reference problems, and publishes nothing', async () => {
  const options = await createBuildOptions({
    ...replaceInFile('points.csv', '36.105,138.3,uguisu', '138.3,36.105,mejiro'),
    ...replaceInFile('species.csv', 'plant', 'grass'),
    ...replaceInFile('photos.csv', ',uguisu\n', ',uguis\n'),
    'calls.csv': CALLS_TABLE,
    'calls/song.wav': 'not audio',
    'routes/pond.geojson': undefined,
  });
  expect(await collectProblemMessages(options)).toEqual([
    'error: areas.csv, row 2, column routeFilePath: expected the path of an existing file, received "routes/pond.geojson"',
    'error: calls.csv, row 2, column filePath: expected a decodable MP3, WAV, M4A, FLAC or Ogg recording, received "calls/song.wav"',
    'error: photos.csv, row 3, column speciesId: expected an id from species, received "uguis"',
    'error: points.csv, row 2, column lat: expected a latitude in decimal degrees from -90 to 90 (latitude and longitude appear to be swapped), received "138.3"',
    'error: points.csv, row 2, column speciesIds: expected an id from species, received "mejiro"',
    'error: species.csv, row 3, column kind: expected one of bird, plant, received "grass"',
  ]);
  expect(existsSync(options.outputDirectory)).toBe(false);
});

test.each([
  '../private.png',
  '..\\private.png',
  'photos/../../private.png',
  'C:\\photos\\池.png',
  'link.png',
])('rejects %s, which is outside the content directory', async (filePath) => {
  const options = await createBuildOptions({
    ...replaceInFile('photos.csv', 'photos/池.png', filePath),
    '../private.png': CONTENT_FILES['photos/池.png'],
  });
  await symlink('../private.png', join(options.contentDirectory, 'link.png'));
  expect(await collectProblemMessages(options)).toEqual([
    expect.stringContaining('expected a path inside the content directory'),
  ]);
});
