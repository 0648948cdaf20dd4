import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import {
  interceptDownload,
  neverSettle,
  OLD_FILES,
  prepareUpdate,
  publishFiles,
} from './packFixtures';
import { FakeDevice } from '../../../../test/fakes';
import { performAction, pressControl, renderApp } from '../../../../test/renderApp';

async function openSettings(services) {
  await renderApp(services);
  await pressControl('Settings');
}

test('Settings shows the installed pack, and deletes it only after confirmation', async () => {
  const { device, services } = await prepareUpdate();
  await openSettings(services);
  for (const text of ['Ready to use offline', '0.1 MB', 'Sat, 15 May 2027'])
    expect(screen.getByText(text)).toBeOnTheScreen();

  await pressControl('Delete content');
  expect(screen.getByText(/Your sightings stay\.$/)).toBeOnTheScreen();
  await pressControl('Cancel');
  expect(device.packFileStore.files.size).toBe(OLD_FILES.size);

  await pressControl('Delete content');
  await pressControl('Delete');
  expect(screen.getByText('Content not downloaded')).toBeOnTheScreen();
  expect(device.packFileStore.files.size).toBe(0);
});

test('a failed deletion is shown in the dialog', async () => {
  const { device, services } = await prepareUpdate();
  await openSettings(services);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(device.database, 'executeScript').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await pressControl('Delete content');
  await pressControl('Delete');
  expect(screen.getByText('The content could not be deleted. Try again.')).toBeOnTheScreen();
});

test('a cancelled download states the remaining size, and its parts can be deleted', async () => {
  const device = new FakeDevice();
  const { manifest } = await publishFiles(device, OLD_FILES, 1);
  for (const part of manifest.parts) part.sizeBytes = 4e6;
  const services = await device.launchApp();
  await services.preferences.updatePreferences({ hasCompletedOnboarding: true });
  await openSettings(services);
  const interception = interceptDownload(device, 3, neverSettle);
  await performAction(() => Promise.race([services.contentPack.downloadPack(), interception]));
  expect(screen.getByText('12.0 MB / 20.0 MB · 60%')).toBeOnTheScreen();

  await pressControl('Cancel');
  expect(screen.getByText(/\(8\.0\sMB left\)/)).toBeOnTheScreen();
  await pressControl('Delete content');
  await pressControl('Delete');
  expect(screen.getByText(/\(20\.0\sMB\)/)).toBeOnTheScreen();
});

test('a lack of space states the required size', async () => {
  const { device, services, pack } = await prepareUpdate();
  for (const part of pack.manifest.parts) part.sizeBytes = 4e6;
  device.packFileStore.availableBytes = 20e6;
  await services.contentPack.downloadPack();
  await renderApp(services);
  expect(screen.getByText(/not enough free space.*needs 26\.4\sMB.*still work/)).toBeOnTheScreen();
});

test('photos load from the document directory after it has moved', async () => {
  const device = new FakeDevice();
  await device.completeSetup();
  device.packFileStore.rootUri = 'file:///moved/packs';
  await renderApp(await device.launchApp());

  const existingUris = [...device.packFileStore.files.keys()].map(
    (path) => `file:///moved/packs/${path}`,
  );
  const imageUris = screen
    .UNSAFE_getAllByType(Image)
    .flatMap(({ props }) => props.source?.uri ?? []);
  expect(imageUris.length).toBeGreaterThan(0);
  expect(existingUris).toEqual(expect.arrayContaining(imageUris));
});
