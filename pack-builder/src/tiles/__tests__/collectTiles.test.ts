import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import JSZip from 'jszip';
import { expect, test } from 'vitest';

import { buildPack } from '../..';
import { generatePng } from '../../../../dev/pack-server';
import { collectProblemMessages, createBuildOptions } from '../../__tests__/contentFixture';

const TILE = generatePng('tile', 256, 256);

test('packs only the tiles around the areas', async () => {
  const options = await createBuildOptions({
    'tiles/13/7243/3214.png': TILE,
    'tiles/14/14486/6428.png': TILE,
    'tiles/14/14496/6428.png': TILE,
    'tiles/15/28972/12800.png': TILE,
    'tiles/.DS_Store': '',
  });
  const { content } = await buildPack(options);
  const zip = await JSZip.loadAsync(await readFile(join(options.outputDirectory, '1.zip')));

  expect(content.park.tiles).toEqual({ extension: 'png', minZoom: 13, maxZoom: 14 });
  expect(zip.file(/^tiles/).map(({ name }) => name)).toEqual([
    'tiles/13/7243/3214.png',
    'tiles/14/14486/6428.png',
  ]);
});

test('mixed tile extensions are an error', async () => {
  const options = await createBuildOptions({
    'tiles/13/7243/3214.png': TILE,
    'tiles/14/14486/6428.jpg': TILE,
  });
  expect(await collectProblemMessages(options)).toEqual([
    expect.stringContaining('expected the extension'),
  ]);
});

test.each([
  ['tiles/13/7243/3214.png', 0],
  ['tiles/13/7245/3214.png', 1],
  ['tiles/std/13/7243/3214.png', 1],
])('%s gives %i warnings of an area without tiles', async (path, expectedCount) => {
  const { warnings } = await buildPack(await createBuildOptions({ [path]: TILE }));
  expect(
    warnings.filter(({ expectation }) => expectation.includes('no offline base map')),
  ).toHaveLength(expectedCount);
});
