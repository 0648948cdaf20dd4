/** Packs with one part for the documents and one for each photo, and assertions on a device. */
import { createHash } from 'node:crypto';

import {
  buildPackFiles,
  buildPhoto,
  buildSpecies,
  createZipArchive,
  FIXED_PACK_CONTENT,
} from '../../../../dev/pack-server';
import { FakeDevice } from '../../../../test/fakes';
import { getPackStatus } from '../domain/packStatus';

export function buildContent(photoIds) {
  return {
    park: FIXED_PACK_CONTENT.park,
    areas: [],
    points: [],
    species: [buildSpecies({ photoIds })],
    photos: photoIds.map((id) =>
      buildPhoto({ id, widthPx: 8, heightPx: 8, thumbnailPath: undefined }),
    ),
    calls: [],
    beacons: [],
    messages: [],
    survey: [],
  };
}

export const OLD_FILES = buildPackFiles(buildContent(['a', 'b', 'c', 'd']));
export const NEW_FILES = buildPackFiles(buildContent(['a', 'b', 'e', 'f']));

/** `NEW_FILES` with each override applied. An override of `undefined` deletes the file. */
export function overrideFiles(overrides) {
  const files = new Map(NEW_FILES);
  for (const [path, text] of Object.entries(overrides)) {
    if (text === undefined) files.delete(path);
    else files.set(path, Buffer.from(text));
  }
  return files;
}

export function addPart({ manifest, archives }, bytes) {
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  const url = `/pack/parts/${sha256}.zip`;
  manifest.parts.push({ url, sha256, sizeBytes: bytes.length });
  archives.set(url, bytes);
}

/** Returns the served manifest and archives, which a test may modify. */
export async function publishFiles(device, files, version) {
  const pack = await device.packServer.publishPack({ files, version });
  const documents = [...files].filter(([path]) => path.endsWith('.json'));
  const media = [...files].filter(([path]) => !path.endsWith('.json'));
  pack.manifest.parts = [];
  for (const entries of [documents, ...media.map((entry) => [entry])]) {
    addPart(pack, await createZipArchive(new Map(entries)));
  }
  device.packServer.requestedPaths.length = 0;
  return pack;
}

export function reduceToRequiredFields({ manifest }) {
  for (const field of ['formatVersion', 'sha256', 'parts']) delete manifest[field];
}

/** A device that runs `OLD_FILES` as version 1, whose server has `files` as version 2. */
export async function prepareUpdate(files = NEW_FILES) {
  const device = new FakeDevice();
  await publishFiles(device, OLD_FILES, 1);
  const services = await device.completeSetup();
  const pack = await publishFiles(device, files, 2);
  return { device, services, contentPack: services.contentPack, pack };
}

/** Makes `handleRequest` answer one archive request, after `precedingCount` ordinary ones. */
export function interceptDownload({ packServer }, precedingCount, handleRequest) {
  const { downloadArchive } = packServer;
  let requestCount = 0;
  return new Promise((resolve) => {
    packServer.downloadArchive = (request) => {
      if (requestCount++ !== precedingCount) return downloadArchive(request);
      resolve(request);
      return handleRequest(request, downloadArchive);
    };
  });
}

export const neverSettle = () => new Promise(() => undefined);

export const getStatus = (contentPack) => getPackStatus(contentPack.store.getState());

/** Asserts that the active pack's directory and catalog hold exactly `expectedFiles`. */
export function expectWholePack(device, contentPack, expectedFiles) {
  const { catalog } = contentPack.store.getState();
  const prefix = catalog.getStorePath('');
  const encodeFiles = (entries) =>
    Object.fromEntries(
      entries.map(([path, bytes]) => [path, Buffer.from(bytes).toString('base64')]),
    );
  expect(
    encodeFiles([...device.packFileStore.files].filter(([path]) => path.startsWith(prefix))),
  ).toEqual(encodeFiles([...expectedFiles].map(([path, bytes]) => [prefix + path, bytes])));
  expect(catalog.photos).toEqual(JSON.parse(expectedFiles.get('photos.json').toString()));
}
