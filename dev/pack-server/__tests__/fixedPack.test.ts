import { createHash } from 'node:crypto';

import {
  findReferenceProblems,
  listMediaPaths,
  manifestSchema,
  packContentSchema,
} from '@yamabiko/schema';
import decodeAudio from 'audio-decode';
import JSZip from 'jszip';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { buildPackFiles, buildPublishedPack, FIXED_PACK_CONTENT } from '..';

test('the fixed content is valid and has every media file', () => {
  expect(packContentSchema.parse(FIXED_PACK_CONTENT)).toEqual(FIXED_PACK_CONTENT);
  expect(findReferenceProblems(FIXED_PACK_CONTENT)).toEqual([]);
  expect([...buildPackFiles().keys()]).toEqual(
    expect.arrayContaining(listMediaPaths(FIXED_PACK_CONTENT)),
  );
});

test('generated media decode to the size and duration of their records', async () => {
  const files = buildPackFiles();
  const { info } = await sharp(files.get('photos/uguisu-1.png'))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { channelData, sampleRate } = await decodeAudio(files.get('calls/uguisu-song.wav'));
  expect([info.width, info.height]).toEqual([160, 120]);
  expect(channelData[0].length / sampleRate).toBe(6);
});

test('the parts match their hashes and together hold the whole pack', async () => {
  const { manifest, archives } = await buildPublishedPack({ version: 7 });
  const listEntries = async ({ url }) =>
    Object.keys((await JSZip.loadAsync(archives.get(url))).files);

  expect(manifestSchema.parse(manifest).url).toBe('/pack/7.zip');
  for (const { url, sha256 } of [manifest, ...manifest.parts]) {
    expect(createHash('sha256').update(archives.get(url)).digest('hex')).toBe(sha256);
  }
  const partEntries = await Promise.all(manifest.parts.map(listEntries));
  expect(partEntries.flat().sort()).toEqual(await listEntries(manifest));
});
