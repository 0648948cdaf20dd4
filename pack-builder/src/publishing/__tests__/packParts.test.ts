import { expect, test } from 'vitest';

import { buildPhoto, buildSpecies, FIXED_PACK_CONTENT } from '../../../../dev/pack-server';
import { listPackEntries, serializePackDocuments } from '../packFiles';
import { groupIntoParts, MAX_PART_ENTRY_COUNT, MAX_PART_SIZE_BYTES } from '../packParts';

/** Returns the entry paths of each media part. */
function buildMediaParts(speciesCount, photoSizeBytes) {
  const species = Array.from({ length: speciesCount }, (_, index) =>
    buildSpecies({ id: `species-${index}`, photoIds: [`${index}-a`, `${index}-b`, `${index}-c`] }),
  );
  const photos = species.flatMap(({ photoIds }) => photoIds.map((id) => buildPhoto({ id })));
  const content = { ...FIXED_PACK_CONTENT, species, photos };
  const files = new Map([
    ...serializePackDocuments(content),
    ...photos.map(({ localPath }) => [localPath, new Uint8Array(photoSizeBytes)]),
  ]);
  return groupIntoParts(content, listPackEntries(files))
    .slice(1)
    .map((entries) => entries.map(({ path }) => path));
}

test('parts respect the entry limit and hold each file once', () => {
  const entryCounts = buildMediaParts(300, 10).map((paths) => paths.length);
  expect(Math.max(...entryCounts)).toBeLessThanOrEqual(MAX_PART_ENTRY_COUNT);
  expect(entryCounts.reduce((sum, count) => sum + count)).toBe(900);
});

test('a new species changes one media part', () => {
  const previousParts = buildMediaParts(300, 10).map(String);
  const parts = buildMediaParts(301, 10).map(String);
  expect(parts.filter((part) => !previousParts.includes(part))).toHaveLength(1);
});

test('files over the size limit each get a part, even with one owner', () => {
  expect(buildMediaParts(1, MAX_PART_SIZE_BYTES + 1).map((paths) => paths.length)).toEqual([
    1, 1, 1,
  ]);
});
