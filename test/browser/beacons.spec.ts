import { expect, test } from './fixtures';
import { getButton, getText, openTab } from './fixtures/locators';
import { FIXED_PACK_CONTENT } from '../../dev/pack-server';

const [POINT_HIT, BIRD_HIT, TIT_HIT] = FIXED_PACK_CONTENT.beacons.map(({ uuid, major, minor }) => ({
  uuid,
  major,
  minor,
  rssi: -60,
}));
const MS_PER_MINUTE = 60_000;
const UNAVAILABLE_TEXT = 'Guidance notifications unavailable';

async function openArea(page, areaName) {
  await page.getByRole('button', { name: areaName }).click();
  await expect(getButton(page, 'Start walk')).toBeVisible();
}

async function startWalk(page) {
  await getButton(page, /^Walking Maps/).click();
  await openArea(page, 'Pond Loop');
  await getButton(page, 'Start walk').click();
  await expect(getText(page, 'Guidance is on')).toBeVisible();
}

/** Deliveries keep their order, so once this hit has notified, any earlier hit would have too. */
async function listTitlesBeforeMarker(simulator) {
  const listTitles = async () => (await simulator.listNotifications()).map(({ title }) => title);
  await simulator.emitBeacon(TIT_HIT);
  await expect.poll(listTitles).toContain('Hear that tapping?');
  return (await listTitles()).slice(0, -1);
}

test.beforeEach(async ({ page, simulator }) => {
  await page.goto('/');
  await simulator.completeSetup();
});

test('acceptance 6: Beacon notification and cooldown', async ({ page, simulator }) => {
  await startWalk(page);
  await simulator.emitBeacon(BIRD_HIT);
  await page.getByTestId('simulator-notification').click();
  await expect(page.getByRole('heading', { name: 'Listen for the bush warbler' })).toBeVisible();
  await getButton(page, 'Open in the guide').click();
  await expect(getText(page, 'Horornis diphone')).toBeVisible();

  await simulator.advanceClock(58 * MS_PER_MINUTE);
  await simulator.emitBeacon(BIRD_HIT);
  expect(await listTitlesBeforeMarker(simulator)).toEqual(['Listen for the bush warbler']);
  await simulator.advanceClock(2 * MS_PER_MINUTE);
  await simulator.emitBeacon(BIRD_HIT);
  await expect.poll(simulator.listNotifications).toHaveLength(3);
});

test('acceptance 7: Walk required for beacons', async ({ page, simulator }) => {
  await getButton(page, /^Walking Maps/).click();
  await openArea(page, 'Pond Loop');
  await expect(getText(page, 'Guidance starts with your walk')).toBeVisible();
  await simulator.emitBeacon(BIRD_HIT);

  await getButton(page, 'Start walk').click();
  await expect(getText(page, 'Guidance is on')).toBeVisible();
  expect(await listTitlesBeforeMarker(simulator)).toEqual([]);
});

test('a locked phone notifies, the tap leads to the point, and a restart keeps the cooldown', async ({
  page,
  simulator,
}) => {
  await startWalk(page);
  await simulator.setAppState('background');
  await simulator.emitBeacon(POINT_HIT);
  await expect.poll(simulator.listNotifications).toHaveLength(1);
  await page.reload();
  await simulator.openNotification((await simulator.listNotifications())[0].id);
  await getButton(page, 'Show on map').click();
  await expect(page.locator('.leaflet-marker-pane').getByLabel(/Iris Boardwalk/)).toBeInViewport();
  await simulator.emitBeacon(POINT_HIT);
  expect(await listTitlesBeforeMarker(simulator)).toEqual(['Boardwalk ahead']);
});

test('without notification permission, banners queue and open their message', async ({
  page,
  simulator,
}) => {
  await startWalk(page);
  await simulator.setPermission('notifications', 'denied');
  await expect(getText(page, 'Guidance is on while the app is open')).toBeVisible();
  await simulator.setAppState('background');
  for (const hit of [POINT_HIT, BIRD_HIT, TIT_HIT]) await simulator.emitBeacon(hit);
  await simulator.setAppState('active');

  const banner = page.getByRole('alert');
  await expect(banner).toContainText('2 more messages');
  await getButton(banner, /^Boardwalk ahead/).click();
  await expect(page.getByRole('heading', { name: 'Boardwalk ahead' })).toBeVisible();
  await expect(banner).toContainText('Listen for the bush warbler');
  await getButton(banner, 'Dismiss all').click();
  await expect(banner).toBeHidden();
  expect(await simulator.listNotifications()).toEqual([]);
});

test('the map names each cause of unavailable guidance, and recovers', async ({
  page,
  simulator,
}) => {
  await startWalk(page);
  const setPermission = (name) => (isOn) =>
    simulator.setPermission(name, isOn ? 'granted' : 'denied');
  for (const [setCondition, cause] of [
    [setPermission('bluetooth'), /needs Bluetooth access/],
    [setPermission('location'), /needs location access/],
    [simulator.setBluetoothEnabled, /^Turn on Bluetooth/],
    [simulator.setLocationServicesEnabled, /^Turn on location services on/],
    [simulator.setPreciseLocationEnabled, /needs precise location/],
  ]) {
    await setCondition(false);
    await expect(getText(page, UNAVAILABLE_TEXT)).toBeVisible();
    await expect(getText(page, cause)).toBeVisible();
    await setCondition(true);
    await expect(getText(page, 'Guidance is on')).toBeVisible();
  }

  await simulator.setPermission('bluetooth', 'undetermined');
  await getButton(page, 'Allow').click();
  await expect(getText(page, 'Guidance is on')).toBeVisible();
  await simulator.setPermission('bluetooth', 'denied');
  await getButton(page, 'Allow').click();
  await expect(page.getByRole('dialog', { name: 'System settings' })).toBeVisible();
});

test('the setting takes effect in mid-walk, and the map can turn it on again', async ({
  page,
  simulator,
}) => {
  await startWalk(page);
  await openTab(page, 'Home');
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Beacon notifications' }).click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Maps');
  await expect(getText(page, 'Guidance is turned off')).toBeVisible();
  await simulator.emitBeacon(BIRD_HIT);
  await getButton(page, 'Turn on').click();
  await expect(getText(page, 'Guidance is on')).toBeVisible();
  expect(await listTitlesBeforeMarker(simulator)).toEqual([]);
});

test('the map panel lists the guidance of this walk, and reopens it', async ({
  page,
  simulator,
}) => {
  await startWalk(page);
  await simulator.emitBeacon(POINT_HIT);
  await getButton(page, 'Route details').click();
  await getButton(page, /^Boardwalk ahead, Received/).click();
  await expect(getButton(page, 'Show on map')).toBeVisible();
});

test('guidance pauses after 6 hours, until the walk is continued', async ({ page, simulator }) => {
  await startWalk(page);
  await simulator.advanceClock(360 * MS_PER_MINUTE);
  await page.getByTestId('simulator-notification').click();
  await expect(getText(page, 'Guidance is paused')).toBeVisible();
  await simulator.emitBeacon(BIRD_HIT);
  await getButton(page, 'Continue walk').click();
  await expect(getText(page, 'Guidance is on')).toBeVisible();
  expect(await listTitlesBeforeMarker(simulator)).toEqual(['Walk paused after 6 hours']);
});

test('starting a second walk asks to end the first', async ({ page }) => {
  await startWalk(page);
  await getButton(page, 'Back').click();
  await openArea(page, 'Summit Trail');
  await getButton(page, 'Start walk').click();
  await expect(getText(page, /^Your walk in Pond Loop is still in progress/)).toBeVisible();
  await getButton(page, 'Cancel').click();
  await expect(getText(page, 'Guidance starts with your walk')).toBeVisible();
  await getButton(page, 'Start walk').click();
  await getButton(page, 'End and start').click();
  await expect(getText(page, 'Guidance is on')).toBeVisible();
});

test('Beacon check shows live signals and never notifies', async ({ page, simulator }) => {
  await getButton(page, 'Settings').click();
  await getButton(page, /^Beacon check/).click();
  await expect(getText(page, 'Scanning: 0 of 5 detected')).toBeVisible();
  await simulator.emitBeacon({ ...POINT_HIT, rssi: -82 });
  await expect(getText(page, 'Too weak')).toBeVisible();
  await simulator.emitBeacon(POINT_HIT);
  await simulator.emitBeacon({ ...POINT_HIT, minor: 99, rssi: -70 });
  for (const text of ['Would trigger', '-60 dBm', 'Not in the pack', 'Scanning: 1 of 5 detected'])
    await expect(getText(page, text)).toBeVisible();
  await simulator.advanceClock(MS_PER_MINUTE);
  await expect(getText(page, 'No signal')).toBeVisible();
  expect(await simulator.listNotifications()).toEqual([]);
});
