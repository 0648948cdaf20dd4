import { fireEvent, screen, within } from '@testing-library/react-native';

import { FakeDevice } from '../../../../test/fakes';
import { performAction, pressControl, renderApp } from '../../../../test/renderApp';

afterEach(() => jest.restoreAllMocks());

async function openSettings() {
  const device = new FakeDevice();
  await renderApp(await device.completeSetup());
  await pressControl('Settings');
  return device;
}

const getSwitch = (name) => screen.getByRole('switch', { name });
const getLocationRow = () => within(screen.getByLabelText('Location'));

test.each([
  ['Beacon notifications', 'beaconNotifications', true],
  ['Off-route alert', 'offRouteAlert', true],
  ['Audio autoplay', 'audioAutoplay', false],
])('the %s switch stores %s, which starts as %s', async (label, key, defaultValue) => {
  const device = await openSettings();
  expect(getSwitch(label)).toHaveProp('value', defaultValue);

  await performAction(() => fireEvent(getSwitch(label), 'valueChange', !defaultValue));

  expect(getSwitch(label)).toHaveProp('value', !defaultValue);
  screen.unmount();
  expect((await device.launchApp()).preferences.store.getState()[key]).toBe(!defaultValue);
});

test('a switch that cannot be saved keeps its value and says so', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const device = await openSettings();
  jest.spyOn(device.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));

  await performAction(() => fireEvent.press(screen.getByText(/It overrides silent mode/)));

  expect(getSwitch('Audio autoplay')).toHaveProp('value', false);
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
});

test.each([
  ['undetermined', 'Not asked yet'],
  ['denied', 'Not allowed'],
])('a permission that is %s and can be requested has Allow', async (state, expectedText) => {
  const { permissionProvider } = await openSettings();
  await performAction(() =>
    permissionProvider.setPermission('location', state, { canAskAgain: true }),
  );
  expect(getLocationRow().getByText(expectedText)).toBeOnTheScreen();

  await pressControl('Allow: Location');

  expect(permissionProvider.requestedNames).toEqual(['location']);
  expect(getLocationRow().getByText('Allowed')).toBeOnTheScreen();
});

test.each([
  ['Not allowed', 'denied', {}],
  ['Approximate only', 'granted', { isApproximate: true }],
])('"%s" opens the system settings, and refreshes on return', async (text, state, overrides) => {
  const { permissionProvider } = await openSettings();
  await performAction(() => permissionProvider.setPermission('location', state, overrides));
  expect(getLocationRow().getByText(text)).toBeOnTheScreen();

  await pressControl('Open system settings: Location');
  expect(permissionProvider).toMatchObject({ openSettingsCount: 1, requestedNames: [] });

  await performAction(() => permissionProvider.setPermission('location', 'granted'));
  expect(getLocationRow().getByText('Allowed')).toBeOnTheScreen();
});

test.each(['Media credits', 'Licences', 'Beacon check'])('%s opens its screen', async (name) => {
  await openSettings();
  await pressControl(name);
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});
