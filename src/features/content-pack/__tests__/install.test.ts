import { ArchiveDownloadError } from '@/adapters';

import {
  buildContent,
  expectWholePack,
  getStatus,
  interceptDownload,
  neverSettle,
  NEW_FILES,
  OLD_FILES,
  prepareUpdate,
  publishFiles,
  reduceToRequiredFields,
} from './packFixtures';
import { buildPackFiles } from '../../../../dev/pack-server';
import { FakeDevice, flushPromises } from '../../../../test/fakes';
import { IDLE_TIMEOUT_MS } from '../services/fetchArchive';

const dropConnection = ({ url }) => Promise.reject(new ArchiveDownloadError('network', url));
const listPartUrls = ({ manifest }, indexes) => indexes.map((index) => manifest.parts[index].url);

test('an update downloads only the changed parts and leaves one directory', async () => {
  const { device, contentPack, pack } = await prepareUpdate();
  await contentPack.downloadPack();

  expect(device.packServer.requestedPaths).toEqual(listPartUrls(pack, [0, 3, 4]));
  expectWholePack(device, contentPack, NEW_FILES);
  expect(device.packFileStore.files.size).toBe(NEW_FILES.size);
  expect(getStatus(contentPack)).toBe('ready');
});

test('progress counts the changed parts and never decreases', async () => {
  const { contentPack, pack } = await prepareUpdate();
  const reports = [];
  contentPack.store.subscribe(
    ({ progress }) => progress?.phase === 'downloading' && reports.push(progress),
  );
  await contentPack.downloadPack();

  const totalBytes = [0, 3, 4].reduce(
    (sum, index) => sum + pack.manifest.parts[index].sizeBytes,
    0,
  );
  const completedSizes = reports.map(({ completedBytes }) => completedBytes);
  expect(completedSizes).toEqual(completedSizes.toSorted((left, right) => left - right));
  expect(reports.at(-1)).toMatchObject({ completedBytes: totalBytes, totalBytes });
});

test('after a dropped connection at 60% and a relaunch, finished parts are not requested again', async () => {
  const device = new FakeDevice();
  const pack = await publishFiles(device, OLD_FILES, 1);
  interceptDownload(device, 3, dropConnection);
  expect(getStatus((await device.completeSetup()).contentPack)).toBe('error');

  const { contentPack } = await device.launchApp();
  expect(getStatus(contentPack)).toBe('none');
  await contentPack.downloadPack();
  expect(device.packServer.requestedPaths).toEqual(listPartUrls(pack, [0, 1, 2, 3, 4]));
  expectWholePack(device, contentPack, OLD_FILES);
});

test('finished parts serve a version that is published before the retry', async () => {
  const { device, contentPack } = await prepareUpdate();
  interceptDownload(device, 2, dropConnection);
  await contentPack.downloadPack();
  const files = buildPackFiles(buildContent(['a', 'e', 'g']));
  const pack = await publishFiles(device, files, 3);
  await contentPack.downloadPack();

  expect(device.packServer.requestedPaths).toEqual(listPartUrls(pack, [0, 3]));
  expectWholePack(device, contentPack, files);
  expect(device.packFileStore.files.size).toBe(files.size);
});

test('an unchanged part whose file is gone is downloaded again', async () => {
  const { device, contentPack, pack } = await prepareUpdate();
  device.packFileStore.files.delete(
    contentPack.store.getState().catalog.getStorePath('photos/b.png'),
  );
  await contentPack.downloadPack();

  expect(device.packServer.requestedPaths).toEqual(listPartUrls(pack, [0, 3, 4, 2]));
  expectWholePack(device, contentPack, NEW_FILES);
});

test.each([
  ['/pack/2.zip', 'https://park.test/pack/2.zip'],
  ['2.zip', 'https://park.test/pack/2.zip'],
  ['https://cdn.test/pack/2.zip', 'https://cdn.test/pack/2.zip'],
])('a manifest with only version, sizeMb and the url %s installs', async (url, expectedUrl) => {
  const { device, contentPack, pack } = await prepareUpdate();
  reduceToRequiredFields(pack);
  pack.manifest.url = url;
  const request = interceptDownload(device, 0, (request, download) => download(request));
  await contentPack.downloadPack();

  expect((await request).url).toBe(expectedUrl);
  expectWholePack(device, (await device.launchApp()).contentPack, NEW_FILES);
  expect(getStatus(contentPack)).toBe('ready');
});

test('a silent server fails after the idle timeout, and the transfer is aborted', async () => {
  const { device, contentPack } = await prepareUpdate();
  const interception = interceptDownload(device, 1, neverSettle);
  contentPack.downloadPack();
  const { signal } = await interception;
  await device.clock.advanceTime(IDLE_TIMEOUT_MS - 1);
  expect(getStatus(contentPack)).toBe('downloading');
  await device.clock.advanceTime(1);

  expect([contentPack.store.getState().failureReason, signal.aborted]).toEqual(['timeout', true]);
  expectWholePack(device, contentPack, OLD_FILES);
});

test('a slow, steady download completes, also when its yield is pending as the app is backgrounded', async () => {
  const { device, contentPack } = await prepareUpdate();
  let finishTransfer;
  const interception = interceptDownload(
    device,
    0,
    (request, download) =>
      new Promise((resolve) => (finishTransfer = () => resolve(download(request)))),
  );
  const completion = contentPack.downloadPack();
  const { onProgress } = await interception;
  for (let receivedBytes = 1; receivedBytes <= 20; receivedBytes++) {
    await device.clock.advanceTime(IDLE_TIMEOUT_MS - 1);
    onProgress(receivedBytes);
  }
  finishTransfer();
  await flushPromises();
  expect(device.packFileStore.files.size).toBe(OLD_FILES.size);

  device.appLifecycle.setState('background');
  await completion;
  expectWholePack(device, contentPack, NEW_FILES);
});

test('Cancel returns to the previous state, and the next download resumes', async () => {
  const { device, contentPack, pack } = await prepareUpdate();
  const interception = interceptDownload(device, 2, neverSettle);
  const completion = contentPack.downloadPack();
  await interception;
  expectWholePack(device, contentPack, OLD_FILES);
  contentPack.cancelDownload();
  await completion;
  expect(getStatus(contentPack)).toBe('updateAvailable');

  await Promise.all([contentPack.downloadPack(), contentPack.downloadPack()]);
  expect(device.packServer.requestedPaths).toEqual(listPartUrls(pack, [0, 3, 4]));
});

test('Delete during a download leaves no file and no index row', async () => {
  const { device, contentPack } = await prepareUpdate();
  const interception = interceptDownload(device, 2, neverSettle);
  contentPack.downloadPack();
  await interception;
  await contentPack.deletePack();

  expect([getStatus(contentPack), device.packFileStore.files.size]).toEqual(['none', 0]);
  expect(await device.database.queryRows('SELECT * FROM pack_parts')).toEqual([]);
});

test('the install proceeds when the platform does not report free space', async () => {
  const { device, contentPack } = await prepareUpdate();
  device.packFileStore.availableBytes = null;
  await contentPack.downloadPack();
  expectWholePack(device, contentPack, NEW_FILES);
});
