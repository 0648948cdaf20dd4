import { packContentSchema } from '@yamabiko/schema';

import {
  expectWholePack,
  getStatus,
  NEW_FILES,
  OLD_FILES,
  prepareUpdate,
  publishFiles,
} from './packFixtures';
import { flushPromises } from '../../../../test/fakes';

describe('update check', () => {
  test.each([
    [
      'reconnect',
      ({ networkMonitor }) =>
        [false, true].forEach((isOnline) => networkMonitor.setOnline(isOnline)),
    ],
    ['return to the foreground', ({ appLifecycle }) => appLifecycle.setState('active')],
  ])('runs on %s and downloads nothing', async (_name, triggerCheck) => {
    const { device, contentPack } = await prepareUpdate();
    expect(getStatus(contentPack)).toBe('ready');
    triggerCheck(device);
    await flushPromises();
    expect([getStatus(contentPack), device.packServer.requestedPaths]).toEqual([
      'updateAvailable',
      [],
    ]);
  });

  test('runs at launch, and is silent when it fails', async () => {
    const { device } = await prepareUpdate();
    expect(getStatus((await device.launchApp()).contentPack)).toBe('updateAvailable');
    device.networkMonitor.setOnline(false);
    expect(getStatus((await device.launchApp()).contentPack)).toBe('ready');
  });

  test.each([
    ['a lower version', OLD_FILES, 0],
    ['the same version with another sha256', NEW_FILES, 1],
  ])('offers %s', async (_name, files, version) => {
    const { device } = await prepareUpdate();
    await publishFiles(device, files, version);
    expect(getStatus((await device.launchApp()).contentPack)).toBe('updateAvailable');
  });

  test('clears the failure of an update that the server has rolled back', async () => {
    const { device, contentPack, pack } = await prepareUpdate();
    pack.archives.clear();
    await contentPack.downloadPack();
    expect(getStatus(contentPack)).toBe('error');
    await publishFiles(device, OLD_FILES, 1);
    device.appLifecycle.setState('active');
    await flushPromises();
    expect(getStatus(contentPack)).toBe('ready');
  });
});

test.each([
  ['are gone', (files) => files.clear()],
  ['were truncated', (files) => files.forEach((_bytes, path) => files.set(path, new Uint8Array()))],
])('a pack whose files %s goes back to none and downloads in full', async (_name, corruptFiles) => {
  const { device } = await prepareUpdate();
  corruptFiles(device.packFileStore.files);
  const { contentPack } = await device.launchApp();
  expect([getStatus(contentPack), device.packFileStore.files.size]).toEqual(['none', 0]);
  await contentPack.downloadPack();
  expectWholePack(device, contentPack, NEW_FILES);
});

test('a transient read error at launch does not discard the pack', async () => {
  const { device } = await prepareUpdate();
  jest.spyOn(device.packFileStore, 'readText').mockRejectedValueOnce(new Error('EIO'));
  await expect(device.launchApp()).rejects.toThrow('EIO');
  expectWholePack(device, (await device.launchApp()).contentPack, OLD_FILES);
});

test('records are validated at install and not at launch', async () => {
  const { device } = await prepareUpdate();
  const validationSpy = jest.spyOn(packContentSchema.shape.species.element, 'safeParse');
  const { contentPack } = await device.launchApp();
  expect(validationSpy).not.toHaveBeenCalled();
  await contentPack.downloadPack();
  expect(validationSpy).toHaveBeenCalledTimes(1);
});
