import { FakeDevice } from '../../../test/fakes';

test('a new install notifies, alerts off route and does not autoplay', async () => {
  const { preferences } = await new FakeDevice().launchApp();
  expect(preferences.store.getState()).toEqual({
    language: 'en',
    beaconNotifications: true,
    offRouteAlert: true,
    audioAutoplay: false,
    hasCompletedOnboarding: false,
  });
});

test('the language follows the device until the user chooses one', async () => {
  const device = new FakeDevice();
  device.languageCode = 'fr';
  const { preferences } = await device.launchApp();
  expect(preferences.store.getState().language).toBe('en');

  await preferences.updatePreferences({ audioAutoplay: true });
  device.languageCode = 'ja';
  device.appLifecycle.setState('active');
  expect(preferences.store.getState().language).toBe('ja');

  await preferences.updatePreferences({ language: 'en' });
  expect((await device.launchApp()).preferences.store.getState().language).toBe('en');
});

test('concurrent updates are all stored', async () => {
  const device = new FakeDevice();
  const { preferences } = await device.launchApp();
  await Promise.all([
    preferences.updatePreferences({ audioAutoplay: true }),
    preferences.updatePreferences({ offRouteAlert: false }),
  ]);
  expect((await device.launchApp()).preferences.store.getState()).toMatchObject({
    audioAutoplay: true,
    offRouteAlert: false,
  });
});

test('a failed write rejects and keeps the stored value', async () => {
  const device = new FakeDevice();
  const { preferences } = await device.launchApp();
  jest.spyOn(device.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await expect(preferences.updatePreferences({ audioAutoplay: true })).rejects.toThrow('disk full');
  expect(preferences.store.getState().audioAutoplay).toBe(false);
});
