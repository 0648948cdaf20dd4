import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { ArchiveDownloadError } from '@/adapters';

import {
  expectWholePack,
  getStatus,
  interceptDownload,
  neverSettle,
  NEW_FILES,
  prepareUpdate,
} from './packFixtures';
import { flushPromises } from '../../../../test/fakes';
import { performAction, renderApp } from '../../../../test/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

/** Moves the app to the background during the second part, which then fails with `reason`. */
async function failInBackground(reason) {
  const { device, contentPack, pack } = await prepareUpdate();
  const interception = interceptDownload(device, 1, async ({ url }) => {
    device.appLifecycle.setState('background');
    throw new ArchiveDownloadError(reason, url);
  });
  const completion = contentPack.downloadPack();
  await interception;
  await flushPromises();
  return { device, contentPack, pack, completion };
}

test('the screen stays on only while a download runs', async () => {
  let isScreenKeptOn = false;
  useKeepAwake.mockImplementation(function useWakeLock() {
    useEffect(() => {
      isScreenKeptOn = true;
      return () => void (isScreenKeptOn = false);
    }, []);
  });
  const { device, services, contentPack } = await prepareUpdate();
  await renderApp(services);
  expect(isScreenKeptOn).toBe(false);

  interceptDownload(device, 0, neverSettle);
  await performAction(() => void contentPack.downloadPack());
  expect(isScreenKeptOn).toBe(true);

  await performAction(contentPack.cancelDownload);
  expect(isScreenKeptOn).toBe(false);
});

test.each(['network', 'timeout'])(
  'after a %s failure in the background, the download resumes when the app returns',
  async (reason) => {
    const { device, contentPack, pack, completion } = await failInBackground(reason);
    expect(getStatus(contentPack)).toBe('downloading');

    device.appLifecycle.setState('active');
    await completion;
    expectWholePack(device, contentPack, NEW_FILES);
    const [{ url: firstPartUrl }] = pack.manifest.parts;
    expect(device.packServer.requestedPaths.filter((path) => path === firstPartUrl)).toHaveLength(
      1,
    );
  },
);

test('a resumed download that fails in the foreground reports the failure', async () => {
  const { device, contentPack, completion } = await failInBackground('network');
  device.networkMonitor.isOnline = async () => false;
  device.appLifecycle.setState('active');
  await completion;
  expect(contentPack.store.getState().failureReason).toBe('connection');
});

test('a refusal in the background is not repeated', async () => {
  const { contentPack, completion } = await failInBackground('status');
  await completion;
  expect(contentPack.store.getState().failureReason).toBe('server');
});
