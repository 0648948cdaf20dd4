import JSZip from 'jszip';
import { expect, test } from 'vitest';

import { buildPhoto, buildSpecies, FIXED_PACK_CONTENT } from '../../../../dev/pack-server';
import { serializePackDocuments } from '../packFiles';
import { buildPackParts, MAX_PART_ENTRY_COUNT, MAX_PART_SIZE_BYTES } from '../packParts';

async function buildMediaParts(speciesCount, photoSizeBytes) {
  const species = Array.from({ length: speciesCount }, (_, index) =>
    buildSpecies({ id: `species-${index}`, photoIds: [`${index}-a`, `${index}-b`, `${index}-c`] }),
  );
  const photos = species.flatMap(({ photoIds }) => photoIds.map((id) => buildPhoto({ id })));
  const content = { ...FIXED_PACK_CONTENT, species, photos };
  const files = new Map([
    ...serializePackDocuments(content),
    ...photos.map(({ localPath }) => [localPath, new Uint8Array(photoSizeBytes)]),
  ]);
  return (await buildPackParts(content, files)).slice(1);
}

async function countEntries({ bytes }) {
  return Object.keys((await JSZip.loadAsync(bytes)).files).length;
}

test('parts respect the entry limit and hold each file once', async () => {
  const entryCounts = await Promise.all((await buildMediaParts(300, 10)).map(countEntries));
  expect(Math.max(...entryCounts)).toBeLessThanOrEqual(MAX_PART_ENTRY_COUNT);
  expect(entryCounts.reduce((sum, count) => sum + count)).toBe(900);
});

test('a new species changes one media part', async () => {
  const previousHashes = (await buildMediaParts(300, 10)).map(({ sha256 }) => sha256);
  const parts = await buildMediaParts(301, 10);
  expect(parts.filter(({ sha256 }) => !previousHashes.includes(sha256))).toHaveLength(1);
});

test('files over the size limit each get a part, even with one owner', async () => {
  const parts = await buildMediaParts(1, MAX_PART_SIZE_BYTES + 1);
  expect(await Promise.all(parts.map(countEntries))).toEqual([1, 1, 1]);
});
