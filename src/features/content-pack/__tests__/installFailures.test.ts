import { PACK_LIMITS } from '@yamabiko/schema';

import { ArchiveDownloadError, HttpTransportError } from '@/adapters';

import {
  addPart,
  expectWholePack,
  interceptDownload,
  neverSettle,
  NEW_FILES,
  OLD_FILES,
  overrideFiles,
  prepareUpdate,
  publishFiles,
  reduceToRequiredFields,
} from './packFixtures';
import { buildSpecies, createZipArchive } from '../../../../dev/pack-server';

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const UNCOMPRESSED_SIZE_OFFSET = 24;

/** An archive of one compressed 1,000-byte entry whose header declares `declaredSizeBytes`. */
async function buildArchiveDeclaring(declaredSizeBytes) {
  const bytes = Buffer.from(await createZipArchive(new Map([['x.json', new Uint8Array(1000)]])));
  bytes.writeUInt32LE(
    declaredSizeBytes,
    bytes.indexOf(CENTRAL_HEADER_SIGNATURE) + UNCOMPRESSED_SIZE_OFFSET,
  );
  return new Uint8Array(bytes);
}

const answerManifest =
  (status, bodyText) =>
  ({ device }) =>
    jest
      .spyOn(device.packServer, 'handleManifestRequest')
      .mockResolvedValueOnce({ status, bodyText });

function corruptPhoto({ archives }, url) {
  const bytes = archives.get(url);
  bytes[Buffer.from(bytes).indexOf('IDAT') + 6] ^= 1;
}

function truncateArchive({ archives }, url) {
  archives.set(url, archives.get(url).slice(0, -30));
}

async function expectFailedUpdate({ device, contentPack }, expectedReason) {
  await contentPack.downloadPack();
  expect(contentPack.store.getState().failureReason).toBe(expectedReason);
  expectWholePack(device, contentPack, OLD_FILES);

  const relaunchedPack = (await device.launchApp()).contentPack;
  expectWholePack(device, relaunchedPack, OLD_FILES);

  device.packFileStore.availableBytes = null;
  await publishFiles(device, NEW_FILES, 2);
  await relaunchedPack.downloadPack();
  expectWholePack(device, relaunchedPack, NEW_FILES);
  expect(device.packFileStore.files.size).toBe(NEW_FILES.size);
}

test.each([
  [
    'no connection',
    'connection',
    ({ device }) =>
      jest
        .spyOn(device.httpClient, 'sendRequest')
        .mockRejectedValueOnce(new HttpTransportError('network', '')),
  ],
  [
    'a manifest timeout',
    'timeout',
    ({ device }) =>
      jest
        .spyOn(device.httpClient, 'sendRequest')
        .mockRejectedValueOnce(new HttpTransportError('timeout', '')),
  ],
  ['status 404 for the manifest', 'notPublished', answerManifest(404, '<h1>Not Found</h1>')],
  ['status 500 for the manifest', 'server', answerManifest(500, '<h1>Error</h1>')],
  ['an HTML page for the manifest', 'captivePortal', answerManifest(200, '\n<!DOCTYPE html>')],
  ['JSON that is no manifest', 'server', answerManifest(200, 'null')],
  ['a manifest of a newer format', 'unsupportedFormat', answerManifest(200, '{"formatVersion":2}')],
  ['a missing part', 'server', ({ pack }) => pack.archives.delete(pack.manifest.parts[3].url)],
  [
    'a truncated part',
    'corruptArchive',
    ({ pack }) => truncateArchive(pack, pack.manifest.parts[3].url),
  ],
  [
    'a corrupt part',
    'corruptArchive',
    ({ pack }) => corruptPhoto(pack, pack.manifest.parts[3].url),
  ],
  [
    'a truncated archive without a sha256',
    'corruptArchive',
    ({ pack }) => {
      reduceToRequiredFields(pack);
      truncateArchive(pack, pack.manifest.url);
    },
  ],
  [
    'a corrupt archive without a sha256',
    'corruptArchive',
    ({ pack }) => {
      reduceToRequiredFields(pack);
      corruptPhoto(pack, pack.manifest.url);
    },
  ],
  [
    'an entry that is larger than declared',
    'corruptArchive',
    async ({ pack }) => addPart(pack, await buildArchiveDeclaring(10)),
  ],
  [
    'an entry that is smaller than declared',
    'corruptArchive',
    async ({ pack }) => addPart(pack, await buildArchiveDeclaring(2000)),
  ],
  [
    'a part that replaces a validated document',
    'invalidContent',
    async ({ pack }) =>
      addPart(pack, await createZipArchive(new Map([['species.json', Buffer.from('[]')]]))),
  ],
  [
    'an archive over the limit when unpacked',
    'limitExceeded',
    async ({ pack }) =>
      addPart(pack, await buildArchiveDeclaring(PACK_LIMITS.archiveSizeBytes + 1)),
  ],
  [
    'an entry of 4 GB',
    'limitExceeded',
    async ({ pack }) => addPart(pack, await buildArchiveDeclaring(4e9)),
  ],
  [
    'a response that grows past the limit',
    'limitExceeded',
    ({ device }) =>
      void interceptDownload(device, 0, ({ onProgress }) => {
        onProgress(PACK_LIMITS.archiveSizeBytes + 1);
        return neverSettle();
      }),
  ],
  [
    'a failed write',
    'storage',
    ({ device }) =>
      jest.spyOn(device.packFileStore, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC')),
  ],
  [
    'a disk that fills during a transfer',
    'insufficientSpace',
    ({ device }) =>
      void interceptDownload(device, 1, async ({ url }) => {
        device.packFileStore.availableBytes = 0;
        throw new ArchiveDownloadError('network', url);
      }),
  ],
])('%s keeps the old pack and reports %s', async (_name, expectedReason, injectFault) => {
  const update = await prepareUpdate();
  await injectFault(update);
  await expectFailedUpdate(update, expectedReason);
});

test.each([
  [{ '../outside.png': 'x' }, 'unsafePath'],
  [{ 'photos/../../outside.png': 'x' }, 'unsafePath'],
  [{ '/outside.png': 'x' }, 'unsafePath'],
  [{ '..\\outside.png': 'x' }, 'unsafePath'],
  [{ 'species.json': '[{' }, 'invalidContent'],
  [{ 'species.json': '{}' }, 'invalidContent'],
  [{ 'species.json': '[{"id":"x"}]' }, 'invalidContent'],
  [{ 'species.json': undefined }, 'invalidContent'],
  [{ 'photos.json': '[]' }, 'invalidContent'],
  [{ 'park.json': '{"formatVersion":2}', 'survey.json': undefined }, 'unsupportedFormat'],
  [{ 'photos/e.png': undefined }, 'missingMedia'],
])(
  'a pack with the files %p keeps the old pack and reports %s',
  async (overrides, expectedReason) => {
    const update = await prepareUpdate(overrideFiles(overrides));
    const writeSpy = jest.spyOn(update.device.packFileStore, 'writeFile');
    await expectFailedUpdate(update, expectedReason);
    expect(writeSpy.mock.calls.filter(([path]) => path.includes('outside'))).toEqual([]);
  },
);

test('an unknown reference fails before any media is downloaded', async () => {
  const species = JSON.stringify([buildSpecies({ areaIds: ['unknown'] })]);
  const { device, contentPack } = await prepareUpdate(overrideFiles({ 'species.json': species }));
  await contentPack.downloadPack();
  expect(contentPack.store.getState().failureReason).toBe('invalidContent');
  expect(device.packServer.requestedPaths).toHaveLength(1);
});

test('a pack of more than 100,000 files is refused', async () => {
  const update = await prepareUpdate();
  const entryPaths = Array.from({ length: PACK_LIMITS.fileCount }, (_, index) => `tiles/${index}`);
  await update.device.database.runStatement('UPDATE pack_parts SET entry_paths_json = ?', [
    JSON.stringify(entryPaths),
  ]);
  Object.assign(update.device.packFileStore, {
    hasFile: async () => true,
    copyFile: async () => undefined,
  });
  await update.contentPack.downloadPack();
  expect(update.contentPack.store.getState().failureReason).toBe('limitExceeded');
});

test.each([
  [
    'too little space',
    'insufficientSpace',
    ({ device }) => (device.packFileStore.availableBytes = 1000),
  ],
  [
    'a part over 256 MB',
    'limitExceeded',
    ({ pack }) => (pack.manifest.parts[4].sizeBytes = 256_000_001),
  ],
  [
    'parts of over 2 GB',
    'limitExceeded',
    ({ pack }) =>
      pack.manifest.parts.push(...Array(8).fill({ ...pack.manifest.parts[4], sizeBytes: 250e6 })),
  ],
  [
    'a single archive over 256 MB',
    'limitExceeded',
    ({ pack }) => {
      reduceToRequiredFields(pack);
      pack.manifest.sizeMb = 257;
    },
  ],
])('%s is refused before any download', async (_name, expectedReason, injectFault) => {
  const update = await prepareUpdate();
  injectFault(update);
  await update.contentPack.downloadPack();
  expect(update.contentPack.store.getState().failureReason).toBe(expectedReason);
  expect(update.device.packServer.requestedPaths).toEqual([]);
});
